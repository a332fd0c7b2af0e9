import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices, useToday } from '@/hooks/use-app';
import { useDateFormats } from '@/hooks/use-date-formats';
import { usePickerState } from '@/hooks/use-picker-state';
import { getDayNumber, getTimeOfDay, getTimestamp, moveToDay, type DayNumber } from '@/lib/days';
import type { Timestamp } from '@/lib/model';

import { DayPicker, TimePicker } from '../base/date-time-picker';
import { FieldButton } from '../base/field-button';
import { FieldError } from '../base/field-error';
import { PillGroup, type Option } from '../base/pills';

/** Values are days before today. */
const QUICK_CHOICES: Option<number | null>[] = [
  { value: 0, label: 'Today' },
  { value: 1, label: 'Yesterday' },
  { value: 2, label: '2 days ago' },
  { value: 7, label: 'A week ago' },
];

interface EntryTimeFieldProps {
  label: string;
  value: Timestamp | null;
  /** Adds the choice "Not set", which gives `null`. */
  isOptional?: boolean;
  error: string | undefined;
  onChange(value: Timestamp | null): void;
}

export function EntryTimeField({
  label,
  value,
  isOptional,
  error,
  onChange,
}: EntryTimeFieldProps): ReactNode {
  const { clock } = useServices();
  const today = useToday();
  const formats = useDateFormats();
  const { openPicker, togglePicker, closePicker } = usePickerState();
  const day = value === null ? null : getDayNumber(value);

  function selectDay(selectedDay: DayNumber): void {
    const now = clock.now();
    const timestamp = moveToDay(value ?? now, selectedDay);
    // The time of day carries over, and on today it may not have come yet.
    onChange(selectedDay === today ? Math.min(timestamp, now) : timestamp);
  }

  return (
    <View>
      <PillGroup
        label={label}
        options={isOptional ? [{ value: null, label: 'Not set' }, ...QUICK_CHOICES] : QUICK_CHOICES}
        value={day === null ? null : today - day}
        onChange={(dayCount) => (dayCount === null ? onChange(null) : selectDay(today - dayCount))}
      />
      <View style={styles.buttons}>
        <FieldButton
          label="Date"
          icon="calendar"
          value={day === null ? 'Choose a date' : formats.formatShortDate(day, today)}
          isOpen={openPicker === 'date'}
          hasError={error !== undefined}
          onPress={() => togglePicker('date')}
          style={styles.dateButton}
        />
        {value !== null && (
          <FieldButton
            label="Time"
            icon="clock"
            value={formats.formatTime(value)}
            isOpen={openPicker === 'time'}
            hasError={error !== undefined}
            onPress={() => togglePicker('time')}
            style={styles.timeButton}
          />
        )}
      </View>
      <FieldError message={error} />
      {openPicker === 'date' && (
        <DayPicker
          value={day ?? today}
          minDay={0}
          maxDay={today}
          onChange={selectDay}
          onClose={closePicker}
        />
      )}
      {openPicker === 'time' && value !== null && (
        <TimePicker
          value={getTimeOfDay(value)}
          onChange={(time) => onChange(getTimestamp(getDayNumber(value), time))}
          onClose={closePicker}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 6 },
  dateButton: { flexGrow: 100 },
  timeButton: { flexGrow: 1 },
});
