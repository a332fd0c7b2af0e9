import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDateFormats } from '@/hooks/use-date-formats';
import { useTheme } from '@/hooks/use-theme';
import type { MonthTotal } from '@/lib/overview';
import { formatEntryCount } from '@/lib/text';

import { AppText } from '../base/app-text';
import { Card } from '../base/card';
import { ColumnChart } from '../base/column-chart';

const PLOT_HEIGHT = 72;

export function MonthChart({ months }: { months: readonly MonthTotal[] }): ReactNode {
  const theme = useTheme();
  const formats = useDateFormats();
  const [selectedIndex, setSelectedIndex] = useState(months.length - 1);
  const descriptions = months.map(
    ({ startDay, entryCount }) =>
      `${formats.formatMonthYear(startDay)}: ${formatEntryCount(entryCount)}`,
  );
  return (
    <Card style={styles.card}>
      <ColumnChart
        columns={months.map(({ startDay, entryCount }) => ({
          label: formats.formatMonthInitial(startDay),
          value: entryCount,
        }))}
        highlightedIndex={selectedIndex}
        color={theme.accent}
        plotHeight={PLOT_HEIGHT}
        textAlternative={`Entries by month. ${descriptions.join('. ')}.`}
        onSelect={setSelectedIndex}
      />
      <AppText variant="caption">{descriptions[selectedIndex]}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 } });
