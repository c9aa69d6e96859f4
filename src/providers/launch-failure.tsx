import type { ReactElement } from 'react';

import { getUserMessage } from '@/models/errors';
import { ErrorState, Screen } from '@/ui/components/base';

import { AppearanceProvider } from './appearance-provider';

type LaunchFailureProps = { error: Error; onRetry: () => void };

/** Replaces the whole app while the database or the protocol cannot be read. */
export function LaunchFailure({ error, onRetry }: LaunchFailureProps): ReactElement {
  return (
    <AppearanceProvider theme="system">
      <Screen>
        <ErrorState message={getUserMessage(error)} onRetry={onRetry} />
      </Screen>
    </AppearanceProvider>
  );
}
