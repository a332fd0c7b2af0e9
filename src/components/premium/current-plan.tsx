import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LAYOUT } from '@/constants/layout';

import { Button } from '../base/button';
import { ListGroup, ListRow } from '../base/list-group';
import { ScreenScrollView } from '../layout/screen';
import { LegalLinks } from './legal-links';
import { PaywallHero } from './paywall-hero';
import { usePlanSummary } from './use-plan-summary';
import type { StoreRequests } from './use-store-requests';

/** The Paywall's content for a user who has Premium. It offers no second purchase. */
export function CurrentPlan({ requests }: { requests: StoreRequests }): ReactNode {
  const { status, title, description } = usePlanSummary();
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <PaywallHero title="You have Premium" message="Thank you for supporting Awhile." />
      <ListGroup>
        <ListRow icon="check-circle" label={title} description={description} />
      </ListGroup>
      {(status === 'monthly' || status === 'yearly') && (
        <Button
          label="Manage subscription"
          kind="secondary"
          isBusy={requests.activeRequest === 'manage'}
          onPress={requests.manageSubscription}
        />
      )}
      <LegalLinks />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: LAYOUT.cardGap } });
