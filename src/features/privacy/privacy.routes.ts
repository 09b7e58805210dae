import {createLazyScreen} from '../../app/navigation/createLazyScreen';
import type {NoParams, RouteTable} from '../../app/navigation/route.types';
import {RequestDeletionScreen} from './screens/RequestDeletionScreen';

export interface PrivacyRouteParams {
  /** Without parameters, the request is about the signed-in user. */
  RequestDeletion: {customerId?: string; subjectType?: 'customer'};
  DeletionRequestList: NoParams;
  DeletionRequestDetail: {requestId: string};
}

export const PRIVACY_ROUTES: RouteTable<PrivacyRouteParams> = {
  RequestDeletion: {path: 'request-deletion', component: RequestDeletionScreen},
  DeletionRequestList: {
    path: 'deletion-requests',
    component: createLazyScreen(
      async () =>
        (await import('./screens/DeletionRequestListScreen'))
          .DeletionRequestListScreen,
    ),
    permission: 'deletionRequests.resolve',
  },
  DeletionRequestDetail: {
    path: 'deletion-requests/:requestId',
    component: createLazyScreen(
      async () =>
        (await import('./screens/DeletionRequestDetailScreen'))
          .DeletionRequestDetailScreen,
    ),
    permission: 'deletionRequests.resolve',
  },
};
