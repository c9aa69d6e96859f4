/** A long computation. It yields its finished fraction wherever the caller may suspend it. */
export type Task<Result> = Generator<number, Result, void>;

const BATCH_SIZE = 250;

/** Calls `processBatch` with consecutive slices of `items`, and returns one result per slice. */
export function* mapBatches<Item, Result>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => Result,
): Task<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    yield index / items.length;
    results.push(processBatch(items.slice(index, index + BATCH_SIZE)));
  }
  return results;
}

export function* mapItems<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Task<Result[]> {
  const batches = yield* mapBatches(items, (batch) => batch.map(mapItem));
  return batches.flatMap((batch) => batch);
}

/** Maps the progress of `task` onto the interval from `start` to `end`. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  start: number,
  end: number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}
