import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useAppStore } from './use-app';
import { useAppNavigation } from './use-app-navigation';
import { useConfirm } from './use-confirm';

/**
 * Requests confirmation to close while `hasChanges` is true. Returns a function that disables
 * the guard, to call before navigating away after a save or a deletion.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const store = useAppStore();
  const isDisabled = useRef(false);

  useEffect(() => {
    if (!hasChanges) return;
    store.setState(({ draftCount }) => ({ draftCount: draftCount + 1 }));
    return () => store.setState(({ draftCount }) => ({ draftCount: draftCount - 1 }));
  }, [hasChanges, store]);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldClose =
      isDisabled.current ||
      (await requestConfirmation({
        title: 'Discard changes?',
        message: "What you changed here hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldClose) navigation.dispatch(data.action);
  });

  return () => {
    isDisabled.current = true;
  };
}
