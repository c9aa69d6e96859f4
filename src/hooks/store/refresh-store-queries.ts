import type { Query, QueryClient } from '@tanstack/react-query';

import { QUERY_KEYS } from '../query-keys';
import { runWhenIdle } from '../run-when-idle';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isUrgent: () => boolean };
  }
}

function hasUrgentObserver(query: Query): boolean {
  return query.observers.some(({ options }) => options.meta?.isUrgent() ?? true);
}

function refetchStaleQueries(queryClient: QueryClient, predicate?: typeof hasUrgentObserver): void {
  void queryClient.refetchQueries(
    { queryKey: QUERY_KEYS.store, type: 'active', stale: true, predicate },
    { cancelRefetch: false },
  );
}

export function refetchUrgentQueries(queryClient: QueryClient): void {
  refetchStaleQueries(queryClient, hasUrgentObserver);
}

/** Rereads the focused screen's queries at once, and the others when idle. */
export function refreshStoreQueries(queryClient: QueryClient): void {
  // A fetch in progress may have read the store before the change.
  void queryClient.cancelQueries({ queryKey: QUERY_KEYS.store });
  void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.store, refetchType: 'none' });
  // A screen that mounts later would render a stale result against the current protocol.
  queryClient.removeQueries({
    queryKey: QUERY_KEYS.store,
    predicate: (query) => query.getObserversCount() === 0,
  });
  refetchUrgentQueries(queryClient);
  runWhenIdle(queryClient, () => refetchStaleQueries(queryClient));
}
