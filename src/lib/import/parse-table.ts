import { parse, type ParseConfig, type Parser, type ParseResult } from 'papaparse';

import { unescapeFormula } from '../formula-escape';
import type { Job } from '../job';
import { findHeaderIndex, findKnownHeaderIndex, isDataRow } from './columns';
import { MAX_ROW_COUNT, RefusalError } from './refusal';

const DELIMITERS = [',', ';', '\t', '|'];
/** The delimiter and the header are found in this much of the start of the file. */
const SAMPLE_LENGTH = 32 * 1024;
const SAMPLE_ROW_COUNT = 50;
const CHUNK_LENGTH = 128 * 1024;

export interface TableRow {
  /** As a spreadsheet numbers it: from 1, counting title, header and empty rows. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  /** `null` if the table starts with data. */
  header: TableRow | null;
  /** The non-empty rows below the header. */
  rows: TableRow[];
}

interface Dialect extends Pick<ParseConfig, 'newline'> {
  delimiter: string;
  headerIndex: number;
  score: number;
}

const cleanCell = (cell: string): string => unescapeFormula(cell.trim()).trim();
const hasValue = (cells: readonly string[]): boolean => cells.some(Boolean);

/** Papa Parse reads the quotes of `a, "b"` as text, so this removes the spaces before them. */
function trimBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  const quotedCellPattern = new RegExp(`(^|[\\r\\n${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'g');
  return text.replace(quotedCellPattern, '$1$2');
}

function evaluateDelimiter(sample: string, delimiter: string): Dialect {
  const { meta } = parse(sample, { delimiter, preview: 1 });
  // Cells are trimmed, so `\n` also covers `\r\n` and a mix of the two.
  const newline = meta.linebreak === '\r' ? '\r' : '\n';
  const rows = parse<string[]>(trimBeforeQuotes(sample, delimiter), { delimiter, newline })
    .data.map((cells) => cells.map(cleanCell))
    .filter(hasValue)
    .slice(0, SAMPLE_ROW_COUNT);
  const headerScore = findKnownHeaderIndex(rows) >= 0 ? SAMPLE_ROW_COUNT : 0;
  const score = headerScore + rows.filter(isDataRow).length;
  return { delimiter, newline, headerIndex: findHeaderIndex(rows), score };
}

/** Papa Parse's detection compares row widths, which fails with title rows and short rows. */
function findDialect(text: string): Dialect {
  const dialect = DELIMITERS.map((delimiter) =>
    evaluateDelimiter(text.slice(0, SAMPLE_LENGTH), delimiter),
  ).reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
  if (dialect.score === 0) throw new RefusalError('notTable');
  return dialect;
}

function* parseChunks(
  text: string,
  { delimiter, newline }: Dialect,
): Generator<ParseResult<string[]>> {
  const pausedChunks: { result: ParseResult<string[]>; parser: Parser }[] = [];
  const config = {
    delimiter,
    newline,
    chunkSize: CHUNK_LENGTH,
    chunk(result: ParseResult<string[]>, parser: Parser) {
      parser.pause();
      pausedChunks.push({ result, parser });
    },
  };
  parse<string[]>(text, config);
  for (let chunk = pausedChunks.pop(); chunk; chunk = pausedChunks.pop()) {
    yield chunk.result;
    chunk.parser.resume();
  }
}

/** Splits delimited text into a header and rows. Title rows above the header are dropped. */
export function* parseTable(text: string): Job<Table> {
  const dialect = findDialect(text);
  const { delimiter, headerIndex } = dialect;
  const rows: TableRow[] = [];
  let rowNumber = 0;

  const trimmedText = trimBeforeQuotes(text, delimiter).trimEnd();
  for (const { data, errors, meta } of parseChunks(trimmedText, dialect)) {
    // An error past the last row belongs to a row that the next chunk completes.
    const quoteError = errors.find(({ row = 0 }) => row < data.length);
    if (quoteError)
      throw new RefusalError('unbalancedQuote', rowNumber + (quoteError.row ?? 0) + 1);
    for (const rawCells of data) {
      rowNumber += 1;
      const cells = rawCells.map(cleanCell);
      if (hasValue(cells)) rows.push({ rowNumber, cells });
    }
    if (rows.length - (headerIndex + 1) > MAX_ROW_COUNT) throw new RefusalError('tooManyRows');
    yield meta.cursor / text.length;
  }
  return { header: rows[headerIndex] ?? null, rows: rows.slice(headerIndex + 1) };
}
