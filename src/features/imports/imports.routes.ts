import type {NoParams, RouteTable} from '../../app/navigation/route.types';

export interface ImportRouteParams {
  Import: {collection?: string};
  Export: NoParams;
}

export const IMPORT_ROUTES: RouteTable<ImportRouteParams> = {};
