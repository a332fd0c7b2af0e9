import type { DayNumber } from '../days';
import { visitItems, type Job } from '../job';
import { isYearLastDate, parseDateText, type DateOrder } from './date-text';

/** A date from the file with its two readings. */
export interface AmbiguousDate extends Record<DateOrder, DayNumber> {
  text: string;
}

export interface DateOrderDetection {
  /** The order that the dates prove, or `null` if they prove none or both. */
  detectedOrder: DateOrder | null;
  /** The first date that has two readings, or `null` if the order changes no date. */
  example: AmbiguousDate | null;
}

export function* detectDateOrder(dateTexts: readonly string[]): Job<DateOrderDetection> {
  const detectedOrders = new Set<DateOrder>();
  let example: AmbiguousDate | null = null;
  yield* visitItems(dateTexts, (text) => {
    if (!isYearLastDate(text)) return;
    const dayFirst = parseDateText(text, 'dayFirst')?.day;
    const monthFirst = parseDateText(text, 'monthFirst')?.day;
    if (dayFirst === monthFirst) return;
    if (monthFirst === undefined) detectedOrders.add('dayFirst');
    else if (dayFirst === undefined) detectedOrders.add('monthFirst');
    else example ??= { text, dayFirst, monthFirst };
  });
  return { detectedOrder: detectedOrders.size === 1 ? [...detectedOrders][0]! : null, example };
}
