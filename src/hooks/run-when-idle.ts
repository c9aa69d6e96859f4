import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Leaves time for the result of the last query to render and start the queries that it needs. */
const POLL_INTERVAL_MS = 50;

/**
 * Runs `task` once JavaScript is idle and no query under `queryKey` (by default, none at all) is
 * fetching. Returns a function to cancel it.
 */
export function runWhenIdle(
  queryClient: QueryClient,
  task: () => void,
  queryKey?: QueryKey,
): () => void {
  let isCancelled = false;

  function scheduleAttempt(): void {
    setTimeout(() => requestIdleCallback(attemptTask), POLL_INTERVAL_MS);
  }

  function attemptTask(): void {
    if (isCancelled) return;
    if (queryClient.isFetching({ queryKey }) > 0) scheduleAttempt();
    else task();
  }

  scheduleAttempt();
  return () => {
    isCancelled = true;
  };
}
