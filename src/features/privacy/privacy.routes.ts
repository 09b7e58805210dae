import type {NoParams, RouteTable} from '../../app/navigation/route.types';

export interface PrivacyRouteParams {
  RequestDeletion: {customerId?: string};
  DeletionRequestList: NoParams;
}

export const PRIVACY_ROUTES: RouteTable<PrivacyRouteParams> = {};
