import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONTS } from '@/constants/typography';
import { useDateFormats } from '@/hooks/use-date-formats';
import { useTheme } from '@/hooks/use-theme';
import { getDayDots, type DaySummary } from '@/lib/calendar/day-summaries';
import { getUtcDate, type DayNumber } from '@/lib/days';
import { formatEntryCount, formatNumber, joinLabelParts } from '@/lib/text';
import { getTrackerPalette } from '@/lib/tracker-palette';

import { AppText } from '../base/app-text';
import { Touchable } from '../base/touchable';
import { DayDot } from './day-dot';

/** The largest font scale that fits seven columns. The list below has no such limit. */
export const MAX_GRID_FONT_SCALE = 1.4;

interface DayCellProps {
  day: DayNumber;
  today: DayNumber;
  summary: DaySummary;
  isSelected: boolean;
  onSelect(day: DayNumber): void;
}

export function DayCell({ day, today, summary, isSelected, onSelect }: DayCellProps): ReactNode {
  const theme = useTheme();
  const formats = useDateFormats();
  const { dots, overflowCount } = getDayDots(summary);
  const estimateCount = summary.estimatedTrackers.length;
  const isToday = day === today;
  const label = joinLabelParts([
    isToday && 'Today',
    formats.formatLongDate(day, today),
    summary.entryCount > 0 && formatEntryCount(summary.entryCount),
    estimateCount > 0 && `${formatNumber(estimateCount)} estimated`,
  ]);

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(day)}
      style={[
        styles.cell,
        isToday && { borderColor: theme.border },
        isSelected && { backgroundColor: theme.selectionFill, borderColor: theme.accent },
      ]}
    >
      <AppText
        variant="label"
        tone={day > today && !isSelected ? 'textMuted' : 'text'}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={isToday ? { fontFamily: FONTS.bold, color: theme.accent } : styles.date}
      >
        {getUtcDate(day).getUTCDate()}
      </AppText>
      <View style={styles.dots}>
        {dots.map(({ tracker, isEstimated }, index) => (
          <DayDot
            key={index}
            color={getTrackerPalette(tracker.color, theme).icon}
            isEstimated={isEstimated}
          />
        ))}
        {overflowCount > 0 && (
          <AppText
            variant="micro"
            tone="textSecondary"
            maxFontSizeMultiplier={1}
            style={styles.overflow}
          >
            +{overflowCount}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    paddingTop: 5,
    paddingBottom: 3,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  date: { fontFamily: FONTS.medium },
  dots: { height: 15, flexDirection: 'row', alignItems: 'center', gap: 2 },
  overflow: { fontSize: 10 },
});
