import {IMPORT_COLLECTIONS} from '@frondlet/core/imports';
import {createFileForm} from '../../support/server/spreadsheets';
import type {RouteRow} from './routeRows';

const FILE_CONTENT = 'code,species,name\nP-1,Ficus,Ficus';

export const ROUTE_ROWS: RouteRow[] = [
  {route: 'GET /imports/progress', minimumRole: 'admin'},
  ...IMPORT_COLLECTIONS.flatMap((collection): RouteRow[] => [
    {
      route: 'GET /imports/:collection/template',
      minimumRole: 'admin',
      createRequest: () => ({url: `/imports/${collection}/template`}),
    },
    ...['', '/refused-rows'].map((suffix): RouteRow => ({
      route: `POST /imports/:collection${suffix}`,
      minimumRole: 'admin',
      createRequest: () => ({
        url: `/imports/${collection}${suffix}`,
        data: createFileForm(FILE_CONTENT),
      }),
    })),
  ]),
];
