import { CATEGORIES, type Category } from '@/constants/categories';

import { visitItems, type Job } from '../job';
import { formatNumber } from '../text';
import { quoteText, readName, readNote, type EntryTime } from './cell-values';
import { getTableFormat, type Columns } from './columns';
import {
  createIssueReporter,
  getNameKey,
  type ImportDataset,
  type ImportedTracker,
  type ImportIssue,
  type IssueReporter,
} from './dataset';
import type { Table, TableRow } from './parse-table';

export type ReadRowTime = (row: TableRow, issues: IssueReporter) => EntryTime | null;

export function getCell({ cells }: TableRow, columnIndex: number | null): string {
  return columnIndex === null ? '' : (cells[columnIndex] ?? '');
}

export function createRowReporter(issues: ImportIssue[], { rowNumber }: TableRow): IssueReporter {
  return createIssueReporter(issues, () => `Row ${formatNumber(rowNumber)}`);
}

function parseCategory(text: string): Category | undefined {
  const lowercaseText = text.toLowerCase();
  return CATEGORIES.find((category) => category === lowercaseText);
}

/** Reads a table that has one entry per row. */
export function* readEntryRows(
  { header, rows }: Table,
  columns: Columns,
  readRowTime: ReadRowTime,
): Job<ImportDataset> {
  const trackers: ImportedTracker[] = [];
  const issues: ImportIssue[] = [];
  const nameKeys = new Map<string, string>();
  const trackersByNameKey = new Map<string, ImportedTracker[]>();

  /** One name under two categories is two trackers, as it is in the export that lists them. */
  function resolveTracker(row: TableRow, reporter: IssueReporter): ImportedTracker {
    const name = getCell(row, columns.name);
    const category = parseCategory(getCell(row, columns.category));
    const nameKey = nameKeys.get(name) ?? getNameKey(name);
    nameKeys.set(name, nameKey);
    const candidates = trackersByNameKey.get(nameKey) ?? [];
    let tracker = candidates.find(
      ({ fields }) => !category || !fields.category || fields.category === category,
    );
    if (!tracker) {
      tracker = { fields: { name: readName(name, reporter) }, entries: [] };
      trackers.push(tracker);
      trackersByNameKey.set(nameKey, [...candidates, tracker]);
    }
    if (category) tracker.fields.category = category;
    return tracker;
  }

  yield* visitItems(rows, (row) => {
    const reporter = createRowReporter(issues, row);
    if (Number.parseFloat(getCell(row, columns.amount).replace(',', '.')) <= 0) return;
    if (getCell(row, columns.name) === '') return reporter.reportSkip('The name is blank.');
    const time = readRowTime(row, reporter);
    if (!time) return;

    const tracker = resolveTracker(row, reporter);
    const note = readNote(getCell(row, columns.note), reporter);
    tracker.entries.push({ id: null, ...time, note, createdAt: null });
    const extraCell = header && row.cells.slice(header.cells.length).find(Boolean);
    if (extraCell) {
      reporter.reportChange(
        `${quoteText(extraCell)} is past the last column and will be left out. Text with a separator in it needs quotation marks.`,
      );
    }
  });
  return { format: getTableFormat(header?.cells ?? []), trackers, issues };
}
