import type { ComponentProps } from 'react';

import type { Banner } from '../base/banner';

export type Notice = ComponentProps<typeof Banner>;

export const NOTICES = {
  unavailable: {
    icon: 'wifi-off',
    title: 'Store unavailable, check your connection',
    message: 'Everything else in Awhile works offline.',
  },
  failed: {
    icon: 'alert-circle',
    title: "The purchase didn't go through",
    message: 'Check your payment method in the store, then try again.',
  },
  pending: {
    icon: 'clock',
    title: 'Waiting for approval',
    message: 'Premium unlocks as soon as the purchase is approved or paid.',
    tone: 'accent',
  },
} satisfies Record<string, Notice>;
