import type { DayNumber } from '../days';
import { visitItems, type Job } from '../job';
import { isYearLastDate, parseDateText, type DateOrder } from './date-text';

/** A date from the file with its day in each order. */
export interface AmbiguousDate extends Record<DateOrder, DayNumber> {
  text: string;
}

interface DateOrderDetection {
  /** The only order in which some dates are valid, or `null` if none or both have such dates. */
  detectedOrder: DateOrder | null;
  /** The first date that is valid in both orders, or `null` if the order changes no date. */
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
