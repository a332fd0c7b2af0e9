import { createExportFile } from '@/lib/export-file';
import { runJob } from '@/lib/job';
import { createCoalescedTask } from '@/lib/task-queue';
import type { TrackerData } from '@/lib/tracker-data';
import type { Services } from '@/services';
import type { Unsubscribe } from '@/services/subscription';

import type { StoreContext } from '../context';
import { selectCanSync } from '../selectors';
import { findRecoveryState } from './find-recovery-state';
import { getCopyFileName, listCopies } from './recovery-copies';

/** Writes the new copy before it deletes the earlier one, so one always exists. */
async function writeRecoveryFile(
  { clock, files }: Services,
  data: TrackerData,
  isChanged: boolean,
): Promise<void> {
  const directory = files.recoveryDirectory;
  const earlierCopies = await listCopies(directory, 'latest');
  if (!isChanged && (earlierCopies.length > 0 || data.trackers.size === 0)) return;
  if (data.trackers.size > 0) {
    // Later than every earlier copy, also after the clock was set back.
    const savedAt = Math.max(clock.now(), (earlierCopies[0]?.savedAt ?? 0) + 1);
    // Not in time slices, because Android suspends timers in the background.
    const { content } = runJob(createExportFile('json', data, savedAt));
    await directory.writeFile(getCopyFileName({ status: 'latest', savedAt }), content);
  }
  for (const copy of earlierCopies) await directory.deleteFile(getCopyFileName(copy));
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
    hasUnsavedChange = true;
    if (selectCanSync(previous) && state.unreadableKeys.length > 0) {
      // The read after a failed write found unreadable data.
      void findRecoveryState(services, state).then(store.setState);
    } else if (state.trackers.size === 0 && previous.trackers.size > 0) {
      // Without waiting for the background: after a crash, this would look like data loss.
      void requestWrite();
    }
  });
  const unsubscribeFromLifecycle = services.lifecycle.onBackground(() => void requestWrite());

  return () => {
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
  };
}
