import type { StackParams } from '@/constants/routes';

import { useAppNavigation } from './use-app-navigation';
import { usePremiumGate } from './use-premium-gate';

/** At the free limit, each function opens the Paywall first. */
interface AddTrackerHandlers {
  openTemplates(): Promise<void>;
  openNewTrackerForm(params?: Omit<StackParams['EditTracker'], 'trackerId'>): Promise<void>;
}

export function useAddTracker(): AddTrackerHandlers {
  const navigation = useAppNavigation();
  const { requireTrackerSlot } = usePremiumGate();
  return {
    async openTemplates() {
      if (await requireTrackerSlot()) navigation.navigate('AddTracker');
    },
    async openNewTrackerForm(params = {}) {
      if (await requireTrackerSlot()) navigation.navigate('EditTracker', params);
    },
  };
}
