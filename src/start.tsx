import { registerRootComponent } from 'expo';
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

  registerRootComponent(App);
}
