import type { ReactNode } from 'react';

import { useAppState, useToday } from '@/hooks/use-app';
import { getTotals } from '@/lib/overview';
import { formatNumber, pluralize } from '@/lib/text';

import { SectionLabel } from '../base/section-label';
import { StatisticTiles, type Statistic } from '../base/statistic-tiles';
import { MonthChart } from './month-chart';

function createEntryStatistic(label: string, entryCount: number): Statistic {
  return {
    label,
    value: formatNumber(entryCount),
    unit: { symbol: '', name: pluralize(entryCount, 'entry', 'entries') },
  };
}

export function TotalsSection({ activeTrackerCount }: { activeTrackerCount: number }): ReactNode {
  const histories = useAppState((state) => state.histories);
  const totals = getTotals(histories, useToday());
  return (
    <>
      <StatisticTiles
        statistics={[
          createEntryStatistic('Last 30 days', totals.last30DaysEntryCount),
          createEntryStatistic('Last 12 months', totals.last12MonthsEntryCount),
          {
            label: pluralize(activeTrackerCount, 'Tracker'),
            value: formatNumber(activeTrackerCount),
          },
        ]}
      />
      <SectionLabel label="Entries by month" />
      <MonthChart months={totals.months} />
    </>
  );
}
