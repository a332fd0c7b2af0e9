import { createExportFile } from '@/lib/export-file';
import { runJob } from '@/lib/job';
import { createCoalescedTask } from '@/lib/task-queue';
import type { TrackerData } from '@/lib/tracker-data';
import type { Services } from '@/services';
import { combineSubscriptions, type Unsubscribe } from '@/services/subscription';

import type { StoreContext } from '../context';
import { selectCanSync } from '../selectors';
import { getCopyFileName, listCopies } from './recovery-copies';

/** Exists from a change until the next copy, so that a crash in between leaves no copy stale. */
const CHANGE_MARKER_FILE_NAME = 'changed';

/** Writes the new copy before it deletes the earlier one, so one always exists. */
async function writeRecoveryFile(
  { clock, files }: Services,
  data: TrackerData,
  isChanged: boolean,
): Promise<void> {
  const directory = files.recoveryDirectory;
  const earlierCopies = await listCopies(directory, 'latest');
  const hasMarker = (await directory.listFiles()).includes(CHANGE_MARKER_FILE_NAME);
  if (!isChanged && !hasMarker && (earlierCopies.length > 0 || data.trackers.size === 0)) return;
  if (data.trackers.size > 0) {
    // Later than every earlier copy, also after the clock was set back.
    const savedAt = Math.max(clock.now(), (earlierCopies[0]?.savedAt ?? 0) + 1);
    // Not in time slices, because Android suspends timers in the background.
    const { content } = runJob(createExportFile('json', data, savedAt));
    await directory.writeFile(getCopyFileName({ status: 'latest', savedAt }), content);
  }
  for (const copy of earlierCopies) await directory.deleteFile(getCopyFileName(copy));
  if (hasMarker) await directory.deleteFile(CHANGE_MARKER_FILE_NAME);
}

/** Replaces the recovery copy when the app goes to the background after a change. */
export function watchRecoveryCopy({ services, store, waitUntilIdle }: StoreContext): Unsubscribe {
  let hasUnsavedChange = false;

  const requestWrite = createCoalescedTask(async () => {
    await waitUntilIdle();
    const state = store.getState();
    if (!selectCanSync(state)) return;
    const isChanged = hasUnsavedChange;
    hasUnsavedChange = false;
    await writeRecoveryFile(services, state, isChanged).catch(() => {
      hasUnsavedChange ||= isChanged;
    });
  });

  const unsubscribeFromStore = store.subscribe((state, previous) => {
    if (previous.status !== 'ready' || state.status !== 'ready') return;
    if (state.trackers === previous.trackers && state.histories === previous.histories) return;
    if (!hasUnsavedChange)
      services.files.recoveryDirectory
        .writeFile(CHANGE_MARKER_FILE_NAME, '')
        .catch(() => undefined);
    hasUnsavedChange = true;
    // Without waiting for the background: after a crash, this would look like data loss.
    if (state.trackers.size === 0 && previous.trackers.size > 0) void requestWrite();
  });
  const unsubscribeFromLifecycle = services.lifecycle.onBackground(() => void requestWrite());

  return combineSubscriptions([unsubscribeFromStore, unsubscribeFromLifecycle]);
}
