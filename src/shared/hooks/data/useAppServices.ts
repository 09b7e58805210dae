import {createContext, useContext} from 'react';
import type {ApiClient} from '../../../services/api/api.types';
import type {AppServices} from '../../../services/appServices.types';

export const AppServicesContext = createContext<AppServices | undefined>(
  undefined,
);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) {
    throw new Error('useAppServices was called outside DataProvider');
  }
  return services;
}

export function useApi(): ApiClient {
  return useAppServices().api;
}
