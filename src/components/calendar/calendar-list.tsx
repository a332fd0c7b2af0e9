import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';

import { getAgendaRows, type AgendaRow } from '@/lib/calendar/agenda';
import type { CalendarData } from '@/lib/calendar/calendar-data';
import type { DayNumber } from '@/lib/days';
import { MIN_ESTIMATE_ENTRY_COUNT } from '@/lib/history/history';

import { AppText } from '../base/app-text';
import { Card } from '../base/card';
import { SectionLabel } from '../base/section-label';
import { TextButton } from '../base/text-button';
import { TAB_LIST_PROPS } from '../layout/list-props';
import { TabTitle } from '../layout/tab-screen';
import { AgendaListRow } from './agenda-list-row';
import { DayHeading } from './day-heading';
import { EmptyDayCard } from './empty-day-card';
import { MonthCard } from './month-card';

const FIRST_ROW_VISIBLE_HEIGHT = 64;

/** On a small phone the month fills the viewport, so a selection would have no visible result. */
function scrollFirstRowIntoView(list: FlashListRef<AgendaRow>): void {
  const offset = list.getFirstItemOffset() + FIRST_ROW_VISIBLE_HEIGHT - list.getWindowSize().height;
  if (offset > list.getAbsoluteLastScrollOffset()) list.scrollToOffset({ offset, animated: true });
}

/** The month, the selected day and "Coming up" as one virtualized list. */
export function CalendarList({ data }: { data: CalendarData }): ReactNode {
  const { today, trackers, dueTrackers } = data;
  const listRef = useRef<FlashListRef<AgendaRow>>(null);
  // `null` follows today across midnight.
  const [chosenDay, setChosenDay] = useState<DayNumber | null>(null);
  const selectedDay = chosenDay ?? today;
  const selectDay = (day: DayNumber): void => setChosenDay(day === today ? null : day);

  function handleDayPress(day: DayNumber): void {
    selectDay(day);
    if (listRef.current) scrollFirstRowIntoView(listRef.current);
  }

  function renderRow({ item: row }: { item: AgendaRow }): ReactElement {
    switch (row.kind) {
      case 'upcomingHeading':
        return <SectionLabel label="Coming up" />;
      case 'emptyDay':
        return <EmptyDayCard isFuture={selectedDay > today} hasTracker={trackers.length > 0} />;
      default:
        return <AgendaListRow row={row} today={today} />;
    }
  }

  return (
    <FlashList
      {...TAB_LIST_PROPS}
      ref={listRef}
      testID="calendar-list"
      data={getAgendaRows(selectedDay, data)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => ('tracker' in row ? 'tracker' : row.kind)}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          <TabTitle
            title="Calendar"
            action={
              <TextButton label="Today" aria-label="Go to today" onPress={() => selectDay(today)} />
            }
          />
          <MonthCard
            data={data}
            selectedDay={selectedDay}
            onDayPress={handleDayPress}
            onMonthChange={selectDay}
          />
          <DayHeading day={selectedDay} data={data} />
        </>
      }
      ListFooterComponent={
        dueTrackers.length === 0 ? (
          <Card>
            <AppText tone="textSecondary">
              Once an active tracker has {MIN_ESTIMATE_ENTRY_COUNT} entries, its estimated next date
              appears here.
            </AppText>
          </Card>
        ) : null
      }
    />
  );
}
