import { router, useIsFocused } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';

import { getUserMessage } from '@/models/errors';
import { StorageReadError } from '@/storage/engine/errors';
import { ErrorState, LoadingState } from '@/ui/components/base';

type QueryBoundaryProps<Data> = {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** Draws a query's loading and error states, and leads from a damaged store to recovery. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  // A hidden screen renders new data interruptibly, so that it never delays a tap on the focused one.
  const isFocused = useIsFocused();
  const deferredData = useDeferredValue(query.data);
  const data = isFocused ? query.data : deferredData;

  if (query.error) {
    const recoveryAction = { label: 'Recovery options', onPress: () => router.push('/recovery') };
    return (
      <ErrorState
        message={getUserMessage(query.error)}
        onRetry={() => query.refetch()}
        secondaryAction={query.error instanceof StorageReadError ? recoveryAction : undefined}
      />
    );
  }
  return data === undefined ? <LoadingState /> : children(data);
}
