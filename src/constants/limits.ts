export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;
export const MAX_REMINDER_DAYS = 3650;
export const FREE_TRACKER_LIMIT = 3;
export const WIDGET_SLOT_COUNT = 4;

/** From this many trackers, a chooser has a search field. */
export const MIN_SEARCHABLE_TRACKER_COUNT = 9;
