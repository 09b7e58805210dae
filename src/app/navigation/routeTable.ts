import {ACCOUNT_ROUTES} from '../../features/account/account.routes';
import {AUTH_ROUTES} from '../../features/auth/auth.routes';
import {BILLING_ROUTES} from '../../features/billing/billing.routes';
import {CARE_ROUTES} from '../../features/care/care.routes';
import {CUSTOMER_ROUTES} from '../../features/customers/customers.routes';
import {IMPORT_ROUTES} from '../../features/imports/imports.routes';
import {ORGANISATION_ROUTES} from '../../features/organisation/organisation.routes';
import {OVERVIEW_ROUTES} from '../../features/overview/overview.routes';
import {PLANT_ROUTES} from '../../features/plants/plants.routes';
import {PRIVACY_ROUTES} from '../../features/privacy/privacy.routes';
import {RENTAL_ROUTES} from '../../features/rentals/rentals.routes';
import {REPORT_ROUTES} from '../../features/reports/reports.routes';
import {SCANNING_ROUTES} from '../../features/scanning/scanning.routes';
import {SETTINGS_ROUTES} from '../../features/settings/settings.routes';
import {SPECIES_ROUTES} from '../../features/species/species.routes';
import {STATISTICS_ROUTES} from '../../features/statistics/statistics.routes';
import {SYNC_ROUTES} from '../../features/sync/sync.routes';
import {USER_ROUTES} from '../../features/users/users.routes';
import type {
  RouteDefinition,
  RouteName,
  RouteParams,
  RouteTable,
} from './route.types';

// The first route of a session status is its initial screen.
const ROUTE_TABLE: RouteTable<RouteParams> = {
  ...AUTH_ROUTES,
  ...ACCOUNT_ROUTES,
  ...BILLING_ROUTES,
  ...CARE_ROUTES,
  ...CUSTOMER_ROUTES,
  ...IMPORT_ROUTES,
  ...ORGANISATION_ROUTES,
  ...OVERVIEW_ROUTES,
  ...PLANT_ROUTES,
  ...PRIVACY_ROUTES,
  ...RENTAL_ROUTES,
  ...REPORT_ROUTES,
  ...SCANNING_ROUTES,
  ...SETTINGS_ROUTES,
  ...SPECIES_ROUTES,
  ...STATISTICS_ROUTES,
  ...SYNC_ROUTES,
  ...USER_ROUTES,
};

export const ROUTES = Object.entries(ROUTE_TABLE) as [
  RouteName,
  RouteDefinition,
][];
