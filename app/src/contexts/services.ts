import type { ApiClient } from '@handfast/core/api/client';
import { createContext } from 'react';
import type { Device } from '@/device/device';
import { useRequired } from './required';

export interface Services extends Device {
  /** Carries no bearer. The signed-in client is `useSession().api`. */
  api: ApiClient;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequired(ServicesContext);
}
