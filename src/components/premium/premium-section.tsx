import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAppState } from '@/hooks/use-app';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTheme } from '@/hooks/use-theme';

import { ListGroup, ListRow } from '../base/list-group';
import { SectionLabel } from '../base/section-label';
import { usePlanSummary } from './use-plan-summary';
import { useStoreRequests } from './use-store-requests';

export function PremiumSection(): ReactNode {
  const navigation = useAppNavigation();
  const theme = useTheme();
  const isPremium = useAppState((state) => state.isPremium);
  const { status, title, description } = usePlanSummary();
  const { activeRequest, restore, manageSubscription } = useStoreRequests();
  const spinner = <ActivityIndicator color={theme.accent} />;

  return (
    <>
      <SectionLabel label="Premium" />
      <ListGroup>
        <ListRow
          icon={isPremium ? 'check-circle' : 'star'}
          label={title}
          description={description}
          value={status === 'free' ? 'See plans' : undefined}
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
    </>
  );
}
