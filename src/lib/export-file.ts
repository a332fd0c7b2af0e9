import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { unparse } from 'papaparse';

import { formatIsoDate, getDayNumber } from './days';
import { FORMULA_PATTERN } from './formula-escape';
import { mapJobs, visitItems, type Job } from './job';
import type { Entry, Timestamp, Tracker } from './model';
import { getHistory, type TrackerData } from './tracker-data';

export type ExportFormat = 'csv' | 'json';

export interface ExportFile {
  format: ExportFormat;
  fileName: string;
  content: string;
}

const CSV_HEADER = 'tracker_name,category,occurred_at,note';
const CSV_LINE_END = '\r\n';
const BYTE_ORDER_MARK = '\uFEFF';
/** Spreadsheets can be set to split unquoted text at these characters too. */
const OTHER_DELIMITER_PATTERN = /[;\t]/;

const formatUtcTime = (timestamp: Timestamp): string => new Date(timestamp).toISOString();
const formatTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** `2026-06-09T18:00:00-07:00`. Several times faster than date-fns `formatISO` on Hermes. */
function formatLocalTime(timestamp: Timestamp): string {
  const offsetMinutes = -Math.round(new Date(timestamp).getTimezoneOffset());
  const wallClockTime = formatUtcTime(timestamp + offsetMinutes * millisecondsInMinute);
  const hours = formatTwoDigits(Math.floor(Math.abs(offsetMinutes) / minutesInHour));
  const minutes = formatTwoDigits(Math.abs(offsetMinutes) % minutesInHour);
  return `${wallClockTime.slice(0, 19)}${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

function* formatCsvRows({ name, category }: Tracker, entries: readonly Entry[]): Job<string> {
  const rows: string[][] = [];
  yield* visitItems(entries, ({ occurredAt, note }) =>
    rows.push([name, category, formatLocalTime(occurredAt), note ?? '']),
  );
  if (rows.length === 0) return '';
  const csv = unparse(rows, {
    newline: CSV_LINE_END,
    escapeFormulae: FORMULA_PATTERN,
    quotes: (cell: string) => OTHER_DELIMITER_PATTERN.test(cell),
  });
  return csv + CSV_LINE_END;
}

function* convertToJson(tracker: Tracker, entries: readonly Entry[]): Job<object> {
  const jsonEntries: object[] = [];
  yield* visitItems(entries, ({ id, trackerId, occurredAt, note, createdAt }) =>
    jsonEntries.push({
      id,
      trackerId,
      occurredAt: formatUtcTime(occurredAt),
      note,
      createdAt: formatUtcTime(createdAt),
    }),
  );
  return {
    ...tracker,
    createdAt: formatUtcTime(tracker.createdAt),
    updatedAt: formatUtcTime(tracker.updatedAt),
    entries: jsonEntries,
  };
}

/** Includes archived trackers. Trackers are in manual order, and their entries oldest first. */
export function* createExportFile(
  format: ExportFormat,
  data: TrackerData,
  now: Timestamp,
): Job<ExportFile> {
  const fileName = `awhile-${formatIsoDate(getDayNumber(now))}.${format}`;
  const trackers = [...data.trackers.values()].sort((a, b) => a.sortIndex - b.sortIndex);
  const getEntries = ({ id }: Tracker): readonly Entry[] => getHistory(data.histories, id).entries;

  if (format === 'csv') {
    const rows = yield* mapJobs(trackers, (tracker) => formatCsvRows(tracker, getEntries(tracker)));
    const content = BYTE_ORDER_MARK + CSV_HEADER + CSV_LINE_END + rows.join('');
    return { format, fileName, content };
  }
  const jsonTrackers = yield* mapJobs(trackers, (tracker) =>
    convertToJson(tracker, getEntries(tracker)),
  );
  const content = JSON.stringify({ exportedAt: formatUtcTime(now), trackers: jsonTrackers });
  return { format, fileName, content };
}
