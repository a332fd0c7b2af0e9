import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '@/components/base/list-group';
import { SectionLabel } from '@/components/base/section-label';
import { Screen, ScreenScrollView } from '@/components/layout/screen';
import { PremiumSection } from '@/components/premium/premium-section';
import { AnimationSection } from '@/components/settings/animation-section';
import { AppearanceSection } from '@/components/settings/appearance-section';
import { ThemeSection } from '@/components/settings/theme-section';
import { TransferSection } from '@/components/transfer/transfer-section';
import type { ScreenProps } from '@/hooks/use-app-navigation';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  return (
    <Screen title="Settings">
      <ScreenScrollView>
        <AppearanceSection />
        <ThemeSection />
        <AnimationSection />
        <TransferSection />
        <PremiumSection />
        <SectionLabel label="More" />
        <ListGroup>
          <ListRow
            icon="grid"
            label="Widgets"
            onPress={() => navigation.navigate('WidgetSettings')}
          />
          <ListRow icon="info" label="About" onPress={() => navigation.navigate('About')} />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
