import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '..';

/** A phone without a vibration motor can reject, which needs no handling. */
function ignoreRejection(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export function createDeviceHaptics(): Haptics {
  return {
    playSuccess: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Success)),
    playSelection: () => ignoreRejection(selectionAsync()),
  };
}
