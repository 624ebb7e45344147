import { createContext, use } from 'react';
import type { RuntimeServices } from '../bootstrap/createRuntime';

export const ServicesContext = createContext<RuntimeServices | null>(null);

export function useServices(): RuntimeServices {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices must be called inside a RuntimeProvider');
  }
  return services;
}
