import type { Timestamp, Tracker } from '../model';

export type ImportFormat = 'json' | 'csv' | 'loop' | 'habitBull' | 'trackAndGraph' | 'table';

export interface ImportedEntry {
  id: string | null;
  occurredAt: Timestamp;
  /** False if the file gives only a date, so that the time of `occurredAt` is a default. */
  hasTime: boolean;
  note: string | null;
  createdAt: Timestamp | null;
}

export interface ImportedTracker {
  /** The valid fields that the file gives. */
  fields: Pick<Tracker, 'name'> & Partial<Tracker>;
  entries: ImportedEntry[];
}

/** A part of the file that is skipped or changed. Both texts are shown to the user. */
export interface ImportIssue {
  /** `Row 12` */
  location: string;
  message: string;
  isSkipped: boolean;
}

/** The content of a file, independent of its format and of the stored data. */
export interface ImportDataset {
  format: ImportFormat;
  trackers: ImportedTracker[];
  issues: ImportIssue[];
}

/** Records an issue at the row or entry that is being read. */
export interface IssueReporter {
  reportSkip(message: string): void;
  reportChange(message: string): void;
}

export function createIssueReporter(
  issues: ImportIssue[],
  getLocation: () => string,
): IssueReporter {
  return {
    reportSkip: (message) => issues.push({ location: getLocation(), message, isSkipped: true }),
    reportChange: (message) => issues.push({ location: getLocation(), message, isSkipped: false }),
  };
}

/** Names with the same key belong to the same tracker. */
export function getNameKey(name: string): string {
  return name.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').replace(/[‘’]/g, "'");
}
