import type { PaywallReason } from '@/constants/routes';
import { selectCanActivateTracker } from '@/store/selectors';

import { useAppStore } from './use-app';
import { useAppNavigation } from './use-app-navigation';

/** Each check opens the Paywall if needed, and resolves when the user is back on this screen. */
interface PremiumGate {
  /** Resolves to whether the user has Premium. */
  requirePremium(reason: PaywallReason): Promise<boolean>;
  /** Resolves to whether another tracker can be active. */
  requireTrackerSlot(): Promise<boolean>;
}

export function usePremiumGate(): PremiumGate {
  const store = useAppStore();
  const navigation = useAppNavigation();

  async function requirePremium(reason: PaywallReason): Promise<boolean> {
    if (store.getState().isPremium) return true;
    await new Promise<void>((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
      navigation.navigate('Paywall', { reason });
    });
    return store.getState().isPremium;
  }

  return {
    requirePremium,
    requireTrackerSlot: async () =>
      selectCanActivateTracker(store.getState()) || requirePremium('trackerLimit'),
  };
}
