import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { LoadingState, Screen } from '@/ui/components/base';

import { QueryBoundary } from './query-boundary';

type FormQueryBoundaryProps<Data> = {
  query: UseQueryResult<Data>;
  onBack: () => void;
  children: (data: Data) => ReactElement;
};

/**
 * A QueryBoundary around a FormScreen. A form reads its initial values once, so stale cached data
 * counts as loading. A later reread, failed or not, keeps the form mounted.
 */
export function FormQueryBoundary<Data>({
  query,
  onBack,
  children,
}: FormQueryBoundaryProps<Data>): ReactElement {
  const [hasLoaded, setHasLoaded] = useState(false);
  if (!hasLoaded && query.isSuccess && (query.isFetchedAfterMount || !query.isStale))
    setHasLoaded(true);
  if (hasLoaded && query.data !== undefined) return children(query.data);
  return (
    <Screen onBack={onBack}>
      <QueryBoundary query={query}>{() => <LoadingState />}</QueryBoundary>
    </Screen>
  );
}
