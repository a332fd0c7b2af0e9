import type { ReactNode } from 'react';

import { useServices } from '@/hooks/use-app';
import { useTheme } from '@/hooks/use-theme';
import {
  getDayNumber,
  getTimeOfDay,
  getTimestamp,
  NOON,
  TRANSITION_FREE_DAY,
  type DayNumber,
  type TimeOfDay,
} from '@/lib/days';
import type { DatePickerProps } from '@/services/date-picker';

const END_OF_DAY: TimeOfDay = { hours: 23, minutes: 59 };

function ThemedPicker(props: Omit<DatePickerProps, 'colorScheme' | 'accentColor'>): ReactNode {
  const { DatePicker } = useServices();
  const { colorScheme, accent } = useTheme();
  return <DatePicker colorScheme={colorScheme} accentColor={accent} {...props} />;
}

interface PickerProps<Value> {
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

/** The phone's date picker, open while mounted. */
export function DayPicker({
  value,
  minDay,
  maxDay,
  onChange,
  onClose,
}: PickerProps<DayNumber> & { minDay?: DayNumber; maxDay?: DayNumber }): ReactNode {
  return (
    <ThemedPicker
      mode="date"
      value={new Date(getTimestamp(value, NOON))}
      minimumDate={minDay === undefined ? undefined : new Date(getTimestamp(minDay))}
      maximumDate={maxDay === undefined ? undefined : new Date(getTimestamp(maxDay, END_OF_DAY))}
      onChange={(date) => onChange(getDayNumber(date.getTime()))}
      onClose={onClose}
    />
  );
}

/** The phone's time picker, open while mounted. */
export function TimePicker({ value, onChange, onClose }: PickerProps<TimeOfDay>): ReactNode {
  return (
    <ThemedPicker
      mode="time"
      value={new Date(getTimestamp(TRANSITION_FREE_DAY, value))}
      onChange={(date) => onChange(getTimeOfDay(date.getTime()))}
      onClose={onClose}
    />
  );
}
