import type { Job } from '@/lib/job';
import type { Clock } from '@/services';

const TIME_SLICE_MS = 40;

export interface ProgressOptions {
  /** Receives a fraction from 0 to 1, at most once per time slice. */
  onProgress?(progress: number): void;
  /** Once it is aborted, the work rejects at the end of its time slice. */
  signal?: AbortSignal;
}

/** Await it between steps of long work. It yields to the event loop once per time slice. */
export type Checkpoint = (progress: number) => Promise<void>;

export function createCheckpoint(clock: Clock, options: ProgressOptions = {}): Checkpoint {
  let sliceStart = clock.now();
  return async (progress) => {
    if (Math.abs(clock.now() - sliceStart) < TIME_SLICE_MS) return;
    options.onProgress?.(progress);
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (options.signal?.aborted) throw new Error('The work was aborted through options.signal');
    sliceStart = clock.now();
  };
}

export async function runJobInSlices<Value>(
  job: Job<Value>,
  checkpoint: Checkpoint,
): Promise<Value> {
  let step = job.next();
  while (!step.done) {
    await checkpoint(step.value);
    step = job.next();
  }
  return step.value;
}
