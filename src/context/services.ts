import type { AppServices } from '@/services/appServices';

import { createContext, useContext } from 'react';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('ServicesContext is null, expected a provider above');
  }
  return services;
}
