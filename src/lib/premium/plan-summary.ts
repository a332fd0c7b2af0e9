import { FREE_TRACKER_LIMIT } from '@/constants/limits';

import type { CachedEntitlement } from '../model';

type PremiumSource = Exclude<CachedEntitlement['source'], 'none'>;

/** `unconfirmed` is a cached Premium entitlement that has passed its age limit. */
export type PlanStatus = PremiumSource | 'free' | 'pending' | 'lapsed' | 'unconfirmed';

interface PlanState {
  entitlement: CachedEntitlement | null;
  isPremium: boolean;
  isPurchasePending: boolean;
}

export interface PlanSummary {
  title: string;
  description: string;
}

export function getPlanStatus({
  entitlement,
  isPremium,
  isPurchasePending,
}: PlanState): PlanStatus {
  if (isPremium && entitlement && entitlement.source !== 'none') return entitlement.source;
  if (isPurchasePending) return 'pending';
  if (entitlement === null) return 'free';
  return entitlement.isPremium ? 'unconfirmed' : 'lapsed';
}

/** `periodEnd` is the formatted last day of a subscription's paid period, if known. */
export function getPlanSummary(status: PlanStatus, periodEnd: string | null): PlanSummary {
  const subscription = periodEnd ? `Paid through ${periodEnd}` : 'Your subscription is active';
  const summaries: Record<PlanStatus, PlanSummary> = {
    monthly: { title: 'Premium, monthly', description: subscription },
    yearly: { title: 'Premium, yearly', description: subscription },
    lifetime: { title: 'Premium, lifetime', description: 'Paid once. Nothing renews.' },
    family: {
      title: 'Premium, family',
      description: 'Shared with you by a family member. Your trackers are your own.',
    },
    free: {
      title: 'Free plan',
      description: `Up to ${FREE_TRACKER_LIMIT} active trackers`,
    },
    pending: {
      title: 'Premium is pending',
      description: 'Your purchase awaits approval or payment.',
    },
    lapsed: {
      title: 'Premium has ended',
      description: 'Your trackers and their looks stay, and you can keep logging them all.',
    },
    unconfirmed: {
      title: 'Premium needs a connection',
      description: 'The store has not confirmed your plan for 7 days. Go online to continue it.',
    },
  };
  return summaries[status];
}
