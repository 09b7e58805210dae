import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';
import {Platform} from 'react-native';
import {isTabRoute, TABS_ROUTE_NAME} from './route.utils';
import {ROUTES} from './routeTable';

export const NOT_FOUND_ROUTE_NAME = 'NotFound';

function listPaths(isTab: boolean): Record<string, string> {
  return Object.fromEntries(
    ROUTES.filter(([name]) => isTabRoute(name) === isTab).map(
      ([name, {path}]) => [name, path],
    ),
  );
}

export const LINKING_OPTIONS: LinkingOptions<
  Record<string, NavigatorScreenParams<ParamListBase>>
> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: 'app',
    screens: {
      [TABS_ROUTE_NAME]: {path: '', screens: listPaths(true)},
      ...listPaths(false),
      [NOT_FOUND_ROUTE_NAME]: '*',
    },
  },
};
