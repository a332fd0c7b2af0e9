import type { ColorScheme } from '@/constants/themes';
import { WIDGET_NOTICES, type WidgetNotice } from '@/constants/widgets';
import type { DateFormats } from '@/lib/date-formats';
import { getDayNumber, getTimestamp } from '@/lib/days';
import type { Timestamp } from '@/lib/model';
import { createTheme, type Theme } from '@/lib/theme';
import { resolveIconName } from '@/lib/tracker-icons';
import { createTrackerLink } from '@/lib/tracker-links';
import { getWidgetTrackerColors, type WidgetTrackerColors } from '@/lib/widgets/colors';
import { getWidgetCount, getWidgetDate, type WidgetCount } from '@/lib/widgets/count';
import { getMediumRows } from '@/lib/widgets/slots';
import type { WidgetData, WidgetTracker } from '@/lib/widgets/snapshot';

import { TRACKER_SYMBOLS, type SymbolName } from './symbols';

/** The number of midnights that a timeline covers. */
const TIMELINE_DAY_COUNT = 60;

type ByColorScheme<Value> = Record<ColorScheme, Value>;

export interface TimelineSlot {
  name: string;
  url: string;
  symbol: SymbolName;
  colors: ByColorScheme<WidgetTrackerColors>;
  count: WidgetCount;
}

/** What the layout shows on one day. */
export interface TimelineContent {
  colors: ByColorScheme<Pick<Theme, 'surface' | 'text' | 'textSecondary'>>;
  slots: (TimelineSlot | null)[];
  /** The medium widget's cells, as indexes into `slots`. */
  mediumRows: (number | null)[][];
  notice: WidgetNotice;
}

export interface TimelineProps {
  /** A `TimelineContent`, as JSON because UserDefaults cannot store `null`. A placeholder has none. */
  contentJson?: string;
}

/**
 * Returns one entry for `now` and one for each following midnight. WidgetKit keeps showing the
 * last entry until the app writes again, so that entry has dates instead of counts.
 */
export function createTimeline(
  { slots, themeId }: Pick<WidgetData, 'slots' | 'themeId'>,
  now: Timestamp,
  formats: DateFormats,
): { date: Date; props: TimelineProps }[] {
  const themes = { light: createTheme(themeId, 'light'), dark: createTheme(themeId, 'dark') };

  function mapThemes<Value>(getValue: (theme: Theme) => Value): ByColorScheme<Value> {
    return { light: getValue(themes.light), dark: getValue(themes.dark) };
  }

  function describeTracker(tracker: WidgetTracker): Omit<TimelineSlot, 'count'> {
    return {
      name: tracker.name,
      url: createTrackerLink(tracker.trackerId),
      symbol: TRACKER_SYMBOLS[resolveIconName(tracker.icon)],
      colors: mapThemes((theme) => getWidgetTrackerColors(tracker.color, theme)),
    };
  }

  const today = getDayNumber(now);
  const colors = mapThemes(({ surface, text, textSecondary }) => ({
    surface,
    text,
    textSecondary,
  }));
  const mediumRows = getMediumRows(slots.map((tracker, index) => tracker && index));
  const describedSlots = slots.map(
    (tracker) => tracker && { tracker, description: describeTracker(tracker) },
  );

  return Array.from({ length: TIMELINE_DAY_COUNT + 1 }, (_, dayOffset) => {
    const day = today + dayOffset;
    const getCount = dayOffset < TIMELINE_DAY_COUNT ? getWidgetCount : getWidgetDate;
    const content: TimelineContent = {
      colors,
      slots: describedSlots.map(
        (slot) => slot && { ...slot.description, count: getCount(slot.tracker, day, formats) },
      ),
      mediumRows,
      notice: slots.some(Boolean) ? WIDGET_NOTICES.emptySlot : WIDGET_NOTICES.noTracker,
    };
    return {
      date: new Date(dayOffset === 0 ? now : getTimestamp(day)),
      props: { contentJson: JSON.stringify(content) },
    };
  });
}
