import type { DateFormats } from '../date-formats';
import { getDayNumber, getDaysSince, type DayNumber } from '../days';
import { formatDaysSince } from '../history/captions';
import { formatDayCount, formatNumber, pluralize } from '../text';
import type { WidgetTracker } from './snapshot';

/** One count in the wording of each widget size. The examples are for 17 days. */
export interface WidgetCount {
  /** Small widget: `17` */
  headline: string;
  /** The font size at which `headline` and `unit` fit one line of a small widget. */
  headlineSize: number;
  /** Small widget: `days since` */
  unit: string;
  /** Medium and inline widgets: `17 days` */
  summary: string;
  /** Circular widget: `17d` */
  compact: string;
  /** Rectangular widget and screen readers: `17 days since` */
  sentence: string;
}

const HEADLINE_SIZES = { large: 42, medium: 32, small: 26 };

function getLastDay({ lastOccurredAt }: WidgetTracker): DayNumber | null {
  return lastOccurredAt === null ? null : getDayNumber(Date.parse(lastOccurredAt));
}

function getHeadline(daysSince: number): Pick<WidgetCount, 'headline' | 'headlineSize' | 'unit'> {
  if (daysSince === 0) return { headline: 'Today', headlineSize: HEADLINE_SIZES.medium, unit: '' };
  const headline = formatNumber(daysSince);
  if (daysSince >= 1000) return { headline, headlineSize: HEADLINE_SIZES.small, unit: 'days' };
  const headlineSize = daysSince < 100 ? HEADLINE_SIZES.large : HEADLINE_SIZES.medium;
  return { headline, headlineSize, unit: `${pluralize(daysSince, 'day')} since` };
}

const NEVER_LOGGED_COUNT: WidgetCount = {
  headline: 'Never',
  headlineSize: HEADLINE_SIZES.small,
  unit: 'logged',
  summary: 'Never',
  compact: 'Never',
  sentence: formatDaysSince(null),
};

/** Returns the days since the last entry of `tracker`, as of `day`. */
export function getWidgetCount(tracker: WidgetTracker, day: DayNumber): WidgetCount {
  const lastDay = getLastDay(tracker);
  if (lastDay === null) return NEVER_LOGGED_COUNT;
  const daysSince = getDaysSince(lastDay, day);
  return {
    ...getHeadline(daysSince),
    summary: daysSince === 0 ? 'Today' : formatDayCount(daysSince),
    compact: daysSince === 0 ? 'Today' : `${daysSince}d`,
    sentence: formatDaysSince(daysSince),
  };
}

/** Returns the date of the last entry, for a widget that gets no update after `day`. */
export function getWidgetDate(
  tracker: WidgetTracker,
  day: DayNumber,
  formats: DateFormats,
): WidgetCount {
  const lastDay = getLastDay(tracker);
  if (lastDay === null) return NEVER_LOGGED_COUNT;
  const date = formats.formatMonthDay(lastDay, day);
  return {
    headline: date,
    headlineSize: HEADLINE_SIZES.small,
    unit: 'last done',
    summary: date,
    compact: date,
    sentence: `Last done ${date}`,
  };
}

export function formatWidgetLabel(tracker: WidgetTracker, count: WidgetCount): string {
  return `${tracker.name}, ${count.sentence}`;
}
