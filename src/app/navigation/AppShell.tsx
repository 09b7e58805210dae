import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SyncAlerts} from '../../features/sync/components/SyncAlerts';
import {ImmediateMount} from '../../shared/components/layout/BackgroundMount';
import {useBottomSheetPreload} from '../../shared/components/overlays/Sheet';
import {useSessionState} from '../../shared/hooks/data';
import {useIsDesktop} from '../../shared/hooks/useIsDesktop';
import {TAB_ROUTE_NAMES, TABS_ROUTE_NAME} from './route.utils';
import {TopBar} from './TopBar';

export interface AppShellProps {
  state: NavigationState;
  children: ReactNode;
}

function getFocusedRouteName(state: NavigationState): string | undefined {
  const route = state.routes[state.index];
  return route?.name === TABS_ROUTE_NAME
    ? (getFocusedRouteNameFromRoute(route) ?? TAB_ROUTE_NAMES[0])
    : route?.name;
}

/** What surrounds every screen of the stack. */
export function AppShell({state, children}: AppShellProps): ReactNode {
  const isSignedIn = useSessionState().status === 'signedIn';
  const isDesktop = useIsDesktop();
  useBottomSheetPreload();
  return (
    <View style={styles.fill}>
      {isSignedIn && isDesktop && (
        <TopBar focusedRouteName={getFocusedRouteName(state)} />
      )}
      <View role="main" style={styles.fill}>
        <ImmediateMount>{children}</ImmediateMount>
      </View>
      {isSignedIn && (
        <SyncAlerts focusedRouteName={getFocusedRouteName(state)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
