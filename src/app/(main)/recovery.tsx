import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { QUERY_KEYS } from '@/hooks/query-keys';
import { useDatabase } from '@/hooks/store/use-database';
import { RecoveryScreen } from '@/providers/data/recovery-screen';

export default function RecoveryRoute(): ReactElement {
  const database = useDatabase();
  const queryClient = useQueryClient();

  function retryReads(): void {
    void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.store });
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
