import { createAppStore } from '@/store/create-app-store';

import { prepareServices } from './test-services';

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
