import { FREE_TRACKER_LIMIT } from '@/constants/limits';
import type { PaywallReason } from '@/constants/routes';

interface PaywallHeading {
  title: string;
  message: string;
}

const DEFAULT_TITLE = 'Room for everything';

/** Returns the Paywall's heading and the sentence that says why it opened. */
export function getPaywallHeading(
  reason: PaywallReason,
  activeTrackerCount: number,
): PaywallHeading {
  if (reason === 'settings') {
    return {
      title: DEFAULT_TITLE,
      message: 'History, reminders, widgets and export are always free. Premium adds:',
    };
  }
  if (reason === 'trackerLimit') {
    const usage =
      activeTrackerCount > FREE_TRACKER_LIMIT
        ? `Your ${activeTrackerCount} trackers stay, but the free plan has room for ${FREE_TRACKER_LIMIT}.`
        : `You're using all ${FREE_TRACKER_LIMIT} free trackers.`;
    return { title: DEFAULT_TITLE, message: `${usage} Premium removes the limit.` };
  }
  return { title: 'Make it yours', message: `That ${reason} is part of Premium, along with:` };
}
