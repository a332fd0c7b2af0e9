import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { showToast } from '@/hooks/toast';
import { useActions } from '@/hooks/use-app';
import { useSingleFlight } from '@/hooks/use-single-flight';
import type { ProductId } from '@/lib/premium/plans';
import type { BillingErrorCode } from '@/services/billing';

import { NOTICES, type Notice } from './notices';

type RequestName = 'purchase' | 'restore' | 'manage';

export interface StoreRequests {
  /** While one request runs, further calls are ignored. */
  activeRequest: RequestName | null;
  /** Why the last purchase did not complete, unless the user cancelled it. */
  purchaseNotice: Notice | null;
  purchase(productId: ProductId): Promise<void>;
  restore(): Promise<void>;
  manageSubscription(): Promise<void>;
}

function reportError(error: BillingErrorCode, failureMessage: string): void {
  if (error === 'cancelled') return;
  const message = error === 'unavailable' ? NOTICES.unavailable.title : failureMessage;
  showToast({ message, tone: 'error' });
}

export function useStoreRequests(): StoreRequests {
  const actions = useActions();
  const [activeRequest, setActiveRequest] = useState<RequestName | null>(null);
  const [purchaseNotice, setPurchaseNotice] = useState<Notice | null>(null);

  // The second tap of a double tap can arrive before `activeRequest` renders.
  const runRequest = useSingleFlight(
    async (name: RequestName, sendRequest: () => Promise<void>) => {
      setActiveRequest(name);
      setPurchaseNotice(null);
      await sendRequest();
      setActiveRequest(null);
    },
  );

  async function purchase(productId: ProductId): Promise<void> {
    const result = await actions.purchase(productId);
    const outcome = result.ok ? result.value : result.error;
    if (outcome === 'purchased') {
      showToast({ message: 'Premium is unlocked', tone: 'success' });
    } else if (outcome !== 'cancelled') {
      setPurchaseNotice(NOTICES[outcome]);
      AccessibilityInfo.announceForAccessibility(NOTICES[outcome].title);
    }
  }

  async function restore(): Promise<void> {
    const result = await actions.restorePurchases();
    if (!result.ok) {
      reportError(result.error, "Couldn't restore. Check that you're signed in to the store.");
    } else if (result.value === 'restored') {
      showToast({ message: 'Premium is restored', tone: 'success' });
    } else {
      showToast({ message: 'Nothing to restore on this store account', tone: 'info' });
    }
  }

  async function manageSubscription(): Promise<void> {
    const result = await actions.manageSubscription();
    if (!result.ok)
      reportError(result.error, "Couldn't open your subscriptions. Try the store's own app.");
  }

  return {
    activeRequest,
    purchaseNotice,
    purchase: (productId) => runRequest('purchase', () => purchase(productId)),
    restore: () => runRequest('restore', restore),
    manageSubscription: () => runRequest('manage', manageSubscription),
  };
}
