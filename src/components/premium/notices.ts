import type { IconName } from '../base/icon';

export interface Notice {
  icon: IconName;
  title: string;
  message: string;
  tone: 'accent' | 'attention';
}

/** The outcomes of a request to the store that need explaining. */
export const NOTICES = {
  unavailable: {
    icon: 'wifi-off',
    title: 'Store unavailable, check your connection',
    message: 'Everything else in Awhile works offline.',
    tone: 'attention',
  },
  purchaseFailed: {
    icon: 'alert-circle',
    title: "The purchase didn't go through",
    message: 'Check your payment method in the store, then try again.',
    tone: 'attention',
  },
  restoreFailed: {
    icon: 'alert-circle',
    title: "Couldn't restore purchases",
    message: 'Check that you are signed in to the store, then try again.',
    tone: 'attention',
  },
  manageFailed: {
    icon: 'alert-circle',
    title: "Couldn't open your subscriptions",
    message: "You can also manage them in the store's own app.",
    tone: 'attention',
  },
  pending: {
    icon: 'clock',
    title: 'Waiting for approval',
    message: 'Premium unlocks as soon as the purchase is approved or paid.',
    tone: 'accent',
  },
  nothingToRestore: {
    icon: 'info',
    title: 'Nothing to restore',
    message: 'This store account has no active Premium purchase.',
    tone: 'accent',
  },
} satisfies Record<string, Notice>;
