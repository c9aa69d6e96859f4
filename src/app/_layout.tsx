import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useSettings } from '@/hooks/use-settings';
import { isFirstLaunchComplete } from '@/models/settings/settings';
import { RootErrorBoundary, ScreenErrorBoundary } from '@/providers/error-boundaries';
import { RootProviders } from '@/providers/root-providers';
import { useStackOptions } from '@/ui/use-stack-options';

export const ErrorBoundary = RootErrorBoundary;
export const unstable_settings = { screenErrorBoundary: ScreenErrorBoundary };

/** Every route of the app is inside `(main)`, so no link bypasses the disclaimer. */
function RootNavigator(): ReactElement {
  const isComplete = isFirstLaunchComplete(useSettings());
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={!isComplete}>
        <Stack.Screen name="(onboarding)/welcome" />
      </Stack.Protected>
      <Stack.Protected guard={isComplete}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <RootProviders>
      <RootNavigator />
    </RootProviders>
  );
}
