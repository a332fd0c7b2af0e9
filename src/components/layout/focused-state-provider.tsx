import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { createStore } from 'zustand';

import { StateContext, useAppStore } from '@/hooks/use-app';

/** Passes state changes on only while the screen is focused, so a hidden tab computes nothing. */
export function FocusedStateProvider({ children }: { children: ReactNode }): ReactNode {
  const store = useAppStore();
  const [focusedStore] = useState(() => createStore(() => store.getState()));

  useFocusEffect(
    useCallback(() => {
      focusedStore.setState(store.getState(), true);
      return store.subscribe((state) => focusedStore.setState(state, true));
    }, [store, focusedStore]),
  );

  return <StateContext value={focusedStore}>{children}</StateContext>;
}
