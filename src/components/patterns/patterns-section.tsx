import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDateFormats } from '@/hooks/use-date-formats';
import { useTrackerPalette } from '@/hooks/use-theme';
import { formatRemainingLogs } from '@/lib/history/captions';
import type { History } from '@/lib/history/history';
import {
  formatDayPart,
  formatTrend,
  getPatterns,
  MIN_PATTERN_ENTRY_COUNT,
  type DayPart,
  type Patterns,
  type Trend,
} from '@/lib/history/patterns';

import { AppText } from '../base/app-text';
import { Card } from '../base/card';
import { Icon, type IconName } from '../base/icon';
import { SectionLabel } from '../base/section-label';
import { WeekdayChart } from './weekday-chart';

const DAY_PART_ICONS: Record<DayPart, IconName> = {
  morning: 'sunrise',
  afternoon: 'sun',
  evening: 'sunset',
  night: 'moon',
};
const TREND_ICONS: Record<Trend['direction'], IconName> = {
  shorter: 'trending-down',
  longer: 'trending-up',
  same: 'arrow-right',
};

interface PatternRowProps {
  icon: IconName;
  color: string;
  text: string;
}

function PatternRow({ icon, color, text }: PatternRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

function PatternsCard({ patterns, color }: { patterns: Patterns; color: string }): ReactNode {
  const formats = useDateFormats();
  const { usualWeekday, usualDayPart, trend } = patterns;
  return (
    <Card style={styles.card}>
      <WeekdayChart patterns={patterns} color={color} />
      {usualWeekday !== null && (
        <PatternRow
          icon="calendar"
          color={color}
          text={`Most often on a ${formats.formatWeekday(usualWeekday, 'long')}`}
        />
      )}
      {usualDayPart && (
        <PatternRow
          icon={DAY_PART_ICONS[usualDayPart]}
          color={color}
          text={formatDayPart(usualDayPart)}
        />
      )}
      {trend && (
        <PatternRow icon={TREND_ICONS[trend.direction]} color={color} text={formatTrend(trend)} />
      )}
      {usualWeekday === null && !usualDayPart && !trend && (
        <AppText tone="textSecondary">No day or time stands out so far.</AppText>
      )}
    </Card>
  );
}

export function PatternsSection({
  history: { entries },
  color,
}: {
  history: History;
  color: string;
}): ReactNode {
  const palette = useTrackerPalette(color);
  const patterns = getPatterns(entries);
  return (
    <>
      <SectionLabel label="Patterns" />
      {patterns ? (
        <PatternsCard patterns={patterns} color={palette.icon} />
      ) : (
        <Card>
          <AppText tone="textSecondary">
            {formatRemainingLogs(entries.length, MIN_PATTERN_ENTRY_COUNT)} to see which days and
            times are usual for you.
          </AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
