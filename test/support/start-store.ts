import { getTrackerDraft } from '@/lib/drafts';
import { createAppStore } from '@/store/create-app-store';

import { prepareServices } from './test-services';
import { parseTime } from './time';

/** Lets pending promises, and timers due within `durationMs`, run. */
export async function flushTasks(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

async function openStore(services) {
  const { store, actions, start } = createAppStore(services);
  const stop = start();
  await flushTasks();
  return {
    services,
    actions,
    getState: store.getState,
    stop,
    /** Returns a new store on the same services, as after the app was closed and opened. */
    restart() {
      stop();
      return openStore(services);
    },
  };
}

/** Starts the store and its subscribers, without screens. Takes the options of `prepareServices`. */
export async function startStore(options) {
  return openStore(await prepareServices(options));
}

/** Returns the app to the foreground, at the ISO 8601 `time` if given, and runs its subscribers. */
export async function enterForeground({ lifecycle }, time) {
  if (time) jest.setSystemTime(parseTime(time));
  lifecycle.enterForeground();
  await flushTasks();
}

export async function enterBackground({ lifecycle }) {
  lifecycle.enterBackground();
  await flushTasks();
}

export function editTracker({ actions, getState }, trackerId, changes) {
  const draft = getTrackerDraft(getState().trackers.get(trackerId));
  return actions.updateTracker(trackerId, { ...draft, ...changes });
}
