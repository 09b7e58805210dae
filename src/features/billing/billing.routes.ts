import type {ListParams, RouteTable} from '../../app/navigation/route.types';

export interface BillingRouteParams {
  Billing: ListParams;
  CorrectRental: {rentalId: string};
}

export const BILLING_ROUTES: RouteTable<BillingRouteParams> = {};
