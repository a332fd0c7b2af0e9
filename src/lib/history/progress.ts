const MAX_NOTCH_COUNT = 14;

export interface Progress {
  notchCount: number;
  filledCount: number;
}

/** One notch a day, up to 14. The first notch fills after a day, and the last on the due date. */
export function getProgress(daysSince: number, intervalDays: number): Progress {
  const notchCount = Math.min(intervalDays, MAX_NOTCH_COUNT);
  if (daysSince >= intervalDays) return { notchCount, filledCount: notchCount };
  const filledCount = Math.ceil((daysSince * notchCount) / intervalDays);
  return { notchCount, filledCount: Math.min(filledCount, notchCount - 1) };
}
