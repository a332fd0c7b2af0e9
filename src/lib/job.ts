/**
 * A long computation that yields its progress, from 0 to 1, wherever it can be suspended. The
 * caller decides whether to run it at once or in time slices.
 */
export type Job<Value> = Generator<number, Value, void>;

/** The number of rows or entries that a job processes between two yields. */
export const BATCH_SIZE = 1000;

export function runJob<Value>(job: Job<Value>): Value {
  let step = job.next();
  while (!step.done) step = job.next();
  return step.value;
}

/** Runs `job` as the part of a larger job that spans the progress from `start` to `end`. */
export function* scaleJob<Value>(job: Job<Value>, start: number, end: number): Job<Value> {
  let step = job.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = job.next();
  }
  return step.value;
}

/** Calls `visit` for each of `items`, and yields before each batch. */
export function* visitItems<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Job<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    yield offset / items.length;
    items.slice(offset, offset + BATCH_SIZE).forEach((item, index) => visit(item, offset + index));
  }
}

/** Runs one job per item, each with an equal share of the progress, and returns their values. */
export function* mapJobs<Item, Value>(
  items: readonly Item[],
  createJob: (item: Item, index: number) => Job<Value>,
): Job<Value[]> {
  const values: Value[] = [];
  for (const [index, item] of items.entries()) {
    const job = createJob(item, index);
    values.push(yield* scaleJob(job, index / items.length, (index + 1) / items.length));
  }
  return values;
}
