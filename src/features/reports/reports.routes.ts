import type {ComponentType} from 'react';
import {
  createLazyScreen,
  type LazyScreenComponent,
} from '../../app/navigation/createLazyScreen';
import type {
  ListParams,
  OfficeScreens,
  RouteTable,
} from '../../app/navigation/route.types';
import {CareListScreen} from '../care/screens/CareListScreen';
import {CustomerListScreen} from '../customers/screens/CustomerListScreen';
import {PlantListScreen} from '../plants/screens/PlantListScreen';
import {RentalListScreen} from '../rentals/screens/RentalListScreen';
import {SpeciesListScreen} from '../species/screens/SpeciesListScreen';
import {withOfflineFallback} from './components/withOfflineFallback';
import type * as tableScreens from './screens';

export interface ReportRouteParams {
  ConditionList: ListParams;
  ConflictList: ListParams;
  AuditLog: ListParams;
}

const lazyScreens: LazyScreenComponent[] = [];

function loadScreen(name: keyof typeof tableScreens): ComponentType {
  const screen = createLazyScreen(
    async () => (await import('./screens'))[name],
  );
  lazyScreens.push(screen);
  return screen;
}

/** A screen repeats a failed download when it opens. */
export function preloadTableScreens(): void {
  void Promise.allSettled(lazyScreens.map(screen => screen.loadCode()));
}

export const REPORT_ROUTES: RouteTable<ReportRouteParams> = {
  ConditionList: {
    path: 'care/conditions',
    component: loadScreen('ConditionTableScreen'),
  },
  ConflictList: {
    path: 'conflicts',
    component: loadScreen('ConflictListScreen'),
    permission: 'conflicts.resolveAny',
  },
  AuditLog: {
    path: 'audit-log',
    component: loadScreen('AuditLogScreen'),
    permission: 'auditLog.read',
  },
};

export const OFFICE_SCREENS: OfficeScreens = {
  PlantList: withOfflineFallback(
    loadScreen('PlantTableScreen'),
    PlantListScreen,
  ),
  RentalList: withOfflineFallback(
    loadScreen('RentalTableScreen'),
    RentalListScreen,
  ),
  CareList: withOfflineFallback(loadScreen('CareTableScreen'), CareListScreen),
  CustomerList: withOfflineFallback(
    loadScreen('CustomerTableScreen'),
    CustomerListScreen,
  ),
  SpeciesList: withOfflineFallback(
    loadScreen('SpeciesTableScreen'),
    SpeciesListScreen,
  ),
};
