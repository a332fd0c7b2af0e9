import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { useAppState, useToday } from '@/hooks/use-app';
import { useDateFormats } from '@/hooks/use-date-formats';
import { useSortedTrackers } from '@/hooks/use-sorted-trackers';
import { getDayNumber } from '@/lib/days';
import { getOverviewTrackers, getWeekBoundaries } from '@/lib/overview';

import { CardSegment } from '../base/card-segment';
import { SectionLabel } from '../base/section-label';
import { TAB_LIST_PROPS } from '../layout/list-props';
import { TabTitle } from '../layout/tab-screen';
import { TotalsSection } from './totals-section';
import { TrackerWeeksRow } from './tracker-weeks-row';

export function OverviewList(): ReactNode {
  const today = useToday();
  const formats = useDateFormats();
  const histories = useAppState((state) => state.histories);
  const weekBoundaries = getWeekBoundaries(today, formats.firstWeekday);
  const startTime = weekBoundaries[0]!;
  const trackers = getOverviewTrackers(useSortedTrackers('name'), histories, startTime);
  return (
    <FlashList
      {...TAB_LIST_PROPS}
      testID="overview-list"
      data={trackers}
      keyExtractor={(tracker) => tracker.id}
      renderItem={({ item: tracker, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === trackers.length - 1}>
          <TrackerWeeksRow tracker={tracker} weekBoundaries={weekBoundaries} />
        </CardSegment>
      )}
      ListHeaderComponent={
        <>
          <TabTitle title="Overview" />
          <TotalsSection activeTrackerCount={trackers.filter(({ archived }) => !archived).length} />
          {trackers.length > 0 && (
            <SectionLabel
              label="Last 12 weeks"
              trailing={`${formats.formatMonthDay(getDayNumber(startTime), today)} – today`}
            />
          )}
        </>
      }
    />
  );
}
