import type { ReactElement } from 'react';

import { useRecovery } from '@/hooks/data/use-recovery';
import type { Database } from '@/storage/engine/database';
import { Screen } from '@/ui/components/base';
import { RecoveryOptions } from '@/ui/components/data/recovery-options';

type RecoveryScreenProps = {
  /** Returns the database that a restore writes to. */
  openDatabase: () => Promise<Database>;
  /** Repeats the read that failed. It is also called after a restore. */
  onRetry: () => void;
  onBack?: () => void;
};

/** Needs neither an open database nor a navigator, so it also works when the launch fails. */
export function RecoveryScreen({
  openDatabase,
  onRetry,
  onBack,
}: RecoveryScreenProps): ReactElement {
  const { exportReadableData, restoreFromFile, ...status } = useRecovery(openDatabase, onRetry);
  return (
    <Screen title="Recovery" onBack={onBack} hasTabBar={false}>
      <RecoveryOptions
        {...status}
        onRetry={onRetry}
        onExport={exportReadableData}
        onRestore={restoreFromFile}
      />
    </Screen>
  );
}
