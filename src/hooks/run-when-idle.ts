import type { QueryClient } from '@tanstack/react-query';

/** Leaves time for the result of the last query to render and start the queries that it needs. */
const POLL_INTERVAL_MS = 50;

/** Runs `task` once JavaScript is idle and no query is fetching. Returns a function to cancel it. */
export function runWhenIdle(queryClient: QueryClient, task: () => void): () => void {
  let isCancelled = false;

  function scheduleAttempt(): void {
    setTimeout(() => requestIdleCallback(attemptTask), POLL_INTERVAL_MS);
  }

  function attemptTask(): void {
    if (isCancelled) return;
    if (queryClient.isFetching() > 0) scheduleAttempt();
    else task();
  }

  scheduleAttempt();
  return () => {
    isCancelled = true;
  };
}
