import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDateFormats } from '@/hooks/use-date-formats';
import type { DaySummary } from '@/lib/calendar/day-summaries';
import {
  getMonthStartDay,
  getMonthWeeks,
  getOrderedWeekdays,
  type MonthNumber,
} from '@/lib/calendar/periods';
import type { DayNumber } from '@/lib/days';

import { AppText } from '../base/app-text';
import { DayCell, MAX_GRID_FONT_SCALE } from './day-cell';

interface MonthGridProps {
  month: MonthNumber;
  /** One per day of `month`. */
  summaries: readonly DaySummary[];
  today: DayNumber;
  selectedDay: DayNumber;
  onSelect(day: DayNumber): void;
}

export function MonthGrid({
  month,
  summaries,
  today,
  selectedDay,
  onSelect,
}: MonthGridProps): ReactNode {
  const formats = useDateFormats();
  const startDay = getMonthStartDay(month);
  return (
    <>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {getOrderedWeekdays(formats.firstWeekday).map((weekday) => (
          <AppText
            key={weekday}
            variant="micro"
            tone="textMuted"
            isCentered
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.column}
          >
            {formats.formatWeekday(weekday, 'narrow')}
          </AppText>
        ))}
      </View>
      {getMonthWeeks(month, formats.firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} testID="month-week" style={styles.week}>
          {week.map((day, dayIndex) => (
            <View key={dayIndex} style={styles.column}>
              {day !== null && (
                <DayCell
                  day={day}
                  today={today}
                  summary={summaries[day - startDay]!}
                  isSelected={day === selectedDay}
                  onSelect={onSelect}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdays: { marginBottom: 6 },
  column: { flex: 1 },
});
