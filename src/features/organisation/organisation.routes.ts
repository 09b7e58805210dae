import {createLazyScreen} from '../../app/navigation/createLazyScreen';
import type {NoParams, RouteTable} from '../../app/navigation/route.types';

export interface OrganisationRouteParams {
  OrganisationSettings: NoParams;
}

export const ORGANISATION_ROUTES: RouteTable<OrganisationRouteParams> = {
  OrganisationSettings: {
    path: 'organisation',
    component: createLazyScreen(
      async () =>
        (await import('./screens/OrganisationSettingsScreen'))
          .OrganisationSettingsScreen,
    ),
    permission: 'organisation.manage',
  },
};
