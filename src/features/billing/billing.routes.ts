import {createLazyScreen} from '../../app/navigation/createLazyScreen';
import type {ListParams, RouteTable} from '../../app/navigation/route.types';

export interface BillingRouteParams {
  Billing: ListParams;
  BillingRun: {periodEndDate?: string; customerId?: string};
  StatementDetail: {statementId: string};
  CorrectRental: {rentalId: string};
}

export const BILLING_ROUTES: RouteTable<BillingRouteParams> = {
  Billing: {
    path: 'billing',
    component: createLazyScreen(
      async () => (await import('./screens/BillingScreen')).BillingScreen,
    ),
    permission: 'billing.manage',
  },
  BillingRun: {
    path: 'billing/run',
    component: createLazyScreen(
      async () => (await import('./screens/BillingRunScreen')).BillingRunScreen,
    ),
    permission: 'billing.manage',
  },
  StatementDetail: {
    path: 'billing/statements/:statementId',
    component: createLazyScreen(
      async () =>
        (await import('./screens/StatementDetailScreen')).StatementDetailScreen,
    ),
    permission: 'billing.manage',
  },
  CorrectRental: {
    path: 'rentals/:rentalId/correct',
    component: createLazyScreen(
      async () =>
        (await import('./screens/CorrectRentalScreen')).CorrectRentalScreen,
    ),
    permission: 'rentals.correct',
  },
};
