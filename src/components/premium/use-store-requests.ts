import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { showToast } from '@/hooks/toast';
import { useActions } from '@/hooks/use-app';
import type { ProductId } from '@/lib/premium/plans';
import type { BillingErrorCode } from '@/services/billing';

import { NOTICES, type Notice } from './notices';

type RequestName = 'purchase' | 'restore' | 'manage';

export interface StoreRequests {
  /** While one request runs, further calls are ignored. */
  activeRequest: RequestName | null;
  /** The outcome of the last request, unless it succeeded or the user cancelled it. */
  notice: Notice | null;
  purchase(productId: ProductId): Promise<void>;
  restore(): Promise<void>;
  manageSubscription(): Promise<void>;
}

function getErrorNotice(error: BillingErrorCode, failureNotice: Notice): Notice | null {
  return { cancelled: null, unavailable: NOTICES.unavailable, failed: failureNotice }[error];
}

export function useStoreRequests(): StoreRequests {
  const actions = useActions();
  const [activeRequest, setActiveRequest] = useState<RequestName | null>(null);
  const [notice, setNotice] = useState<Notice | null>(null);
  // The second tap of a double tap can arrive before `activeRequest` renders.
  const isRunning = useRef(false);

  async function runRequest(name: RequestName, send: () => Promise<Notice | null>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setActiveRequest(name);
    setNotice(null);
    const outcome = await send();
    if (outcome) AccessibilityInfo.announceForAccessibility(`${outcome.title}. ${outcome.message}`);
    setNotice(outcome);
    setActiveRequest(null);
    isRunning.current = false;
  }

  return {
    activeRequest,
    notice,

    purchase: (productId) =>
      runRequest('purchase', async () => {
        const result = await actions.purchase(productId);
        if (!result.ok) return getErrorNotice(result.error, NOTICES.purchaseFailed);
        if (result.value === 'pending') return NOTICES.pending;
        showToast({ message: 'Premium is unlocked', tone: 'success' });
        return null;
      }),

    restore: () =>
      runRequest('restore', async () => {
        const result = await actions.restorePurchases();
        if (!result.ok) return getErrorNotice(result.error, NOTICES.restoreFailed);
        if (result.value === 'nothingToRestore') return NOTICES.nothingToRestore;
        showToast({ message: 'Premium is restored', tone: 'success' });
        return null;
      }),

    manageSubscription: () =>
      runRequest('manage', async () => {
        const result = await actions.manageSubscription();
        return result.ok ? null : getErrorNotice(result.error, NOTICES.manageFailed);
      }),
  };
}
