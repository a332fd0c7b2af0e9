import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { EmptyState } from '@/components/base/empty-state';
import { SectionLabel } from '@/components/base/section-label';
import { Screen, ScreenScrollView } from '@/components/layout/screen';
import { MediumPreview, SmallPreviews } from '@/components/widgets/home-screen-previews';
import { LockScreenPreview } from '@/components/widgets/lock-screen-preview';
import { SetupSteps } from '@/components/widgets/setup-steps';
import { SlotList } from '@/components/widgets/slot-list';
import { LAYOUT } from '@/constants/layout';
import { useAppState } from '@/hooks/use-app';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { selectWidgetData } from '@/store/widgets/select-widget-data';

export function WidgetSettingsScreen({ navigation }: ScreenProps<'WidgetSettings'>): ReactNode {
  const data = selectWidgetData(useAppState((state) => state));
  const firstTracker = data.slots.find(Boolean);
  const isAndroid = Platform.OS === 'android';

  return (
    <Screen title="Widgets">
      <ScreenScrollView>
        {firstTracker ? (
          <>
            <SectionLabel label="Home Screen" />
            <View style={styles.group}>
              <SmallPreviews slots={data.slots} />
              <MediumPreview slots={data.slots} />
            </View>
            {!isAndroid && (
              <>
                <SectionLabel label="Lock Screen" />
                <LockScreenPreview tracker={firstTracker} />
              </>
            )}
            <SectionLabel label="Trackers shown" />
            <View style={styles.group}>
              <SlotList data={data} />
              <AppText variant="bodySmall" tone="textMuted">
                The medium widget shows all four slots.{' '}
                {isAndroid
                  ? 'A small widget has its own tracker.'
                  : 'A small or Lock Screen widget shows the slot that you pick for it.'}
              </AppText>
            </View>
          </>
        ) : (
          <EmptyState
            icon="grid"
            title="No tracker to show yet"
            message="Widgets show the days since at a glance, without opening the app."
          >
            <Button
              label="Add a tracker"
              icon="plus"
              onPress={() => navigation.navigate('AddTracker')}
            />
          </EmptyState>
        )}
        <SectionLabel label="Add a widget" />
        <SetupSteps />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { gap: LAYOUT.cardGap } });
