import type { ImportDataset } from '@/lib/import/dataset';
import { planImport } from '@/lib/import/plan-import';

import type { StoreContext } from '../context';
import { parseKey } from '../persistence/keys';
import type { Repository } from '../persistence/repository';
import { createFailure, SUCCESS, type Result } from '../result';
import { commitIgnoredKeys } from '../settings-actions';
import { commitPlan } from '../transfer/commit-plan';
import { repairPlaceholders } from '../transfer/repair-placeholders';
import { createCheckpoint, runJobInSlices } from '../transfer/time-slices';
import {
  getCopyFileName,
  listCopies,
  readCopyContent,
  setCopyStatus,
  type RecoveryCopy,
} from './recovery-copies';

export type RecoveryResult = Result<void, 'unreadableCopy' | 'writeFailed'>;

/** Each action closes the restore offer if it succeeds. */
export interface RecoveryActions {
  /** Merges `copy` into the stored data, whatever the free limit. */
  restoreRecoveryCopy(copy: RecoveryCopy): Promise<RecoveryResult>;
  /** Protects `copy` from later writes, and lists it in Settings. */
  keepRecoveryCopy(copy: RecoveryCopy): Promise<RecoveryResult>;
  discardRecoveryCopy(copy: RecoveryCopy): Promise<RecoveryResult>;
}

export function createRecoveryActions(context: StoreContext): RecoveryActions {
  const { services, store, runAction } = context;
  const { clock, files, generateId } = services;
  const directory = files.recoveryDirectory;

  async function closeOffer(): Promise<RecoveryResult> {
    const keptCopies = await listCopies(directory, 'kept');
    store.setState({ restoreOffer: null, keptCopies });
    return SUCCESS;
  }

  /** Stops reporting the unreadable shards of the trackers in `dataset`. */
  async function ignoreRestoredKeys(repository: Repository, dataset: ImportDataset): Promise<void> {
    const { unreadableKeys } = store.getState();
    const restoredIds = new Set(dataset.trackers.map(({ fields }) => fields.id));
    const restoredKeys = unreadableKeys.filter((key) => restoredIds.has(parseKey(key)?.id));
    if (restoredKeys.length > 0) await commitIgnoredKeys(context, repository, restoredKeys);
  }

  return {
    restoreRecoveryCopy: (copy) =>
      runAction(async (repository, state): Promise<RecoveryResult> => {
        const checkpoint = createCheckpoint(clock);
        const dataset = await directory
          .readFile(getCopyFileName(copy))
          .then((content) => runJobInSlices(readCopyContent(content), checkpoint))
          .catch(() => null);
        if (!dataset) return createFailure('unreadableCopy');

        // An interrupted restore leaves storage that looks intact, so the copy is kept meanwhile.
        const keptCopy = await setCopyStatus(directory, copy, 'kept');
        if (state.restoreOffer)
          store.setState({ restoreOffer: { ...state.restoreOffer, copy: keptCopy } });
        const planJob = planImport(dataset, state, clock.now(), generateId);
        await commitPlan(
          context,
          repository,
          await runJobInSlices(planJob, checkpoint),
          checkpoint,
        );
        await repairPlaceholders(context, repository, dataset);
        await ignoreRestoredKeys(repository, dataset);
        await setCopyStatus(directory, keptCopy, 'latest');
        return closeOffer();
      }),

    keepRecoveryCopy: (copy) =>
      runAction(async () => {
        await setCopyStatus(directory, copy, 'kept');
        return closeOffer();
      }),

    discardRecoveryCopy: (copy) =>
      runAction(async () => {
        await directory.deleteFile(getCopyFileName(copy));
        return closeOffer();
      }),
  };
}
