import { z } from 'zod/v3';

import { MAX_NOTE_LENGTH } from '@/constants/limits';

import { getDayNumber } from './days';
import { trackerSchema, type Timestamp, type Tracker } from './model';

/** Returns the user-facing reason why `occurredAt` is not a valid entry time, or `null`. */
function getEntryTimeError(occurredAt: Timestamp, now: Timestamp): string | null {
  if (occurredAt > now) return "Choose a time that isn't in the future";
  if (getDayNumber(occurredAt) < 0) return 'Choose a date in 1970 or later';
  return null;
}

function createEntryTimeSchema(getNow: () => Timestamp): z.ZodType<Timestamp> {
  return z
    .number()
    .int()
    .superRefine((occurredAt, context) => {
      const message = getEntryTimeError(occurredAt, getNow());
      if (message) context.addIssue({ code: 'custom', message });
    });
}

export interface EntryDraft {
  occurredAt: Timestamp;
  note: string;
}

export function createEntryDraftSchema(getNow: () => Timestamp): z.ZodType<EntryDraft> {
  return z.object({
    occurredAt: createEntryTimeSchema(getNow),
    note: z.string().trim().max(MAX_NOTE_LENGTH, `Keep the note to ${MAX_NOTE_LENGTH} characters`),
  });
}

const editableTrackerSchema = trackerSchema.pick({
  name: true,
  icon: true,
  color: true,
  category: true,
  reminderMode: true,
  reminderDays: true,
  reminderTime: true,
  reminderStartDate: true,
});

export interface TrackerDraft extends z.infer<typeof editableTrackerSchema> {
  /** Time of the first entry. Read only when the tracker is created. */
  lastDoneAt: Timestamp | null;
}

export function createTrackerDraftSchema(getNow: () => Timestamp): z.ZodType<TrackerDraft> {
  return editableTrackerSchema
    .extend({ lastDoneAt: createEntryTimeSchema(getNow).nullable() })
    .refine((draft) => draft.reminderMode === 'off' || draft.reminderDays !== null, {
      path: ['reminderDays'],
      message: 'Enter a number of days',
    });
}

export function getTrackerDraft(tracker: Tracker): TrackerDraft {
  const {
    name,
    icon,
    color,
    category,
    reminderMode,
    reminderDays,
    reminderTime,
    reminderStartDate,
  } = tracker;
  return {
    name,
    icon,
    color,
    category,
    reminderMode,
    reminderDays,
    reminderTime,
    reminderStartDate,
    lastDoneAt: null,
  };
}

/** Returns `reminderDays`, or `null` if it is out of range. */
export function getValidReminderDays(reminderDays: number | null): number | null {
  return trackerSchema.shape.reminderDays.catch(null).parse(reminderDays);
}
