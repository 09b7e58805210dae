import type {ComponentType} from 'react';
import type {Permission} from '@frondlet/core/permissions';
import type {AccountRouteParams} from '../../features/account/account.routes';
import type {AuthRouteParams} from '../../features/auth/auth.routes';
import type {BillingRouteParams} from '../../features/billing/billing.routes';
import type {CareRouteParams} from '../../features/care/care.routes';
import type {CustomerRouteParams} from '../../features/customers/customers.routes';
import type {ImportRouteParams} from '../../features/imports/imports.routes';
import type {OrganisationRouteParams} from '../../features/organisation/organisation.routes';
import type {OverviewRouteParams} from '../../features/overview/overview.routes';
import type {PlantRouteParams} from '../../features/plants/plants.routes';
import type {PrivacyRouteParams} from '../../features/privacy/privacy.routes';
import type {RentalRouteParams} from '../../features/rentals/rentals.routes';
import type {ReportRouteParams} from '../../features/reports/reports.routes';
import type {ScanningRouteParams} from '../../features/scanning/scanning.routes';
import type {SettingsRouteParams} from '../../features/settings/settings.routes';
import type {SpeciesRouteParams} from '../../features/species/species.routes';
import type {StatisticsRouteParams} from '../../features/statistics/statistics.routes';
import type {SyncRouteParams} from '../../features/sync/sync.routes';
import type {UserRouteParams} from '../../features/users/users.routes';

export type NoParams = Record<string, never>;

/** The search, filters and sort of a list, named as in the query of GET /reports/:collection. */
export type ListParams = Record<string, string | undefined>;

/** Parameters are strings, because they are part of the URL. */
export type RouteParams = AccountRouteParams &
  AuthRouteParams &
  BillingRouteParams &
  CareRouteParams &
  CustomerRouteParams &
  ImportRouteParams &
  OrganisationRouteParams &
  OverviewRouteParams &
  PlantRouteParams &
  PrivacyRouteParams &
  RentalRouteParams &
  ReportRouteParams &
  ScanningRouteParams &
  SettingsRouteParams &
  SpeciesRouteParams &
  StatisticsRouteParams &
  SyncRouteParams &
  UserRouteParams;

export type RouteName = keyof RouteParams;

export type RouteTarget = {
  [Name in RouteName]: object extends RouteParams[Name]
    ? {name: Name; params?: RouteParams[Name]}
    : string extends keyof RouteParams[Name]
      ? {name: Name; params?: RouteParams[Name]}
      : {name: Name; params: RouteParams[Name]};
}[RouteName];

export interface RouteDefinition {
  /** The URL below /app/, with `:name` segments for parameters. */
  path: string;
  component: ComponentType;
  /** The session status in which the route exists; signedIn by default. */
  sessionStatus?: 'signedOut' | 'blocked' | 'any';
  permission?: Permission;
}

export type RouteTable<Params> = Record<keyof Params, RouteDefinition>;

/** The screens that replace a route's component at desktop width in a browser. */
export type OfficeScreens = Partial<Record<RouteName, ComponentType>>;
