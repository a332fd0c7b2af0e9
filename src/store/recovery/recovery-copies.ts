import { maxTime } from 'date-fns/constants';

import type { ImportDataset } from '@/lib/import/dataset';
import { parseJsonExport, readJsonExport } from '@/lib/import/read-json';
import type { Job } from '@/lib/job';
import type { Timestamp } from '@/lib/model';
import type { RecoveryDirectory } from '@/services/files';

/** A JSON export in the recovery directory. Its file name holds both fields. */
export interface RecoveryCopy {
  /** The next write replaces a `latest` copy. Only the user removes a `kept` one. */
  status: 'latest' | 'kept';
  savedAt: Timestamp;
}

const FILE_NAME_PATTERN = /^(latest|kept)-(\d+)\.json$/;

export function getCopyFileName({ status, savedAt }: RecoveryCopy): string {
  return `${status}-${savedAt}.json`;
}

/** Returns the copies that have `status`, newest first. Reads no file. */
export async function listCopies(
  directory: RecoveryDirectory,
  status: RecoveryCopy['status'],
): Promise<RecoveryCopy[]> {
  return (await directory.listFiles())
    .flatMap((fileName) => {
      const match = FILE_NAME_PATTERN.exec(fileName);
      return match?.[1] === status ? { status, savedAt: Number(match[2]) } : [];
    })
    .sort((a, b) => b.savedAt - a.savedAt);
}

export async function setCopyStatus(
  directory: RecoveryDirectory,
  copy: RecoveryCopy,
  status: RecoveryCopy['status'],
): Promise<RecoveryCopy> {
  const changedCopy = { ...copy, status };
  if (status !== copy.status)
    await directory.renameFile(getCopyFileName(copy), getCopyFileName(changedCopy));
  return changedCopy;
}

/** Unlike an import, applies no size limit and keeps entries that are in the future. */
export function* readCopyContent(content: string): Job<ImportDataset> {
  return yield* readJsonExport(parseJsonExport(content), maxTime);
}
