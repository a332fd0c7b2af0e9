import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { formatRemainingLogs } from '@/lib/history/captions';
import type { History } from '@/lib/history/history';
import { getIntervals, getIntervalStatistics } from '@/lib/history/intervals';
import { formatNumber, pluralize } from '@/lib/text';

import { AppText } from '../base/app-text';
import { Card } from '../base/card';
import { SectionLabel } from '../base/section-label';
import { StatisticTiles } from '../base/statistic-tiles';
import { IntervalChart } from './interval-chart';

const MIN_STATISTICS_ENTRY_COUNT = 2;
const STATISTICS = [
  { key: 'average', label: 'Average' },
  { key: 'median', label: 'Median' },
  { key: 'shortest', label: 'Shortest' },
  { key: 'longest', label: 'Longest' },
] as const;

export function StatisticsSection({
  history: { entries },
  color,
}: {
  history: History;
  color: string;
}): ReactNode {
  const statistics = getIntervalStatistics(getIntervals(entries));
  return (
    <>
      {statistics && (
        <View style={styles.tiles}>
          <StatisticTiles
            statistics={STATISTICS.map(({ key, label }) => ({
              label,
              value: formatNumber(statistics[key]),
              unit: { symbol: 'd', name: pluralize(statistics[key], 'day') },
              testID: `statistic-${key}`,
            }))}
          />
        </View>
      )}
      <SectionLabel label="Time between entries" />
      {statistics ? (
        <IntervalChart entries={entries} median={statistics.median} color={color} />
      ) : (
        <Card>
          <AppText tone="textSecondary">
            {formatRemainingLogs(entries.length, MIN_STATISTICS_ENTRY_COUNT)} to see your average,
            median, shortest and longest gap.
          </AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ tiles: { marginTop: LAYOUT.cardGap } });
