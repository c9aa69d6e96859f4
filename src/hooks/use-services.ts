import { createContext, useContext } from 'react';

import type { Services } from '@/services/services';

export const ServicesContext = createContext<Services | null>(null);

/** Returns the services that the entry point passed to `startApp`. */
export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices must be called inside a ServicesContext provider.');
  }
  return services;
}
