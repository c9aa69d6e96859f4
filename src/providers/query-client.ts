import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default scheduler is a timer, which puts a frame between a commit and its result.
notifyManager.setScheduler(queueMicrotask);

/** The data is local: queries run offline, are not retried, and go stale only by invalidation. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
