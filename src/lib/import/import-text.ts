import { formatCount, formatEntryCount } from '../text';
import { quoteText } from './cell-values';
import type { ImportFormat } from './dataset';
import type { DateOrder } from './date-text';
import type { Table } from './parse-table';
import type { ImportSummary } from './plan-import';
import type { Question } from './read-table';

/** Each completes the sentence "This is …". */
export const FORMAT_LABELS: Record<ImportFormat, string> = {
  json: 'an Awhile JSON export',
  csv: 'an Awhile CSV export',
  loop: 'a Loop Habit Tracker export',
  habitBull: 'a HabitBull export',
  trackAndGraph: 'a Track & Graph export',
  table: 'a CSV table',
};

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
};

const SAMPLE_ROW_COUNT = 50;
const MAX_DESCRIBED_COLUMN_COUNT = 50;
const MAX_TITLE_LENGTH = 40;

interface ColumnDescription {
  index: number;
  title: string;
  /** The column's first value, in quotation marks. */
  sample: string;
}

function getColumnTitle({ header }: Table, index: number): string {
  return header?.cells[index]?.slice(0, MAX_TITLE_LENGTH) || `Column ${index + 1}`;
}

/** Describes the columns that have a header or a value in the first rows. */
export function describeColumns(table: Table): ColumnDescription[] {
  const rows = table.rows.slice(0, SAMPLE_ROW_COUNT);
  return Array.from({ length: MAX_DESCRIBED_COLUMN_COUNT }).flatMap((_, index) => {
    const value = rows.map(({ cells }) => cells[index]).find(Boolean);
    if (!value && !table.header?.cells[index]) return [];
    const sample = value ? quoteText(value) : 'Empty';
    return { index, title: getColumnTitle(table, index), sample };
  });
}

export function describeAnswer(question: Question): string | undefined {
  if (question.kind === 'dateOrder')
    return question.dateOrder ? DATE_ORDER_LABELS[question.dateOrder] : undefined;
  const { table, columns } = question;
  const describeColumn = (index: number | null, label: string): string =>
    index === null ? `no ${label}` : `${label} from ${getColumnTitle(table, index)}`;
  return [
    describeColumn(columns.name, 'Names'),
    describeColumn(columns.date, 'dates'),
    describeColumn(columns.note, 'notes'),
  ].join(', ');
}

export function describeResult(summary: ImportSummary): string {
  const { newTrackerCount, archivedCount, entryCount } = summary;
  const trackers = newTrackerCount > 0 ? `${formatCount(newTrackerCount, 'tracker')} and ` : '';
  const archive =
    archivedCount > 0
      ? ` You'll find ${formatCount(archivedCount, 'tracker')} in the archive.`
      : '';
  return `Added ${trackers}${formatEntryCount(entryCount)}.${archive}`;
}
