import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { refreshStoreQueries } from '@/hooks/store/refresh-store-queries';
import { useDatabase } from '@/hooks/store/use-database';
import { RecoveryScreen } from '@/providers/data/recovery-screen';

export default function RecoveryRoute(): ReactElement {
  const database = useDatabase();
  const queryClient = useQueryClient();

  function retryReads(): void {
    refreshStoreQueries(queryClient);
    navigateBack();
  }

  // A second Database on the same store would have its new parts collected by the open one.
  return (
    <RecoveryScreen
      openDatabase={async () => database}
      onRetry={retryReads}
      onBack={() => navigateBack()}
    />
  );
}
