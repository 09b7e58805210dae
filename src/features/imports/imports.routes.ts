import {createLazyScreen} from '../../app/navigation/createLazyScreen';
import type {NoParams, RouteTable} from '../../app/navigation/route.types';

export interface ImportRouteParams {
  Import: {collection?: string};
  Export: NoParams;
}

export const IMPORT_ROUTES: RouteTable<ImportRouteParams> = {
  Import: {
    path: 'import',
    component: createLazyScreen(
      async () => (await import('./screens/ImportScreen')).ImportScreen,
    ),
    permission: 'data.import',
  },
  Export: {
    path: 'export',
    component: createLazyScreen(
      async () =>
        (await import('../exports/screens/ExportScreen')).ExportScreen,
    ),
    permission: 'data.export',
  },
};
