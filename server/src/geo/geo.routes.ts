import {
  coordinatesSchema,
  reverseGeocodeResponseSchema,
} from '@frondlet/core/geo';
import type {ApiInstance} from '../http/http.types';
import {findAddresses} from './geo.service';

export default async function registerGeoRoutes(
  app: ApiInstance,
): Promise<void> {
  app.post(
    '/geo/reverse',
    {
      config: {permission: 'data.sync'},
      schema: {
        summary: 'Find the address of a position',
        body: coordinatesSchema,
        response: {200: reverseGeocodeResponseSchema},
      },
    },
    async request => {
      const [match] = await findAddresses(app.database, [request.body]);
      return match!;
    },
  );
}
