import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement, ReactNode, Ref} from 'react';
import {Platform} from 'react-native';
import {hasPermission} from '@frondlet/core/permissions';
import {NotFoundScreen} from '../../shared/components';
import {useSessionState} from '../../shared/hooks/data';
import {colors} from '../../theme';
import {LoadingView} from '../LoadingView';
import {AppShell, type AppShellProps} from './AppShell';
import {LINKING_OPTIONS, NOT_FOUND_ROUTE_NAME} from './linking';
import {isTabRoute, TABS_ROUTE_NAME} from './route.utils';
import {RouteScreen, useOfficePreload} from './RouteScreen';
import {ROUTES} from './routeTable';
import {StackEntry, type StackEntryProps} from './StackEntry';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
  },
};

// Screen sets the title.
const DOCUMENT_TITLE_OPTIONS = {enabled: false};

const SCREEN_OPTIONS = {
  headerShown: false,
  // Leaves the hiding of covered screens to ScreenVisibility.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

export interface RootNavigatorProps {
  navigationRef?: Ref<NavigationContainerRef<ParamListBase>>;
}

function renderStackEntry({route, children}: StackEntryProps): ReactElement {
  return <StackEntry route={route}>{children}</StackEntry>;
}

function renderShell({state, children}: AppShellProps): ReactElement {
  return <AppShell state={state}>{children}</AppShell>;
}

export function RootNavigator({navigationRef}: RootNavigatorProps): ReactNode {
  const sessionState = useSessionState();
  useOfficePreload();
  if (sessionState.status === 'loading') {
    return <LoadingView />;
  }
  const role =
    sessionState.status === 'signedIn'
      ? sessionState.session.user.role
      : undefined;
  const stackRoutes = ROUTES.filter(
    ([name, {sessionStatus = 'signedIn', permission}]) =>
      !isTabRoute(name) &&
      [sessionState.status, 'any'].includes(sessionStatus) &&
      (!permission || (role && hasPermission(role, permission))),
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={LINKING_OPTIONS}
      theme={NAVIGATION_THEME}
      documentTitle={DOCUMENT_TITLE_OPTIONS}>
      <Stack.Navigator
        layout={renderShell}
        screenLayout={renderStackEntry}
        screenOptions={SCREEN_OPTIONS}
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled">
        {role && (
          <Stack.Screen name={TABS_ROUTE_NAME} component={TabNavigator} />
        )}
        {stackRoutes.map(([name]) => (
          <Stack.Screen key={name} name={name} component={RouteScreen} />
        ))}
        {role && (
          <Stack.Screen
            name={NOT_FOUND_ROUTE_NAME}
            component={NotFoundScreen}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
