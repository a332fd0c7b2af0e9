import type { ReactNode } from 'react';

import { useDateFormats } from '@/hooks/use-date-formats';
import { getOrderedWeekdays } from '@/lib/calendar/periods';
import type { Patterns } from '@/lib/history/patterns';
import { formatNumber } from '@/lib/text';

import { ColumnChart } from '../base/column-chart';

const PLOT_HEIGHT = 52;

export function WeekdayChart({
  patterns: { weekdayCounts, usualWeekday },
  color,
}: {
  patterns: Patterns;
  color: string;
}): ReactNode {
  const formats = useDateFormats();
  const weekdays = getOrderedWeekdays(formats.firstWeekday);
  const descriptions = weekdays.map(
    (weekday) =>
      `${formats.formatWeekday(weekday, 'long')} ${formatNumber(weekdayCounts[weekday]!)}`,
  );
  return (
    <ColumnChart
      columns={weekdays.map((weekday) => ({
        label: formats.formatWeekday(weekday, 'narrow'),
        value: weekdayCounts[weekday]!,
      }))}
      highlightedIndex={usualWeekday === null ? null : weekdays.indexOf(usualWeekday)}
      areAllValuesShown
      color={color}
      plotHeight={PLOT_HEIGHT}
      textAlternative={`Days logged by weekday: ${descriptions.join(', ')}.`}
    />
  );
}
