/**
 * Wraps `task` so that its runs never overlap. All calls made before a run starts share that run,
 * so a call always gets the result of a run that started after it.
 */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let previousRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Result> | null = null;

  return () => {
    if (queuedRun) return queuedRun;
    queuedRun = previousRun.then(() => {
      queuedRun = null;
      return task();
    });
    // The callers receive the rejection; the next run only waits for it.
    previousRun = queuedRun.catch(() => undefined);
    return queuedRun;
  };
}
