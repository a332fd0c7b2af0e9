import type { DayNumber } from '../days';
import { visitItems, type Job } from '../job';
import { isYearLastDate, parseDateText, type DateOrder } from './date-text';

/** A date from the file with its two readings. */
export interface AmbiguousDate extends Record<DateOrder, DayNumber> {
  text: string;
}

export interface DateOrderEvidence {
  /** The order that the dates prove, or `null` if they prove none or both. */
  provenOrder: DateOrder | null;
  /** The first date that has two readings, or `null` if the order changes no date. */
  example: AmbiguousDate | null;
}

export function* findDateOrder(dateTexts: readonly string[]): Job<DateOrderEvidence> {
  const provenOrders = new Set<DateOrder>();
  let example: AmbiguousDate | null = null;
  yield* visitItems(dateTexts, (text) => {
    if (!isYearLastDate(text)) return;
    const dayFirst = parseDateText(text, 'dayFirst')?.day;
    const monthFirst = parseDateText(text, 'monthFirst')?.day;
    if (dayFirst === monthFirst) return;
    if (monthFirst === undefined) provenOrders.add('dayFirst');
    else if (dayFirst === undefined) provenOrders.add('monthFirst');
    else example ??= { text, dayFirst, monthFirst };
  });
  return { provenOrder: provenOrders.size === 1 ? [...provenOrders][0]! : null, example };
}
