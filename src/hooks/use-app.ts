import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { DayNumber } from '@/lib/days';
import type { History } from '@/lib/history/history';
import type { Tracker } from '@/lib/model';
import type { Services } from '@/services';
import type { AppActions, AppStore } from '@/store/create-app-store';
import { selectHistory } from '@/store/selectors';
import type { AppState } from '@/store/state';

import { useRequiredContext } from './use-required-context';

export const AppContext = createContext<(AppStore & { services: Services }) | null>(null);
AppContext.displayName = 'AppContext';

/** The store that `useAppState` reads. A tab provides a copy that pauses while it is hidden. */
export const StateContext = createContext<StoreApi<AppState> | null>(null);
StateContext.displayName = 'StateContext';

export function useServices(): Services {
  return useRequiredContext(AppContext).services;
}

export function useActions(): AppActions {
  return useRequiredContext(AppContext).actions;
}

/** For event handlers that need the current state without subscribing to it. */
export function useAppStore(): StoreApi<AppState> {
  return useRequiredContext(AppContext).store;
}

/** `selector` must return a primitive or a reference that the state already holds. */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useRequiredContext(StateContext), selector);
}

export function useToday(): DayNumber {
  return useAppState((state) => state.today);
}

export function useTracker(trackerId: string | undefined): Tracker | undefined {
  return useAppState((state) => state.trackers.get(trackerId ?? ''));
}

export function useHistory(trackerId: string | undefined): History {
  return useAppState((state) => selectHistory(state, trackerId ?? ''));
}
