import {
  createImageForm,
  createTestImage,
  uploadImage,
} from '../../support/server';
import type {RouteRow} from './routeRows';

export const ROUTE_ROWS: RouteRow[] = [
  {
    route: 'POST /media',
    minimumRole: 'staff',
    foreignStatus: 403,
    createRequest: async ({orgId}) => ({
      data: createImageForm(await createTestImage(), {orgId}),
    }),
  },
  ...['original', 'thumbnail'].map((size): RouteRow => ({
    route: 'GET /media/:id',
    minimumRole: 'staff',
    foreignStatus: 404,
    createRequest: async ({admin}) => {
      const {data} = await uploadImage(admin, await createTestImage());
      return {url: `/media/${data.id}`, params: {size}};
    },
  })),
];
