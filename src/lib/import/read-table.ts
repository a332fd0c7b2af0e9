import { scaleJob, type Job } from '../job';
import type { Timestamp } from '../model';
import { readEntryTime } from './cell-values';
import { findColumns, getTableFormat, type Columns } from './columns';
import type { ImportDataset } from './dataset';
import { detectDateOrder, type AmbiguousDate } from './date-order';
import { parseDateText, parseDateTextInAnyOrder, type DateOrder } from './date-text';
import type { Table, TableRow } from './parse-table';
import { getCell, readEntryRows, type ReadRowTime } from './read-entry-rows';
import { isLoopTable, readLoopRows } from './read-loop-rows';
import { assertWithinLimits } from './refusal';

/** The user's answers to the questions that a table raised. */
export interface TableChoices {
  columns?: Columns;
  dateOrder?: DateOrder;
}

export interface ColumnQuestion {
  kind: 'columns';
  table: Table;
  /** The columns that are known so far. */
  columns: Columns;
}

export interface DateOrderQuestion {
  kind: 'dateOrder';
  example: AmbiguousDate;
  dateOrder: DateOrder | null;
}

export type Question = ColumnQuestion | DateOrderQuestion;

export interface DatasetResult {
  kind: 'dataset';
  dataset: ImportDataset;
  /** The questions whose answers gave `dataset`, which the user can reopen. */
  answeredQuestions: Question[];
}

/** Joins a separate time column to a date that has no time of its own. */
function getDateText(row: TableRow, columns: Columns): string {
  const date = getCell(row, columns.date);
  const time = columns.time === columns.date ? '' : getCell(row, columns.time);
  return date !== '' && time.includes(':') && !date.includes(':') ? `${date} ${time}` : date;
}

/** Returns the table's dataset, or the question that must be answered in `choices` first. */
export function* readTable(
  table: Table,
  choices: TableChoices,
  now: Timestamp,
): Job<DatasetResult | Question> {
  const { header, rows } = table;
  if (rows.length === 0) {
    const dataset: ImportDataset = { format: 'table', trackers: [], issues: [] };
    return { kind: 'dataset', dataset, answeredQuestions: [] };
  }
  const columns = choices.columns ?? findColumns(header?.cells ?? []);
  const columnQuestion: ColumnQuestion = { kind: 'columns', table, columns };
  if (columns.date === null) return columnQuestion;
  const isLoop =
    header !== null &&
    !choices.columns &&
    getTableFormat(header.cells) === 'table' &&
    isLoopTable(header, rows, columns.date);
  if (columns.name === null && !isLoop) return columnQuestion;

  const dateTexts = rows.map((row) => getDateText(row, columns));
  const { detectedOrder, example } = yield* scaleJob(detectDateOrder(dateTexts), 0, 0.2);
  const dateOrder = choices.dateOrder ?? detectedOrder;
  const dateOrderQuestion: Question | null = example && { kind: 'dateOrder', example, dateOrder };
  if (dateOrderQuestion && dateOrder === null) return dateOrderQuestion;

  const readRowTime: ReadRowTime = (row, issues) => {
    const text = getDateText(row, columns);
    // Without `dateOrder`, no date in the table is ambiguous.
    const date = dateOrder ? parseDateText(text, dateOrder) : parseDateTextInAnyOrder(text);
    return readEntryTime(text, date, now, issues);
  };
  const job = isLoop
    ? readLoopRows(header, rows, columns.date, readRowTime)
    : readEntryRows(table, columns, readRowTime);
  const dataset = yield* scaleJob(job, 0.2, 1);
  assertWithinLimits(dataset.trackers.length, 0);

  const answeredQuestions = [
    ...(isLoop ? [] : [columnQuestion]),
    ...(dateOrderQuestion ? [dateOrderQuestion] : []),
  ];
  return { kind: 'dataset', dataset, answeredQuestions };
}
