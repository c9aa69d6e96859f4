import type { Task } from '@/models/task';

import { yieldToEventLoop } from './yield-to-event-loop';

const TIME_SLICE_MS = 40;

type TaskOptions = { onProgress?: (fraction: number) => void; signal?: AbortSignal };

/** Returns a function that reports progress and yields, at most once per `TIME_SLICE_MS`. */
export function createTimeSlicer(
  onProgress: TaskOptions['onProgress'],
): (fraction: number) => Promise<void> {
  let sliceStartTime = performance.now();
  return async (fraction) => {
    if (performance.now() - sliceStartTime < TIME_SLICE_MS) return;
    onProgress?.(fraction);
    await yieldToEventLoop();
    sliceStartTime = performance.now();
  };
}

/** Runs `task` in time slices, so that the UI stays responsive. Rejects once `signal` aborts. */
export async function runTask<Result>(
  task: Task<Result>,
  { onProgress, signal }: TaskOptions = {},
): Promise<Result> {
  const yieldIfDue = createTimeSlicer(onProgress);
  let step = task.next();
  while (!step.done) {
    await yieldIfDue(step.value);
    if (signal?.aborted) throw new Error('The task was aborted by its signal.');
    step = task.next();
  }
  return step.value;
}
