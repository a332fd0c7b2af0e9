import { scaleJob, type Job } from '../job';
import type { Timestamp } from '../model';
import { parseTable, type Table } from './parse-table';
import { parseJsonExport, readJsonExport, type JsonExport } from './read-json';
import { readTable, type Question, type DatasetResult, type TableChoices } from './read-table';
import { assertWithinLimits, RefusalError, type RefusalReason } from './refusal';

/** A parsed file. It is read again after each answer to a question. */
export type ImportSource = { table: Table } | { jsonExport: JsonExport };

const SIGNATURE_BYTE_COUNT = 16;
/** The leading bytes, as Latin-1 text, of files that users pick by mistake. */
const SIGNATURES: [RegExp, RefusalReason][] = [
  [/^PK[\x03\x05]/, 'zip'],
  [/^(?:\xFF\xD8\xFF|\x89PNG|GIF8[79]a|RIFF[^]{4}WEBP|\0[^]{3}ftyp)/, 'image'],
  [/^%PDF-/, 'pdf'],
  [/^SQLite format 3/, 'database'],
  [/\0/, 'notUtf8'],
];
const JSON_START_PATTERN = /^\s*(?:\{|\[\s*[[\]{"])/;

function decodeText(bytes: Uint8Array): string {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  const reason = SIGNATURES.find(([pattern]) => pattern.test(signature))?.[1];
  if (reason) throw new RefusalError(reason);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new RefusalError('notUtf8');
  }
}

/** Throws a `RefusalError` if `bytes` are neither a table nor a JSON export. */
export function* parseFile(bytes: Uint8Array): Job<ImportSource> {
  const text = decodeText(bytes);
  yield 0.2;
  if (!/\S/.test(text)) throw new RefusalError('empty');
  if (!JSON_START_PATTERN.test(text)) return { table: yield* scaleJob(parseTable(text), 0.2, 1) };
  const jsonExport = parseJsonExport(text);
  assertWithinLimits(jsonExport.trackers.length, jsonExport.entryCount);
  return { jsonExport };
}

export function* readSource(
  source: ImportSource,
  choices: TableChoices,
  now: Timestamp,
): Job<DatasetResult | Question> {
  if ('table' in source) return yield* readTable(source.table, choices, now);
  const dataset = yield* readJsonExport(source.jsonExport, now);
  return { kind: 'dataset', dataset, answeredQuestions: [] };
}
