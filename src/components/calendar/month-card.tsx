import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { useDateFormats } from '@/hooks/use-date-formats';
import { useTheme } from '@/hooks/use-theme';
import type { CalendarData } from '@/lib/calendar/calendar-data';
import { getDaySummaries } from '@/lib/calendar/day-summaries';
import {
  DAYS_PER_WEEK,
  getMonthNumber,
  getMonthStartDay,
  type MonthNumber,
} from '@/lib/calendar/periods';
import type { DayNumber } from '@/lib/days';

import { AppText } from '../base/app-text';
import { Card } from '../base/card';
import { IconButton } from '../base/icon-button';
import { MAX_GRID_FONT_SCALE } from './day-cell';
import { DayDot } from './day-dot';
import { MonthGrid } from './month-grid';
import { MonthPager } from './month-pager';

/** Seven touch targets and the card's border. */
const MIN_CARD_WIDTH = DAYS_PER_WEEK * LAYOUT.touchTarget + 2;
const MAX_CARD_PADDING = 8;

interface MonthCardProps {
  data: CalendarData;
  selectedDay: DayNumber;
  onDayPress(day: DayNumber): void;
  /** `initialDay` is today in the current month, and the first day of any other. */
  onMonthChange(initialDay: DayNumber): void;
}

function LegendItem({ label, isEstimated }: { label: string; isEstimated: boolean }): ReactNode {
  return (
    <View style={styles.legendItem}>
      <DayDot color={useTheme().textMuted} isEstimated={isEstimated} />
      <AppText variant="micro" tone="textMuted" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

export function MonthCard({
  data,
  selectedDay,
  onDayPress,
  onMonthChange,
}: MonthCardProps): ReactNode {
  const formats = useDateFormats();
  const { width } = useWindowDimensions();
  const { today } = data;
  const month = getMonthNumber(selectedDay);
  // No entry can be dated before 1970.
  const canShowPrevious = month > 0;
  // Negative on a narrow phone, where the card extends into the screen margin.
  const extraWidthPerSide = (width - MIN_CARD_WIDTH) / 2 - LAYOUT.screenMargin;

  function showMonth(nextMonth: MonthNumber): void {
    const startDay = getMonthStartDay(nextMonth);
    onMonthChange(nextMonth === getMonthNumber(today) ? today : startDay);
    AccessibilityInfo.announceForAccessibility(formats.formatMonthYear(startDay));
  }

  return (
    <Card
      style={[
        styles.card,
        {
          marginHorizontal: Math.min(extraWidthPerSide, 0),
          paddingHorizontal: Math.min(Math.max(extraWidthPerSide, 0), MAX_CARD_PADDING),
        },
      ]}
    >
      <View style={styles.header}>
        <IconButton
          kind="plain"
          icon="chevron-left"
          label="Previous month"
          disabled={!canShowPrevious}
          onPress={() => showMonth(month - 1)}
        />
        <AppText
          role="heading"
          variant="name"
          isCentered
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={styles.title}
        >
          {formats.formatMonthYear(selectedDay)}
        </AppText>
        <IconButton
          kind="plain"
          icon="chevron-right"
          label="Next month"
          onPress={() => showMonth(month + 1)}
        />
      </View>
      <MonthPager month={month} canShowPrevious={canShowPrevious} onChange={showMonth}>
        <MonthGrid
          month={month}
          summaries={getDaySummaries(month, data)}
          today={today}
          selectedDay={selectedDay}
          onSelect={onDayPress}
        />
      </MonthPager>
      <View aria-hidden style={styles.legend}>
        <LegendItem label="Logged" isEstimated={false} />
        <LegendItem label="Estimated" isEstimated />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, paddingBottom: 12 },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  legend: { flexDirection: 'row', justifyContent: 'center', gap: 16, marginTop: 6 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
