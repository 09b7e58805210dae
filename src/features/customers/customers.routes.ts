import type {
  ListParams,
  NoParams,
  RouteTable,
} from '../../app/navigation/route.types';
import {CustomerDetailScreen} from './screens/CustomerDetailScreen';
import {CustomerFormScreen} from './screens/CustomerFormScreen';
import {CustomerListScreen} from './screens/CustomerListScreen';

export interface CustomerRouteParams {
  CustomerList: ListParams;
  CustomerCreate: NoParams;
  CustomerDetail: {customerId: string};
  CustomerEdit: {customerId: string};
}

export const CUSTOMER_ROUTES: RouteTable<CustomerRouteParams> = {
  CustomerList: {path: 'customers', component: CustomerListScreen},
  CustomerCreate: {path: 'customers/new', component: CustomerFormScreen},
  CustomerDetail: {
    path: 'customers/:customerId',
    component: CustomerDetailScreen,
  },
  CustomerEdit: {
    path: 'customers/:customerId/edit',
    component: CustomerFormScreen,
  },
};
