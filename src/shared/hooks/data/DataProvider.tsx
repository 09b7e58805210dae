import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import type {AppServices} from '../../../services/appServices.types';
import {AppServicesContext} from './useAppServices';

interface DataProviderProps {
  services: AppServices;
  children: ReactNode;
}

function createQueryClient(): QueryClient {
  // networkMode "always" makes an offline request fail instead of pausing.
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false},
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

export function DataProvider({
  services,
  children,
}: DataProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    function invalidateQueries(): void {
      void queryClient.invalidateQueries({
        predicate: query => !(query.meta?.isImmutable && query.state.data),
      });
    }
    const subscriptions = [
      services.subscribeToServerData(event => {
        if (event === 'erased') {
          void queryClient.resetQueries();
        } else {
          invalidateQueries();
        }
      }),
      services.device.connectivity.subscribeToChanges(isConnected => {
        if (isConnected) {
          invalidateQueries();
        }
      }),
      services.session.state.subscribe((state, previousState) => {
        if (
          previousState.status === 'signedIn' &&
          state.status !== 'signedIn'
        ) {
          queryClient.clear();
        }
      }),
      services.startServices(),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      queryClient.clear();
    };
  }, [services, queryClient]);

  return (
    <AppServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AppServicesContext>
  );
}
