import { useRef } from 'react';

/** Returns `task` wrapped to ignore calls while it runs, such as the second of a double tap. */
export function useSingleFlight<Args extends unknown[]>(
  task: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  const isRunning = useRef(false);
  return async (...args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    await task(...args).finally(() => {
      isRunning.current = false;
    });
  };
}
