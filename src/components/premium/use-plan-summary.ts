import { useAppState, useToday } from '@/hooks/use-app';
import { useDateFormats } from '@/hooks/use-date-formats';
import { getDayNumber } from '@/lib/days';
import { getPlanStatus, getPlanSummary, type PlanSummary } from '@/lib/premium/plan-summary';

export function usePlanSummary(): PlanSummary {
  const formats = useDateFormats();
  const today = useToday();
  const status = useAppState(getPlanStatus);
  const expiresAt = useAppState((state) => state.entitlement?.expiresAt ?? null);
  const lastDay = expiresAt === null ? null : getDayNumber(expiresAt);
  // In a billing grace period the subscription is active after its last paid day.
  const isPaid = lastDay !== null && lastDay >= today;
  return getPlanSummary(status, isPaid ? formats.formatMonthDay(lastDay, today) : null);
}
