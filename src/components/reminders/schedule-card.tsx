import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useServices, useToday } from '@/hooks/use-app';
import { useDateFormats } from '@/hooks/use-date-formats';
import { usePickerState } from '@/hooks/use-picker-state';
import { getTimestamp } from '@/lib/days';
import type { TrackerDraft } from '@/lib/drafts';
import type { History } from '@/lib/history/history';
import type { Tracker } from '@/lib/model';
import { formatNextReminder, formatTimeOfDay } from '@/lib/reminders/captions';
import { getFirstRepeatDay, parseReminderTime } from '@/lib/reminders/schedule';
import { pluralize } from '@/lib/text';

import { AppText } from '../base/app-text';
import { Card } from '../base/card';
import { DayPicker, TimePicker } from '../base/date-time-picker';
import { FieldError } from '../base/field-error';
import { DayStepper } from './day-stepper';
import { PickerPill } from './picker-pill';
import type { ReminderDraft } from './use-reminder-draft';

interface ScheduleCardProps {
  draft: ReminderDraft;
  savedTracker: Tracker | undefined;
  history: History;
}

/** The days, time and first date of a reminder that is on, and the next reminder they give. */
export function ScheduleCard({ draft, savedTracker, history }: ScheduleCardProps): ReactNode {
  const { clock } = useServices();
  const today = useToday();
  const formats = useDateFormats();
  const { openPicker, togglePicker, closePicker } = usePickerState();
  const {
    field: { ref },
    fieldState: { error },
  } = useController<TrackerDraft, 'reminderDays'>({ name: 'reminderDays' });

  const schedule = {
    archived: false,
    createdAt: getTimestamp(today),
    snoozedUntil: null,
    ...savedTracker,
    ...draft.values,
  };
  const isRepeat = schedule.reminderMode === 'repeatDays';
  const dayCount = schedule.reminderDays ?? 0;
  const time = parseReminderTime(schedule.reminderTime);
  const firstDay = getFirstRepeatDay(schedule, dayCount);

  return (
    <Card style={styles.card}>
      <View style={styles.sentence}>
        <AppText>{isRepeat ? 'Every' : 'After'}</AppText>
        <DayStepper
          ref={ref}
          value={schedule.reminderDays}
          hasError={error !== undefined}
          onChange={draft.setDayCount}
        />
        <AppText>{`${pluralize(dayCount, 'day')},`}</AppText>
        <View style={styles.phrase}>
          <AppText>at</AppText>
          <PickerPill
            label="Reminder time"
            value={formatTimeOfDay(time, formats)}
            isOpen={openPicker === 'time'}
            onPress={() => togglePicker('time')}
          />
        </View>
      </View>
      <FieldError message={error?.message} />
      {openPicker === 'time' && (
        <TimePicker value={time} onChange={draft.setTime} onClose={closePicker} />
      )}
      {isRepeat && (
        <View style={styles.sentence}>
          <AppText>First reminder</AppText>
          <PickerPill
            label="First reminder"
            value={formats.formatShortDate(firstDay, today)}
            isOpen={openPicker === 'date'}
            onPress={() => togglePicker('date')}
          />
        </View>
      )}
      {isRepeat && openPicker === 'date' && (
        <DayPicker value={firstDay} minDay={0} onChange={draft.setFirstDay} onClose={closePicker} />
      )}
      {draft.validDayCount !== null && (
        <AppText aria-live="polite" variant="caption" tone="textMuted">
          {formatNextReminder(schedule, history, clock.now(), formats)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  sentence: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 5,
    rowGap: 10,
  },
  phrase: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
