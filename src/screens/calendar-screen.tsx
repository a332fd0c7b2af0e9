import type { ReactNode } from 'react';

import { CalendarList } from '@/components/calendar/calendar-list';
import { TabScreen } from '@/components/layout/tab-screen';
import { useAppState, useToday } from '@/hooks/use-app';
import { useSortedTrackers } from '@/hooks/use-sorted-trackers';
import { createCalendarData } from '@/lib/calendar/calendar-data';

export function CalendarScreen(): ReactNode {
  const trackers = useSortedTrackers('name');
  const histories = useAppState((state) => state.histories);
  const today = useToday();
  return (
    <TabScreen>
      <CalendarList data={createCalendarData(trackers, histories, today)} />
    </TabScreen>
  );
}
