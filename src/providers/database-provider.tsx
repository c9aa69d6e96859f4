import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useNavigationContainerRef } from 'expo-router';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { QUERY_KEYS } from '@/hooks/query-keys';
import { refetchUrgentQueries, refreshStoreQueries } from '@/hooks/store/refresh-store-queries';
import { DatabaseContext } from '@/hooks/store/use-database';
import { ProtocolContext } from '@/hooks/use-protocol';
import { useServices } from '@/hooks/use-services';
import { Database } from '@/storage/engine/database';
import { readProtocol } from '@/storage/protocol/protocol-repository';

import { LaunchFailure } from './data/launch-failure';

/** Opens the database and loads the protocol. The splash screen covers the wait. */
export function DatabaseProvider({ children }: PropsWithChildren): ReactElement | null {
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();
  const navigation = useNavigationContainerRef();
  const { data: database, error: openError } = useQuery({
    queryKey: QUERY_KEYS.database,
    queryFn: () => Database.open(keyValueStore),
  });
  const { data: protocol, error: protocolError } = useQuery({
    queryKey: QUERY_KEYS.protocol,
    queryFn: database ? () => database.read(readProtocol) : skipToken,
  });

  useEffect(
    () => database?.subscribe(() => refreshStoreQueries(queryClient)),
    [database, queryClient],
  );

  // A screen can gain focus before its reread at idle.
  useEffect(
    () => navigation.addListener('state', () => refetchUrgentQueries(queryClient)),
    [navigation, queryClient],
  );

  function reopenDatabase(): void {
    queryClient.removeQueries({ queryKey: QUERY_KEYS.store });
    void queryClient.resetQueries({ queryKey: QUERY_KEYS.database });
  }

  const error = openError ?? protocolError;
  if (error) return <LaunchFailure error={error} onRetry={reopenDatabase} />;
  if (!database || !protocol) return null;
  return (
    <DatabaseContext value={database}>
      <ProtocolContext value={protocol}>{children}</ProtocolContext>
    </DatabaseContext>
  );
}
