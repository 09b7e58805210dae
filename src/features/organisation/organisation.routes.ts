import {lazy} from 'react';
import type {NoParams, RouteTable} from '../../app/navigation/route.types';

export interface OrganisationRouteParams {
  OrganisationSettings: NoParams;
}

export const ORGANISATION_ROUTES: RouteTable<OrganisationRouteParams> = {
  OrganisationSettings: {
    path: 'organisation',
    component: lazy(async () => ({
      default: (await import('./screens/OrganisationSettingsScreen'))
        .OrganisationSettingsScreen,
    })),
    permission: 'organisation.manage',
  },
};
