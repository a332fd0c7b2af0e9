import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';

import { getAgendaRows, type AgendaRow } from '@/lib/calendar/agenda';
import type { CalendarData } from '@/lib/calendar/calendar-data';
import { getMonthNumber } from '@/lib/calendar/periods';
import type { DayNumber } from '@/lib/days';

import { AppText } from '../base/app-text';
import { Card } from '../base/card';
import { SectionLabel } from '../base/section-label';
import { TextButton } from '../base/text-button';
import { TAB_LIST_PROPS } from '../layout/tab-list-props';
import { TabTitle } from '../layout/tab-screen';
import { AgendaListRow } from './agenda-list-row';
import { DayHeading } from './day-heading';
import { MonthCard } from './month-card';
import { NoEstimatesCard } from './no-estimates-card';

/** The month, the selected day and "Coming up" as one virtualized list. */
export function CalendarList({ data }: { data: CalendarData }): ReactNode {
  const { today, trackers, dueTrackers } = data;
  // `null` follows today across midnight.
  const [chosenDay, setChosenDay] = useState<DayNumber | null>(null);
  const selectedDay = chosenDay ?? today;
  const selectDay = (day: DayNumber): void => setChosenDay(day === today ? null : day);

  function renderRow({ item: row }: { item: AgendaRow }): ReactElement {
    switch (row.kind) {
      case 'upcomingHeading':
        return <SectionLabel label="Coming up" />;
      case 'emptyDay':
        return (
          <Card>
            <AppText tone="textSecondary">
              {selectedDay > today ? 'Nothing estimated for this day.' : 'No entries on this day.'}
            </AppText>
          </Card>
        );
      default:
        return <AgendaListRow row={row} today={today} />;
    }
  }

  return (
    <FlashList
      {...TAB_LIST_PROPS}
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
            month={getMonthNumber(selectedDay)}
            selectedDay={selectedDay}
            onSelect={selectDay}
          />
          <DayHeading day={selectedDay} data={data} />
        </>
      }
      ListFooterComponent={
        dueTrackers.length === 0 ? (
          <NoEstimatesCard hasActiveTracker={trackers.some((tracker) => !tracker.archived)} />
        ) : null
      }
    />
  );
}
