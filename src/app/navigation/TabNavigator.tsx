import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement, ReactNode} from 'react';
import {Platform} from 'react-native';
import {SyncBadge} from '../../features/sync/components/SyncBadge';
import {TabHeaderContext} from '../../shared/components';
import {BottomBar} from './BottomBar';
import {TAB_ROUTE_NAMES} from './route.utils';
import {RouteScreen} from './RouteScreen';
import {ScreenVisibility} from './ScreenVisibility';

const Tab = createBottomTabNavigator();
const TAB_HEADER = {accessory: <SyncBadge />};

function renderBottomBar(props: BottomTabBarProps): ReactNode {
  return <BottomBar {...props} />;
}

function renderTabScreen({children}: {children: ReactNode}): ReactElement {
  return <ScreenVisibility>{children}</ScreenVisibility>;
}

export function TabNavigator(): ReactNode {
  return (
    <TabHeaderContext value={TAB_HEADER}>
      <Tab.Navigator
        tabBar={renderBottomBar}
        screenLayout={renderTabScreen}
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
        screenOptions={{headerShown: false}}>
        {TAB_ROUTE_NAMES.map(name => (
          <Tab.Screen key={name} name={name} component={RouteScreen} />
        ))}
      </Tab.Navigator>
    </TabHeaderContext>
  );
}
