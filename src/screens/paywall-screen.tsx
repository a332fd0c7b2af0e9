import type { ReactNode } from 'react';

import { TextButton } from '@/components/base/text-button';
import { Screen } from '@/components/layout/screen';
import { CurrentPlan } from '@/components/premium/current-plan';
import { PaywallOffer } from '@/components/premium/paywall-offer';
import { useCloseOnUnlock } from '@/components/premium/use-close-on-unlock';
import { useStoreRequests } from '@/components/premium/use-store-requests';
import type { ScreenProps } from '@/hooks/use-app-navigation';

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactNode {
  const requests = useStoreRequests();
  const { isAlreadyPremium } = useCloseOnUnlock();
  const restoreButton = (
    <TextButton
      label={requests.activeRequest === 'restore' ? 'Restoring…' : 'Restore'}
      disabled={requests.activeRequest !== null}
      onPress={requests.restore}
    />
  );

  return (
    <Screen dismissKind="close" headerAction={!isAlreadyPremium && restoreButton}>
      {isAlreadyPremium ? (
        <CurrentPlan requests={requests} />
      ) : (
        <PaywallOffer reason={route.params.reason} requests={requests} />
      )}
    </Screen>
  );
}
