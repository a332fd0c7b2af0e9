import type { ReactNode } from 'react';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDateFormats } from '@/hooks/use-date-formats';
import type { AgendaCardRow } from '@/lib/calendar/agenda';
import type { DayNumber } from '@/lib/days';
import { formatDueStatus } from '@/lib/history/captions';
import type { Due } from '@/lib/history/due';

import { TrackerRow } from './tracker-row';

function formatDueSource({ isSnoozed, source }: Due): string {
  if (isSnoozed) return 'Snooze ends';
  return source === 'reminder' ? 'Reminder' : 'Estimated';
}

export function AgendaListRow({ row, today }: { row: AgendaCardRow; today: DayNumber }): ReactNode {
  const navigation = useAppNavigation();
  const formats = useDateFormats();
  const { kind, tracker, isFirst, isLast } = row;
  const commonProps = { tracker, isFirst, isLast, testID: `calendar-${kind}-row` };

  if (kind === 'entry') {
    return (
      <TrackerRow
        {...commonProps}
        caption={formats.formatTime(row.entry.occurredAt)}
        note={row.entry.note}
        onPress={() =>
          navigation.navigate('EditEntry', { trackerId: tracker.id, entryId: row.entry.id })
        }
      />
    );
  }
  return (
    <TrackerRow
      {...commonProps}
      caption={
        kind === 'estimate' ? formatDueSource(row.due) : formatDueStatus(row.due, today, formats)
      }
      isCaptionBelow={kind === 'upcoming'}
      captionTone={row.due.needsAttention ? 'attention' : 'textMuted'}
      onPress={() => navigation.navigate('TrackerDetail', { trackerId: tracker.id })}
    />
  );
}
