import { mapJobs, visitItems, type Job } from '../job';
import { trackerSchema, type Timestamp, type Tracker } from '../model';
import { DEFAULT_REMINDER_TIME } from '../reminders/schedule';
import { formatNumber } from '../text';
import { quoteText, readEntryTime, readName, readNote } from './cell-values';
import {
  createIssueReporter,
  type ImportDataset,
  type ImportedEntry,
  type ImportedTracker,
  type ImportIssue,
  type IssueReporter,
} from './dataset';
import { parseDateText } from './date-text';
import { RefusalError } from './refusal';

type JsonObject = Record<string, unknown>;

/** The fields that are copied if valid, with their user-facing names. */
const COPIED_FIELD_LABELS = {
  icon: 'icon',
  color: 'color',
  category: 'category',
  templateId: 'template',
  archived: 'archive setting',
  sortIndex: 'position',
  reminderMode: 'reminder type',
  reminderDays: 'number of reminder days',
  reminderTime: 'reminder time',
  reminderStartDate: 'first reminder date',
  snoozedUntil: 'snooze date',
} satisfies Partial<Record<keyof Tracker, string>>;
/** Bounds ids and icon names, so that no stored key or value grows with the file. */
const MAX_IDENTIFIER_LENGTH = 200;

const convertToObject = (value: unknown): JsonObject => Object(value ?? {});
const getEntryValues = ({ entries }: JsonObject): unknown[] =>
  Array.isArray(entries) ? entries : [];

function convertToText(value: unknown): string {
  if (value === null || value === undefined) return '';
  return typeof value === 'string' ? value.trim() : JSON.stringify(value);
}

function readId(value: unknown): string | null {
  const id = convertToText(value);
  return id !== '' && id.length <= MAX_IDENTIFIER_LENGTH ? id : null;
}

function readTimestamp(value: unknown): Timestamp | null {
  return parseDateText(convertToText(value), null)?.timestamp ?? null;
}

function readTrackerFields(json: JsonObject, issues: IssueReporter): Partial<Tracker> {
  const fields: Partial<Tracker> = {};
  for (const [field, label] of Object.entries(COPIED_FIELD_LABELS)) {
    const value = json[field];
    if (value === undefined) continue;
    const isValid =
      trackerSchema.shape[field as keyof Tracker].safeParse(value).success &&
      String(value).length <= MAX_IDENTIFIER_LENGTH;
    if (isValid) Object.assign(fields, { [field]: value });
    else issues.reportChange(`The ${label} isn't valid and will be reset.`);
  }
  const hasReminder = (fields.reminderMode ?? 'off') !== 'off';
  if (hasReminder) fields.reminderTime ??= DEFAULT_REMINDER_TIME;
  if (hasReminder && !fields.reminderDays) {
    issues.reportChange('The reminder is incomplete and will be turned off.');
    fields.reminderMode = 'off';
  }

  const id = readId(json.id);
  const createdAt = readTimestamp(json.createdAt);
  const updatedAt = readTimestamp(json.updatedAt);
  if (id !== null) fields.id = id;
  if (createdAt !== null) fields.createdAt = createdAt;
  if (updatedAt !== null) fields.updatedAt = updatedAt;
  return fields;
}

function readEntry(json: JsonObject, now: Timestamp, issues: IssueReporter): ImportedEntry | null {
  const dateText = convertToText(json.occurredAt);
  const time = readEntryTime(dateText, parseDateText(dateText, null), now, issues);
  return (
    time && {
      id: readId(json.id),
      ...time,
      note: readNote(convertToText(json.note), issues),
      createdAt: readTimestamp(json.createdAt),
    }
  );
}

export interface JsonExport {
  trackers: JsonObject[];
  entryCount: number;
}

/** Checks only the outer shape. `readJsonExport` validates the fields. */
export function parseJsonExport(text: string): JsonExport {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new RefusalError('invalidJson');
  }
  const trackerValues = convertToObject(json).trackers;
  if (!Array.isArray(trackerValues)) throw new RefusalError('foreignJson');
  const trackers = trackerValues.map(convertToObject);
  const entryCount = trackers.reduce((sum, tracker) => sum + getEntryValues(tracker).length, 0);
  return { trackers, entryCount };
}

/** Skips the entries that are later than `now`. */
export function* readJsonExport(jsonExport: JsonExport, now: Timestamp): Job<ImportDataset> {
  const trackers: ImportedTracker[] = [];
  const trackersById = new Map<string | undefined, ImportedTracker>();
  const issues: ImportIssue[] = [];

  function* readTracker(json: JsonObject, trackerIndex: number): Job<void> {
    const name = convertToText(json.name);
    const location = name ? quoteText(name) : `Tracker ${formatNumber(trackerIndex + 1)}`;
    const reporter = createIssueReporter(issues, () => location);
    if (name === '') return reporter.reportSkip('The name is blank.');
    if (!Array.isArray(json.entries)) reporter.reportChange('It has no list of entries.');

    const fields = { name: readName(name, reporter), ...readTrackerFields(json, reporter) };
    const tracker = trackersById.get(fields.id) ?? { fields, entries: [] };
    if (tracker.fields === fields) trackers.push(tracker);
    if (fields.id !== undefined) trackersById.set(fields.id, tracker);

    yield* visitItems(getEntryValues(json), (value, index) => {
      const getLocation = (): string => `${location}, entry ${formatNumber(index + 1)}`;
      const entry = readEntry(
        convertToObject(value),
        now,
        createIssueReporter(issues, getLocation),
      );
      if (entry) tracker.entries.push(entry);
    });
  }

  yield* mapJobs(jsonExport.trackers, readTracker);
  return { format: 'json', trackers, issues };
}
