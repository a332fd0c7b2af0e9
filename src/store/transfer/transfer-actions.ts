import { createExportFile, type ExportFormat } from '@/lib/export-file';
import { archiveOtherTrackers, getActiveIndexes } from '@/lib/import/active-limit';
import type { ImportDataset } from '@/lib/import/dataset';
import {
  planImport,
  summarizePlan,
  type ImportPlan,
  type ImportSummary,
} from '@/lib/import/plan-import';
import { parseFile, readSource, type ImportSource } from '@/lib/import/read-file';
import type { Question, DatasetResult, TableChoices } from '@/lib/import/read-table';
import { getRefusal, MAX_FILE_BYTE_COUNT, RefusalError, type Refusal } from '@/lib/import/refusal';
import { scaleJob, type Job } from '@/lib/job';
import type { PickedFile } from '@/services/files';

import type { StoreContext } from '../context';
import { refreshEntitlement } from '../premium/refresh-entitlement';
import { selectActiveSlotCount } from '../selectors';
import { createFailure, createSuccess, SUCCESS, type Result } from '../result';
import { commitPlan } from './commit-plan';
import { repairPlaceholders } from './repair-placeholders';
import { createCheckpoint, runJobInSlices, type ProgressOptions } from './time-slices';

export interface ImportPreview extends DatasetResult {
  plan: ImportPlan;
}

export interface TransferActions {
  /** Succeeds when the share sheet closes, whether or not the user shared the file. */
  exportData(format: ExportFormat): Promise<Result<void, 'exportFailed'>>;
  /** Parses `file` and refreshes the entitlement. */
  openImportFile(
    file: PickedFile,
    options?: ProgressOptions,
  ): Promise<Result<ImportSource, Refusal>>;
  /** Writes nothing. Gives a question if `choices` lacks an answer that the file needs. */
  previewImport(
    source: ImportSource,
    choices: TableChoices,
    options?: ProgressOptions,
  ): Promise<Result<ImportPreview | Question, Refusal>>;
  /**
   * Merges `dataset` into the stored data. If its new trackers exceed the free limit, those at
   * `activeIndexes` stay active as far as they fit. `null` takes the default choice.
   */
  commitImport(
    dataset: ImportDataset,
    activeIndexes: readonly number[] | null,
    options?: Pick<ProgressOptions, 'onProgress'>,
  ): Promise<Result<ImportSummary, 'writeFailed'>>;
}

export function createTransferActions(context: StoreContext): TransferActions {
  const { services, store, runAction, waitUntilIdle } = context;
  const { clock, files, generateId } = services;

  function* createPreview(
    source: ImportSource,
    choices: TableChoices,
  ): Job<ImportPreview | Question> {
    const result = yield* scaleJob(readSource(source, choices, clock.now()), 0, 0.7);
    if (result.kind !== 'dataset') return result;
    const planJob = planImport(result.dataset, store.getState(), clock.now(), generateId);
    return { ...result, plan: yield* scaleJob(planJob, 0.7, 1) };
  }

  return {
    async exportData(format) {
      await waitUntilIdle();
      try {
        const job = createExportFile(format, store.getState(), clock.now());
        await files.shareFile(await runJobInSlices(job, createCheckpoint(clock)));
        return SUCCESS;
      } catch {
        return createFailure('exportFailed');
      }
    },

    async openImportFile(file, options) {
      try {
        if (file.byteCount > MAX_FILE_BYTE_COUNT) throw new RefusalError('tooLarge');
        const entitlementRefresh = refreshEntitlement(context);
        const bytes = await file.readBytes();
        // An Android document provider can report a size of 0.
        if (bytes.length > MAX_FILE_BYTE_COUNT) throw new RefusalError('tooLarge');
        const source = await runJobInSlices(parseFile(bytes), createCheckpoint(clock, options));
        await entitlementRefresh;
        return createSuccess(source);
      } catch (error) {
        return createFailure(getRefusal(error));
      }
    },

    previewImport: (source, choices, options) =>
      runJobInSlices(createPreview(source, choices), createCheckpoint(clock, options)).then(
        createSuccess,
        (error) => createFailure(getRefusal(error)),
      ),

    commitImport: (dataset, activeIndexes, options) =>
      runAction(async (repository, state) => {
        const checkpoint = createCheckpoint(clock, options);
        // The data or the entitlement can have changed since the preview.
        const planJob = planImport(dataset, state, clock.now(), generateId);
        const fullPlan = await runJobInSlices(planJob, () => checkpoint(0));
        const plan = archiveOtherTrackers(
          fullPlan,
          getActiveIndexes(fullPlan, selectActiveSlotCount(state), activeIndexes),
        );
        await commitPlan(context, repository, plan, checkpoint);
        await repairPlaceholders(context, repository, dataset);
        return createSuccess(summarizePlan(plan));
      }),
  };
}
