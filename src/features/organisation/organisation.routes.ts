import type {NoParams, RouteTable} from '../../app/navigation/route.types';

export interface OrganisationRouteParams {
  OrganisationSettings: NoParams;
}

export const ORGANISATION_ROUTES: RouteTable<OrganisationRouteParams> = {};
