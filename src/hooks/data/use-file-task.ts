import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { ProgressListener } from '@/storage/engine/write-entries';

/** Rounding the progress to this many steps bounds the number of renders. */
const PROGRESS_STEP_COUNT = 20;

/** The caller displays `error`. `progress` is a fraction while data moves, otherwise `null`. */
export type FileTask<Result, Input = void> = UseMutationResult<Result, Error, Input> & {
  progress: number | null;
};

/** Returns one listener for each half of a two-phase task. */
export function splitProgress(onProgress: ProgressListener): [ProgressListener, ProgressListener] {
  return [(fraction) => onProgress(fraction / 2), (fraction) => onProgress((1 + fraction) / 2)];
}

/** A mutation that reports its progress. */
export function useFileTask<Result, Input = void>(
  runFileTask: (onProgress: ProgressListener, input: Input) => Promise<Result>,
): FileTask<Result, Input> {
  const [progress, setProgress] = useState(0);

  function updateProgress(fraction: number): void {
    setProgress(Math.round(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);
  }

  const mutation = useMutation({
    mutationFn: (input: Input) => runFileTask(updateProgress, input),
    onSettled: () => setProgress(0),
  });
  return { ...mutation, progress: mutation.isPending ? progress : null };
}
