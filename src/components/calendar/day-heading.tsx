import type { ReactNode } from 'react';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDateFormats } from '@/hooks/use-date-formats';
import type { CalendarData } from '@/lib/calendar/calendar-data';
import type { DayNumber } from '@/lib/days';

import { SECTION_ACTION_STYLE, SectionLabel } from '../base/section-label';
import { TextButton } from '../base/text-button';

/** Names the selected day, and offers a new entry on it unless it is in the future. */
export function DayHeading({ day, data }: { day: DayNumber; data: CalendarData }): ReactNode {
  const navigation = useAppNavigation();
  const formats = useDateFormats();
  const { today } = data;
  const [firstTracker, secondTracker] = data.trackers.filter((tracker) => !tracker.archived);

  function openEntryForm(firstTrackerId: string): void {
    if (secondTracker) navigation.navigate('ChooseTracker', { day });
    else navigation.navigate('EditEntry', { trackerId: firstTrackerId, day });
  }

  return (
    <SectionLabel
      label={day === today ? 'Today' : formats.formatLongDate(day, today)}
      trailing={
        firstTracker &&
        day <= today && (
          <TextButton
            icon="plus"
            label="Add entry"
            onPress={() => openEntryForm(firstTracker.id)}
            style={SECTION_ACTION_STYLE}
          />
        )
      }
    />
  );
}

// Aligns the button's text with the label, which has more padding above than below.
