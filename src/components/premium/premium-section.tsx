import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { useAppState } from '@/hooks/use-app';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTheme } from '@/hooks/use-theme';

import { Banner } from '../base/banner';
import { ListGroup, ListRow } from '../base/list-group';
import { SectionLabel } from '../base/section-label';
import { usePlanSummary } from './use-plan-summary';
import { useStoreRequests } from './use-store-requests';

export function PremiumSection(): ReactNode {
  const navigation = useAppNavigation();
  const theme = useTheme();
  const isPremium = useAppState((state) => state.isPremium);
  const { title, description } = usePlanSummary();
  const { activeRequest, notice, restore, manageSubscription } = useStoreRequests();
  const spinner = <ActivityIndicator color={theme.accent} />;

  return (
    <>
      <SectionLabel label="Premium" />
      <ListGroup>
        <ListRow
          icon={isPremium ? 'check-circle' : 'star'}
          label={title}
          description={description}
          value={isPremium ? undefined : 'See plans'}
          onPress={() => navigation.navigate('Paywall', { reason: 'settings' })}
        />
        <ListRow
          icon="rotate-ccw"
          label="Restore purchases"
          aria-busy={activeRequest === 'restore'}
          trailing={activeRequest === 'restore' ? spinner : undefined}
          onPress={restore}
        />
        <ListRow
          icon="credit-card"
          label="Manage subscription"
          aria-busy={activeRequest === 'manage'}
          trailing={activeRequest === 'manage' ? spinner : undefined}
          onPress={manageSubscription}
        />
      </ListGroup>
      {notice && (
        <View style={styles.notice}>
          <Banner {...notice} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: LAYOUT.cardGap } });
