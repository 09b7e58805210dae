import {useRoute} from '@react-navigation/native';
import {useContext, useEffect, useMemo, type ReactNode} from 'react';
import {Platform} from 'react-native';
import {
  OFFICE_SCREENS,
  preloadTableScreens,
} from '../../features/reports/reports.routes';
import {BackgroundMount} from '../../shared/components/layout/BackgroundMount';
import {useIsDesktop} from '../../shared/hooks/useIsDesktop';
import type {RouteName} from './route.types';
import {ROUTES} from './routeTable';
import {IsUnmountedContext} from './StackEntry';

function useIsOffice(): boolean {
  return useIsDesktop() && Platform.OS === 'web';
}

/** Downloads the office screens while the local store opens. */
export function useOfficePreload(): void {
  const isOffice = useIsOffice();
  useEffect(() => {
    if (isOffice) {
      preloadTableScreens();
    }
  }, [isOffice]);
}

/** Renders the current route's component, or its office screen at desktop width in a browser. */
export function RouteScreen(): ReactNode {
  const routeName = useRoute().name as RouteName;
  const isUnmounted = useContext(IsUnmountedContext);
  const isOffice = useIsOffice();
  const Component =
    (isOffice && OFFICE_SCREENS[routeName]) ||
    ROUTES.find(([name]) => name === routeName)?.[1].component;
  const content = useMemo(() => Component && <Component />, [Component]);
  return !isUnmounted && <BackgroundMount>{content}</BackgroundMount>;
}
