import { formatNumber } from '../text';

const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 250_000;
const MAX_TRACKER_COUNT = 5000;

const NOT_IMPORTABLE = 'Awhile imports CSV tables and its own JSON exports.';

/** The user-facing title and message for each reason to refuse a whole file. */
const REFUSALS = {
  tooLarge: [
    'This file is too large',
    `Awhile imports files of up to ${MAX_FILE_MEGABYTES} MB. Split it into smaller files and import them one by one.`,
  ],
  tooManyRows: [
    'This file has too many rows',
    `Awhile imports up to ${formatNumber(MAX_ROW_COUNT)} rows at a time. Split it into smaller files and import them one by one.`,
  ],
  tooManyTrackers: [
    'This file has too many trackers',
    `Awhile imports up to ${formatNumber(MAX_TRACKER_COUNT)} trackers at a time. Check that the name column holds tracker names.`,
  ],
  unreadable: [
    "This file couldn't be opened",
    "If it's stored in the cloud, download it to your phone first, then try again.",
  ],
  empty: ['This file is empty', "There's nothing in it to import."],
  image: ['This is a photo or video', NOT_IMPORTABLE],
  pdf: ['This is a PDF', NOT_IMPORTABLE],
  database: ['This is a database backup', 'Export a CSV file from the app that made it.'],
  zip: [
    'This is a ZIP archive or a workbook',
    'Unzip it and choose the CSV file inside, which for Loop Habit Tracker is the top-level Checkmarks.csv. For a spreadsheet, save it as “CSV UTF-8” first.',
  ],
  notUtf8: [
    "This file isn't UTF-8 text",
    "If it's a table, open it in your spreadsheet app and save it as “CSV UTF-8”.",
  ],
  invalidJson: [
    'This JSON file is incomplete or damaged',
    'It may have been cut off while it was copied. Download or export it again.',
  ],
  foreignJson: [
    "This JSON file isn't an Awhile export",
    'It has no list of trackers. To bring history from another app, export it there as CSV.',
  ],
  notTable: [
    "This file isn't a table of dates",
    'Awhile needs one column of names and one of dates, written like 2026-01-12 or Jan 12, 2026.',
  ],
  unbalancedQuote: [
    'A quotation mark is out of place',
    "A quotation mark opens a cell but doesn't close it, so the rows after it can't be told apart. Correct it and try again.",
  ],
} as const;

export type RefusalReason = keyof typeof REFUSALS;

export interface Refusal {
  reason: RefusalReason;
  title: string;
  message: string;
}

/** Thrown by the readers for a file of which nothing can be imported. */
export class RefusalError extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly rowNumber?: number,
  ) {
    super(`Import refused with reason ${reason}`);
  }
}

/** Any error other than a `RefusalError` comes from the file system. */
export function getRefusal(error: unknown): Refusal {
  const { reason, rowNumber } =
    error instanceof RefusalError ? error : new RefusalError('unreadable');
  const [title, message] = REFUSALS[reason];
  const location = rowNumber === undefined ? '' : ` in row ${formatNumber(rowNumber)}`;
  return { reason, title: title + location, message };
}

export function assertWithinLimits(trackerCount: number, entryCount: number): void {
  if (entryCount > MAX_ROW_COUNT) throw new RefusalError('tooManyRows');
  if (trackerCount > MAX_TRACKER_COUNT) throw new RefusalError('tooManyTrackers');
}
