import type {RouteName, RouteTarget} from './route.types';

export const TABS_ROUTE_NAME = 'Tabs';
export const TAB_ROUTE_NAMES = [
  'PlantList',
  'RentalList',
  'CareList',
  'More',
] as const;
export type TabRouteName = (typeof TAB_ROUTE_NAMES)[number];

export function isTabRoute(name: RouteName): name is TabRouteName {
  return TAB_ROUTE_NAMES.some(tabName => tabName === name);
}

/** Returns the stack route that shows `target`; tab screens are nested in one stack route. */
export function resolveStackRoute({name, params}: RouteTarget): {
  name: string;
  params?: object;
} {
  return isTabRoute(name)
    ? {name: TABS_ROUTE_NAME, params: {screen: name, params}}
    : {name, params};
}
