import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { ErrorState, Screen } from '@/ui/components/base';

import { AppearanceProvider } from './appearance-provider';

const MESSAGE = 'This page couldn’t be shown. What you have saved is unchanged.';

/** Replaces one screen that threw. The navigators and the providers stay mounted. */
export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <ErrorState
        message={MESSAGE}
        onRetry={retry}
        secondaryAction={{ label: 'Go back', onPress: () => navigateBack() }}
      />
    </Screen>
  );
}

/** Replaces the root layout when a provider or a sheet throws. Only the services remain above it. */
export function RootErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppearanceProvider theme="system">
      <Screen>
        <ErrorState message={MESSAGE} onRetry={retry} />
      </Screen>
    </AppearanceProvider>
  );
}
