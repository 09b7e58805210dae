import {createContext} from 'react';
import type {ApiClient} from '../../../services/api/api.types';
import type {AppServices} from '../../../services/appServices.types';
import {useRequiredContext} from '../useRequiredContext';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}

export function useApi(): ApiClient {
  return useAppServices().api;
}
