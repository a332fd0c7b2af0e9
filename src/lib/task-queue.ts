type EnqueueTask = <Value>(task: () => Promise<Value>) => Promise<Value>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createTaskQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

/**
 * Returns a function that requests a run of `task`. Runs never overlap, and all requests made
 * before a run starts share that run.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  const enqueueTask = createTaskQueue();
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= enqueueTask(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
