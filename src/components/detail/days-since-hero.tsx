import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/hooks/use-app';
import { useDateFormats } from '@/hooks/use-date-formats';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTrackerPalette } from '@/hooks/use-theme';
import { getDayNumber } from '@/lib/days';
import { formatDaysSince, IMPLAUSIBLE_DAY_CAPTION } from '@/lib/history/captions';
import type { History } from '@/lib/history/history';
import { getTrackerStatus } from '@/lib/history/status';
import type { Tracker } from '@/lib/model';
import { formatNumber, pluralize } from '@/lib/text';

import { AppText } from '../base/app-text';
import { TrackerIcon } from '../base/tracker-icon';
import { CompletionAnimation } from '../completion/completion-animation';
import { ProgressRing } from './progress-ring';

const RING_SIZE = 186;
const LARGE_TEXT_RING_SIZE = 240;
const MAX_COUNT_FONT_SIZE = 68;
/** The part of the ring's diameter that the count may span, and a glyph's width in em. */
const COUNT_WIDTH_RATIO = 0.7;
const GLYPH_WIDTH = 0.6;

function RingCount({
  daysSince,
  ringSize,
}: {
  daysSince: number | null;
  ringSize: number;
}): ReactNode {
  if (daysSince === null) {
    return (
      <AppText
        variant="name"
        tone="textSecondary"
        isCentered
        maxFontSizeMultiplier={1.4}
        style={styles.neverLogged}
      >
        {formatDaysSince(null)}
      </AppText>
    );
  }
  const text = daysSince === 0 ? 'Today' : formatNumber(daysSince);
  const fontSize = Math.min(
    MAX_COUNT_FONT_SIZE,
    Math.floor((ringSize * COUNT_WIDTH_RATIO) / (text.length * GLYPH_WIDTH)),
  );
  return (
    <>
      <AppText
        variant="hero"
        tone={daysSince === 0 ? 'success' : 'text'}
        style={{ fontSize, lineHeight: Math.ceil(fontSize * 0.8) + 20 }}
      >
        {text}
      </AppText>
      {daysSince > 0 && (
        <AppText variant="control" tone="textSecondary" maxFontSizeMultiplier={1.5}>
          {pluralize(daysSince, 'day')} since
        </AppText>
      )}
    </>
  );
}

interface DaysSinceHeroProps {
  tracker: Tracker;
  history: History;
  loggedEntryId: string | undefined;
}

export function DaysSinceHero({ tracker, history, loggedEntryId }: DaysSinceHeroProps): ReactNode {
  const today = useToday();
  const formats = useDateFormats();
  const palette = useTrackerPalette(tracker.color);
  const ringSize = useIsLargeText() ? LARGE_TEXT_RING_SIZE : RING_SIZE;
  const { daysSince, progress, isLastDayImplausible } = getTrackerStatus(
    tracker,
    history,
    today,
    formats,
  );
  const lastOccurredAt = history.entries.at(-1)?.occurredAt;
  return (
    <View style={styles.hero}>
      <View
        accessible
        aria-label={formatDaysSince(daysSince)}
        testID="days-since"
        style={[styles.ring, { width: ringSize, height: ringSize }]}
      >
        <View style={StyleSheet.absoluteFill}>
          <ProgressRing progress={tracker.archived ? null : progress} color={palette.fill} />
        </View>
        <TrackerIcon icon={tracker.icon} color={palette.icon} size={28} />
        <RingCount daysSince={daysSince} ringSize={ringSize} />
        {loggedEntryId !== undefined && (
          <CompletionAnimation
            key={loggedEntryId}
            color={tracker.color}
            borderRadius={ringSize / 2}
          />
        )}
      </View>
      <AppText tone="textSecondary" isCentered>
        {lastOccurredAt === undefined
          ? 'Its history starts with your first entry.'
          : `Last done ${formats.formatLongDate(getDayNumber(lastOccurredAt), today)} at ${formats.formatTime(lastOccurredAt)}`}
      </AppText>
      {isLastDayImplausible && (
        <AppText variant="control" tone="attention">
          {IMPLAUSIBLE_DAY_CAPTION}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 10, paddingTop: 4, paddingBottom: 6 },
  ring: { alignItems: 'center', justifyContent: 'center', paddingBottom: 4 },
  neverLogged: { marginTop: 8 },
});
