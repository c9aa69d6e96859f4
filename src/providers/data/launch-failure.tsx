import type { ReactElement } from 'react';

import { useAppFonts } from '@/hooks/use-app-fonts';
import { useServices } from '@/hooks/use-services';
import { Database } from '@/storage/engine/database';
import { NewerStoreError } from '@/storage/engine/errors';
import { EmptyState, Screen } from '@/ui/components/base';

import { AppearanceProvider } from '../appearance-provider';
import { RecoveryScreen } from './recovery-screen';

type LaunchFailureProps = { error: Error; onRetry: () => void };

/** Replaces the whole app while the database or the protocol cannot be read. */
export function LaunchFailure({ error, onRetry }: LaunchFailureProps): ReactElement | null {
  const { keyValueStore } = useServices();
  const canRender = useAppFonts();
  if (!canRender) return null;
  return (
    <AppearanceProvider theme="system">
      {error instanceof NewerStoreError ? (
        <Screen>
          <EmptyState illustration="data" title="Update Ebbline" message={error.message} />
        </Screen>
      ) : (
        <RecoveryScreen
          openDatabase={() => Database.openForReplacement(keyValueStore)}
          onRetry={onRetry}
        />
      )}
    </AppearanceProvider>
  );
}
