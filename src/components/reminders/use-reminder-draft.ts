import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useActions, useToday } from '@/hooks/use-app';
import { formatIsoDate, type DayNumber, type TimeOfDay } from '@/lib/days';
import { getValidReminderDays, type TrackerDraft } from '@/lib/drafts';
import type { ReminderMode, Tracker } from '@/lib/model';
import { DEFAULT_REMINDER_TIME, formatReminderTime } from '@/lib/reminders/schedule';

const DEFAULT_DAY_COUNT = 7;
const FIELD_NAMES = ['reminderMode', 'reminderDays', 'reminderTime', 'reminderStartDate'] as const;

type ReminderValues = Pick<TrackerDraft, (typeof FIELD_NAMES)[number]>;

export interface ReminderDraft {
  values: ReminderValues;
  /** `values.reminderDays`, or `null` while that is empty or out of range. */
  validDayCount: number | null;
  /** `dayCount` replaces the current number of days. Turning a reminder on requests permission. */
  setMode(mode: ReminderMode, dayCount?: number): void;
  setDayCount(dayCount: number | null): void;
  setTime(time: TimeOfDay): void;
  setFirstDay(day: DayNumber): void;
}

/** Edits the reminder fields of the enclosing tracker form, which change together. */
export function useReminderDraft(
  savedTracker: Tracker | undefined,
  suggestedDayCount: number = DEFAULT_DAY_COUNT,
): ReminderDraft {
  const actions = useActions();
  const today = useToday();
  const { setValue, trigger } = useFormContext<TrackerDraft>();
  const [reminderMode, reminderDays, reminderTime, reminderStartDate] = useWatch<
    TrackerDraft,
    typeof FIELD_NAMES
  >({ name: FIELD_NAMES });
  const values = { reminderMode, reminderDays, reminderTime, reminderStartDate };
  // Until a date is chosen, the first reminder follows the number of days.
  const [chosenStartDate, setChosenStartDate] = useState(savedTracker?.reminderStartDate ?? null);

  function updateValues(changes: Partial<ReminderValues>): void {
    const newValues = { ...values, ...changes };
    FIELD_NAMES.forEach((name) => setValue(name, newValues[name], { shouldDirty: true }));
    void trigger(FIELD_NAMES);
  }

  function getStartDate(mode: ReminderMode, dayCount: number | null): string | null {
    if (mode !== 'repeatDays') return null;
    return chosenStartDate ?? formatIsoDate(today + (dayCount ?? 0));
  }

  function setMode(mode: ReminderMode, dayCount?: number): void {
    if (mode === reminderMode) return;
    const isOn = mode !== 'off';
    const newDayCount = dayCount ?? reminderDays ?? savedTracker?.reminderDays ?? suggestedDayCount;
    const newTime = reminderTime ?? savedTracker?.reminderTime ?? DEFAULT_REMINDER_TIME;
    updateValues({
      reminderMode: mode,
      reminderDays: isOn ? newDayCount : null,
      reminderTime: isOn ? newTime : null,
      reminderStartDate: getStartDate(mode, newDayCount),
    });
    if (isOn) void actions.requestReminderPermission();
  }

  return {
    values,
    validDayCount: getValidReminderDays(reminderDays),
    setMode,
    setDayCount: (dayCount) =>
      updateValues({
        reminderDays: dayCount,
        reminderStartDate: getStartDate(reminderMode, dayCount),
      }),
    setTime: (time) => updateValues({ reminderTime: formatReminderTime(time) }),
    setFirstDay(day) {
      setChosenStartDate(formatIsoDate(day));
      updateValues({ reminderStartDate: formatIsoDate(day) });
    },
  };
}
