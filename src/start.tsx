import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/hooks/use-services';
import { RouterRoot } from '@/router-root';
import type { Services } from '@/services/services';

/** Registers the root component. The app reaches the platform only through `services`. */
export function startApp(services: Services): void {
  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <RouterRoot />
      </ServicesContext>
    );
  }

  // AppearanceProvider hides the splash screen once there is a screen to show.
  void preventAutoHideAsync();
  registerRootComponent(App);
}
