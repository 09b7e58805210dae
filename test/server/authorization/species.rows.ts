import {
  buildSpecies,
  createUpsertItem,
  pushItems,
} from '../../support/documents';
import type {RouteRow} from './routeRows';

export const ROUTE_ROWS: RouteRow[] = [
  {
    route: 'POST /species/:id/merge',
    minimumRole: 'admin',
    foreignStatus: 404,
    createRequest: async ({admin, species}) => {
      const target = buildSpecies();
      await pushItems(admin.client, [createUpsertItem('species', target)]);
      return {
        url: `/species/${species.id}/merge`,
        data: {targetSpeciesId: target.id},
      };
    },
  },
];
