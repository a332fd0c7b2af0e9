import { getTimestamp, type DayNumber } from '../days';
import { findEntryIndex } from '../history/history';
import type { Entry, Tracker } from '../model';
import { getHistory } from '../tracker-data';
import type { CalendarData, DueTracker } from './calendar-data';

type CardItem =
  | { kind: 'entry'; key: string; tracker: Tracker; entry: Entry }
  | ({ kind: 'estimate' | 'upcoming'; key: string } & DueTracker);

export type AgendaCardRow = CardItem & { isFirst: boolean; isLast: boolean };

/** A row of the list below the month. */
export type AgendaRow = AgendaCardRow | { kind: 'emptyDay' | 'upcomingHeading'; key: string };

function groupIntoCard(items: readonly CardItem[]): AgendaCardRow[] {
  return items.map((item, index) => ({
    ...item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

function getEntryItems(day: DayNumber, { trackers, histories }: CalendarData): CardItem[] {
  const startTime = getTimestamp(day);
  const endTime = getTimestamp(day + 1);
  return trackers
    .flatMap((tracker) => {
      const { entries } = getHistory(histories, tracker.id);
      return entries
        .slice(findEntryIndex(entries, startTime), findEntryIndex(entries, endTime))
        .map((entry) => ({
          kind: 'entry' as const,
          key: `entry/${tracker.id}/${entry.id}`,
          tracker,
          entry,
        }));
    })
    .sort((a, b) => a.entry.occurredAt - b.entry.occurredAt);
}

function getDueItems(
  kind: 'estimate' | 'upcoming',
  dueTrackers: readonly DueTracker[],
): CardItem[] {
  return dueTrackers.map(({ tracker, due }) => ({
    kind,
    key: `${kind}/${tracker.id}`,
    tracker,
    due,
  }));
}

/** Returns the entries of `day` by time, then its estimates, then every tracker by due date. */
export function getAgendaRows(day: DayNumber, data: CalendarData): AgendaRow[] {
  const { dueTrackers, today } = data;
  const estimatedTrackers = day >= today ? dueTrackers.filter(({ due }) => due.day === day) : [];
  const dayItems = [...getEntryItems(day, data), ...getDueItems('estimate', estimatedTrackers)];
  const dayRows: AgendaRow[] =
    dayItems.length > 0 ? groupIntoCard(dayItems) : [{ kind: 'emptyDay', key: 'emptyDay' }];
  return [
    ...dayRows,
    { kind: 'upcomingHeading', key: 'upcomingHeading' },
    ...groupIntoCard(getDueItems('upcoming', dueTrackers)),
  ];
}
