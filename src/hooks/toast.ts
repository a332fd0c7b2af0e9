import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { FREE_TRACKER_LIMIT } from '@/constants/limits';
import type { ActionError, Result } from '@/store/result';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 7000;

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'info' | 'error';
  actions?: { label: string; onPress(): void }[];
}

export const ERROR_MESSAGES: Record<ActionError, string> = {
  writeFailed: "Couldn't save. Check that your phone has free space, then try again.",
  invalid: "Couldn't save. Check the details and try again.",
  notFound: 'This has been deleted.',
  limitReached: `The free plan has room for ${FREE_TRACKER_LIMIT} active trackers.`,
  premiumRequired: 'That choice is part of Premium.',
  unreadableTracker:
    "This tracker's details couldn't be read. Restore them, or edit and save it first.",
  recentlyLogged: 'You logged this less than a minute ago.',
};

export function showToast(options: ToastOptions): void {
  const visibilityTime =
    options.actions || options.tone === 'error' ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
  Toast.show({ type: 'message', props: options, visibilityTime });
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function hideToast(): void {
  Toast.hide();
}

/** Shows the error of a failed `result`, or `successMessage` if given. Returns `result.ok`. */
export function reportResult(result: Result<unknown>, successMessage?: string): boolean {
  if (!result.ok) showToast({ message: ERROR_MESSAGES[result.error], tone: 'error' });
  else if (successMessage) showToast({ message: successMessage, tone: 'success' });
  return result.ok;
}
