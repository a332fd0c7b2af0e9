import { useRef } from 'react';

/** Returns `task` wrapped to ignore calls while it runs, such as the second of a double tap. */
export function useSingleFlight(task: () => Promise<void>): () => Promise<void> {
  const isRunning = useRef(false);
  return async () => {
    if (isRunning.current) return;
    isRunning.current = true;
    await task().finally(() => {
      isRunning.current = false;
    });
  };
}
