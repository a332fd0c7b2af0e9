import { hasTrackerChanges, planImport } from '@/lib/import/plan-import';
import { runJob } from '@/lib/job';
import type { Services } from '@/services';

import type { LoadedState } from '../state';
import {
  getCopyFileName,
  listCopies,
  readCopyContent,
  setCopyStatus,
  type RecoveryCopy,
} from './recovery-copies';
import type { RecoveryState, RestoreOffer } from './recovery-state';

async function findMissingTrackers(
  { clock, files, generateId }: Services,
  state: LoadedState,
  copy: RecoveryCopy,
): Promise<RestoreOffer['trackers']> {
  const content = await files.recoveryDirectory.readFile(getCopyFileName(copy));
  const dataset = runJob(readCopyContent(content));
  const plan = runJob(planImport(dataset, state, clock.now(), generateId));
  return plan.flatMap((planned, index) => {
    if (!hasTrackerChanges(planned)) return [];
    const tracker = { ...planned.tracker, ...dataset.trackers[index]!.fields };
    return { tracker, entryCount: planned.entries.length };
  });
}

async function findRestoreOffer(
  services: Services,
  state: LoadedState,
): Promise<RestoreOffer | null> {
  if (state.trackers.size > 0 && state.unreadableKeys.length === 0) return null;
  const directory = services.files.recoveryDirectory;
  const [copy] = await listCopies(directory, 'latest');
  if (!copy) return null;
  try {
    const trackers = await findMissingTrackers(services, state, copy);
    return trackers.length > 0 ? { copy, trackers } : null;
  } catch {
    // The read can succeed later, so the next write must not replace this copy.
    await setCopyStatus(directory, copy, 'kept');
    return null;
  }
}

/** Never rejects. Reads a copy only if `state` is empty or partly unreadable. */
export async function findRecoveryState(
  services: Services,
  state: LoadedState,
): Promise<RecoveryState> {
  const restoreOffer = await findRestoreOffer(services, state).catch(() => null);
  const keptCopies = await listCopies(services.files.recoveryDirectory, 'kept').catch(() => []);
  return { restoreOffer, keptCopies };
}
