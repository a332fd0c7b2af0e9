import { visitItems, type Job } from '../job';
import { quoteText, readName } from './cell-values';
import type { ImportDataset, ImportedTracker, ImportIssue } from './dataset';
import type { TableRow } from './parse-table';
import { createRowReporter, getCell, type ReadRowTime } from './read-entry-rows';
import { assertWithinLimits } from './refusal';

/** A day that the user checked. Older versions of Loop Habit Tracker write numbers. */
const CHECKED_PATTERN = /^(?:YES_MANUAL|2(?:[.,]0+)?)$/i;
/** `YES_AUTO` and 1 are days that Loop filled in from the habit's frequency. */
const UNCHECKED_PATTERN = /^(?:YES_AUTO|NO|SKIP|UNKNOWN|(?:-1|0|1|3)(?:[.,]0+)?)?$/i;
const LOOP_WORD_PATTERN = /^YES_(?:MANUAL|AUTO)$/i;
const LOOP_UNKNOWN_PATTERN = /^-1(?:[.,]0+)?$/;
const SAMPLE_ROW_COUNT = 1000;

/**
 * True for Loop's `Checkmarks.csv`, which has a column of dates and one of marks per habit. With
 * numbers as marks, no other column may be mostly text, because that could be a column of names.
 */
export function isLoopTable(
  header: TableRow,
  rows: readonly TableRow[],
  dateIndex: number,
): boolean {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const hasCell = (pattern: RegExp): boolean =>
    sampleRows.some(({ cells }) => cells.some((cell) => pattern.test(cell)));
  // A hand-made table of counts has no -1 and no trailing comma, and its 1 is not Loop's.
  const hasTrailingComma = header.cells.at(-1) === '';
  function isTextColumn(columnIndex: number): boolean {
    const values = sampleRows.map((row) => getCell(row, columnIndex)).filter(Boolean);
    return values.filter((value) => Number.isNaN(Number(value))).length > values.length / 2;
  }
  return (
    hasCell(LOOP_WORD_PATTERN) ||
    ((hasCell(LOOP_UNKNOWN_PATTERN) || (hasTrailingComma && hasCell(CHECKED_PATTERN))) &&
      header.cells.every((_, index) => index === dateIndex || !isTextColumn(index)))
  );
}

export function* readLoopRows(
  header: TableRow,
  rows: readonly TableRow[],
  dateIndex: number,
  readRowTime: ReadRowTime,
): Job<ImportDataset> {
  const issues: ImportIssue[] = [];
  const trackersByColumn = new Map<number, ImportedTracker>();
  header.cells.forEach((cell, columnIndex) => {
    if (columnIndex === dateIndex || cell === '') return;
    const name = readName(cell, createRowReporter(issues, header));
    trackersByColumn.set(columnIndex, { fields: { name }, entries: [] });
  });
  assertWithinLimits(trackersByColumn.size, 0);

  let entryCount = 0;
  yield* visitItems(rows, (row) => {
    const reporter = createRowReporter(issues, row);
    const time = readRowTime(row, reporter);
    if (!time) return;
    trackersByColumn.forEach(({ fields, entries }, columnIndex) => {
      const cell = getCell(row, columnIndex);
      if (CHECKED_PATTERN.test(cell)) {
        entries.push({ id: null, ...time, note: null, createdAt: null });
        entryCount += 1;
      } else if (!UNCHECKED_PATTERN.test(cell)) {
        reporter.reportSkip(`${quoteText(cell)} for ${quoteText(fields.name)} isn't a checkmark.`);
      }
    });
    assertWithinLimits(trackersByColumn.size, entryCount);
  });
  return { format: 'loop', trackers: [...trackersByColumn.values()], issues };
}
