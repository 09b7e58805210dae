import type {
  ListParams,
  NoParams,
  RouteTable,
} from '../../app/navigation/route.types';

export interface CustomerRouteParams {
  CustomerList: ListParams;
  CustomerCreate: NoParams;
  CustomerDetail: {customerId: string};
  CustomerEdit: {customerId: string};
}

export const CUSTOMER_ROUTES: RouteTable<CustomerRouteParams> = {};
