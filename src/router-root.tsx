import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

/** Separate from `start.tsx`, so that Fast Refresh of a route does not register the app again. */
export function RouterRoot(): ReactElement {
  return <ExpoRoot context={require.context('./app')} />;
}
