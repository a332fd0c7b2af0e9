import { shallow } from 'zustand/shallow';

import { createCoalescedTask } from '@/lib/task-queue';
import { combineSubscriptions, type Unsubscribe } from '@/services/subscription';

import type { StoreContext } from '../context';
import { selectCanSync } from '../selectors';
import type { AppState } from '../state';
import { selectWidgetData } from './select-widget-data';

/** Lets the launch or a log render first, and merges a burst of changes into one sync. */
const SYNC_DELAY_MS = 200;

function selectSyncInputs(state: AppState): unknown[] {
  const { sortMode, themeId, widgetSlots } = state.settings;
  const { trackers, histories, today } = state;
  return [selectCanSync(state), trackers, histories, today, sortMode, themeId, widgetSlots];
}

/** Keeps the widgets equal to the state. A failed write is retried by the next sync. */
export function watchWidgets({ services, store }: StoreContext): Unsubscribe {
  const { lifecycle, widgets } = services;
  let writtenJson: string | null = null;
  let syncTimer: ReturnType<typeof setTimeout> | undefined;
  let isInBackground = false;

  const syncWidgets = createCoalescedTask(async () => {
    const state = store.getState();
    if (!selectCanSync(state)) return;
    const data = selectWidgetData(state);
    const json = JSON.stringify(data);
    if (json === writtenJson) return;
    writtenJson = await widgets.update(data).then(
      () => json,
      () => null,
    );
  });

  function requestSync(): void {
    clearTimeout(syncTimer);
    // Timers stop in the background, which is where the user sees the widgets.
    if (isInBackground) void syncWidgets();
    else syncTimer = setTimeout(syncWidgets, SYNC_DELAY_MS);
  }

  function handleLifecycleChange(hasEnteredBackground: boolean): void {
    isInBackground = hasEnteredBackground;
    requestSync();
  }

  return combineSubscriptions([
    store.subscribe((state, previousState) => {
      if (!shallow(selectSyncInputs(state), selectSyncInputs(previousState))) requestSync();
    }),
    lifecycle.onForeground(() => handleLifecycleChange(false)),
    lifecycle.onBackground(() => handleLifecycleChange(true)),
    () => clearTimeout(syncTimer),
  ]);
}
