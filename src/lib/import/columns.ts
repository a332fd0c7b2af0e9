import type { ImportFormat } from './dataset';
import { isDateText } from './date-text';

/** Normalized headers per column role. A match in an earlier list wins over a later one. */
const HEADERS = {
  name: [
    ['trackername', 'habitname', 'featurename'],
    ['name', 'tracker', 'activity', 'activityname', 'task', 'taskname', 'chore', 'habit'],
    ['title', 'event', 'eventname', 'item', 'what'],
  ],
  date: [
    ['occurredat', 'calendardate'],
    ['date', 'datetime', 'dateandtime', 'timestamp', 'when', 'lastdone', 'datedone', 'doneon'],
    ['day', 'completed', 'completedat', 'completedon', 'datecompleted'],
  ],
  time: [['time', 'timeofday']],
  note: [
    ['note', 'notes', 'commenttext'],
    ['comment', 'comments', 'memo', 'remark', 'remarks'],
    ['description', 'details'],
  ],
  category: [['category', 'habitcategory']],
  /** HabitBull's amount, which is 0 on a day when the habit was not done. */
  amount: [['value']],
};

const FORMATS_BY_NAME_HEADER = new Map<string, ImportFormat>([
  ['trackername', 'csv'],
  ['habitname', 'habitBull'],
  ['featurename', 'trackAndGraph'],
]);

type ColumnRole = keyof typeof HEADERS;
/** The column index per role, or `null` if the table has no such column or more than one. */
export type Columns = Record<ColumnRole, number | null>;

/** Drops letter case, separators and a parenthesized remark, as in `Date (local)`. */
function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/\([^()]*\)|[\s_\-/:.*]/g, '');
}

function findCandidates(headers: readonly string[], role: ColumnRole): number[] {
  const normalizedHeaders = headers.map(normalizeHeader);
  return (
    HEADERS[role]
      .map((names) =>
        normalizedHeaders.flatMap((header, index) => (names.includes(header) ? index : [])),
      )
      .find((indexes) => indexes.length > 0) ?? []
  );
}

export function getTableFormat(headers: readonly string[]): ImportFormat {
  const formats = headers.map((header) => FORMATS_BY_NAME_HEADER.get(normalizeHeader(header)));
  return formats.find((format) => format !== undefined) ?? 'table';
}

export function findColumns(headers: readonly string[]): Columns {
  function findColumn(role: ColumnRole): number | null {
    const candidates = findCandidates(headers, role);
    return candidates.length === 1 ? candidates[0]! : null;
  }
  return {
    name: findColumn('name'),
    date: findColumn('date'),
    time: findColumn('time'),
    note: findColumn('note'),
    category: findColumn('category'),
    amount: getTableFormat(headers) === 'habitBull' ? findColumn('amount') : null,
  };
}

function hasSeveralValues(cells: readonly string[]): boolean {
  return cells.filter(Boolean).length > 1;
}

export function isDataRow(cells: readonly string[]): boolean {
  return hasSeveralValues(cells) && cells.some(isDateText);
}

/** Returns the index of the row that names a date column, or -1. */
export function findKnownHeaderIndex(rows: readonly (readonly string[])[]): number {
  const isHeader = (cells: readonly string[]): boolean =>
    hasSeveralValues(cells) && findCandidates(cells, 'date').length > 0 && !isDataRow(cells);
  const index = rows.findIndex(
    (cells) => isHeader(cells) && findCandidates(cells, 'name').length > 0,
  );
  if (index >= 0) return index;
  // Below the first data rows, a cell such as `Day` is a value. One row can be a dated title.
  return rows.findIndex(
    (cells, rowIndex) => isHeader(cells) && rows.slice(0, rowIndex).filter(isDataRow).length < 2,
  );
}

/** Returns the index of the header among the non-empty `rows`, or -1 if they start with data. */
export function findHeaderIndex(rows: readonly (readonly string[])[]): number {
  const knownIndex = findKnownHeaderIndex(rows);
  if (knownIndex >= 0) return knownIndex;
  // Title rows are narrower than the header, so take the first of the widest rows above the data.
  const widths = rows
    .slice(0, Math.max(rows.findIndex(isDataRow), 0))
    .map((cells) => cells.filter(Boolean).length);
  return widths.indexOf(Math.max(2, ...widths));
}
