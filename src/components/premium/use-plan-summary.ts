import { useAppState, useToday } from '@/hooks/use-app';
import { useDateFormats } from '@/hooks/use-date-formats';
import { getDayNumber } from '@/lib/days';
import {
  getPlanStatus,
  getPlanSummary,
  type PlanStatus,
  type PlanSummary,
} from '@/lib/premium/plan-summary';

export function usePlanSummary(): PlanSummary & { status: PlanStatus } {
  const formats = useDateFormats();
  const today = useToday();
  const status = useAppState(getPlanStatus);
  const expiresAt = useAppState((state) => state.entitlement?.expiresAt ?? null);
  const lastDay = expiresAt === null ? null : getDayNumber(expiresAt);
  // In a billing grace period the subscription is active after its last paid day.
  const isPaid = lastDay !== null && lastDay >= today;
  const periodEnd = isPaid ? formats.formatMonthDay(lastDay, today) : null;
  return { status, ...getPlanSummary(status, periodEnd) };
}
