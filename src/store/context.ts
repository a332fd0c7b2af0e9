import { createStore, type StoreApi } from 'zustand/vanilla';

import { createHistory } from '@/lib/history/history';
import type { Settings } from '@/lib/model';
import { hasPremium } from '@/lib/premium/entitlement';
import { createTaskQueue } from '@/lib/task-queue';
import type { Services } from '@/services';

import { openRepository, type Repository, type StoredData } from './persistence/repository';
import { findRecoveryState } from './recovery/find-recovery-state';
import { createFailure, type Result } from './result';
import { createInitialState, type AppState, type LoadedState } from './state';

/** What actions and subscribers share. */
export interface StoreContext {
  services: Services;
  store: StoreApi<AppState>;
  /** Reads storage into the state, after every queued action. */
  loadData(): Promise<void>;
  /**
   * Runs `action` after every queued action. An action validates, persists and then sets state.
   * If it rejects, the result is `writeFailed` and the state is read back from storage, because a
   * multi-key write can have been applied in part.
   */
  runAction<Value, Failure>(
    action: (repository: Repository, state: AppState) => Promise<Result<Value, Failure>>,
  ): Promise<Result<Value, Failure | 'writeFailed'>>;
  /** Resolves once every queued action has finished. */
  waitUntilIdle(): Promise<void>;
}

/** Returns the settings without the ignored keys that are readable, so a new failure is reported. */
async function pruneIgnoredKeys(
  repository: Repository,
  { settings, unreadableKeys }: StoredData,
): Promise<Settings> {
  const ignoredKeys = settings.ignoredKeys.filter((key) => unreadableKeys.includes(key));
  if (ignoredKeys.length === settings.ignoredKeys.length) return settings;
  const prunedSettings = { ...settings, ignoredKeys };
  // A failed write is repeated at the next load.
  await repository.saveSettings(prunedSettings).catch(() => undefined);
  return prunedSettings;
}

export function createStoreContext(services: Services): StoreContext {
  const store = createStore<AppState>(() => createInitialState(services.clock.now()));
  const enqueueTask = createTaskQueue();
  let repository: Repository | null = null;

  function convertToState(data: StoredData): LoadedState {
    return {
      status: 'ready',
      trackers: new Map(data.trackers.map(({ tracker }) => [tracker.id, tracker])),
      histories: new Map(
        data.trackers.map(({ tracker, entries }) => [tracker.id, createHistory(entries)]),
      ),
      settings: data.settings,
      entitlement: data.entitlement,
      isPremium: hasPremium(data.entitlement, services.clock.now()),
      unreadableKeys: data.unreadableKeys.filter((key) => !data.settings.ignoredKeys.includes(key)),
      placeholderTrackerIds: data.placeholderTrackerIds,
    };
  }

  async function readState(): Promise<LoadedState> {
    const opened = await openRepository(services.storage);
    repository = opened.repository;
    return convertToState({
      ...opened.data,
      settings: await pruneIgnoredKeys(repository, opened.data),
    });
  }

  return {
    services,
    store,

    loadData: () =>
      enqueueTask(async () => {
        try {
          const state = await readState();
          store.setState({ ...state, ...(await findRecoveryState(services, state)) });
        } catch {
          repository = null;
          store.setState({ status: 'failed' });
        }
      }),

    runAction: (action) =>
      enqueueTask(async () => {
        if (!repository) return createFailure('writeFailed');
        try {
          return await action(repository, store.getState());
        } catch {
          // If the read fails too, the last confirmed state stays.
          await readState().then(store.setState, () => undefined);
          return createFailure('writeFailed');
        }
      }),

    waitUntilIdle: () => enqueueTask(async () => undefined),
  };
}
