import type {RouteName, RouteTarget} from './route.types';

export const TABS_ROUTE_NAME = 'Tabs';
export const TAB_ROUTE_NAMES = [
  'PlantList',
  'RentalList',
  'CareList',
  'More',
] as const;
export type TabRouteName = (typeof TAB_ROUTE_NAMES)[number];

const PARENT_ROUTE_NAMES: Partial<Record<RouteName, RouteName>> = {
  RentalDetail: 'RentalList',
  RentalConflict: 'RentalList',
  RentOut: 'RentalList',
  ReturnRental: 'RentalList',
  ReplacePlant: 'RentalList',
  ExtendRentals: 'RentalList',
  CorrectRental: 'RentalList',
  RecordCare: 'CareList',
  CareEntryDetail: 'CareList',
  CustomerCreate: 'CustomerList',
  CustomerDetail: 'CustomerList',
  CustomerEdit: 'CustomerList',
  SpeciesCreate: 'SpeciesList',
  SpeciesEdit: 'SpeciesList',
  StatementDetail: 'Billing',
  DeletionRequestDetail: 'DeletionRequestList',
};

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

/** Returns where Back leads from a screen that was opened by its URL, unless that is the initial route. */
export function findParentRoute(
  name: string | undefined,
): RouteTarget | undefined {
  const parentName = PARENT_ROUTE_NAMES[name as RouteName];
  return parentName && ({name: parentName} as RouteTarget);
}
