export type ReminderState = object;

export const INITIAL_REMINDER_STATE: ReminderState = {};
