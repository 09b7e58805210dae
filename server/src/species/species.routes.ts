import {
  speciesMergeRequestSchema,
  speciesMergeResultSchema,
} from '@frondlet/core/species';
import type {ApiInstance} from '../http/http.types';
import {idParamsSchema} from '../http/schemas';
import {mergeSpecies} from './species.service';

export default async function registerSpeciesRoutes(
  app: ApiInstance,
): Promise<void> {
  app.post(
    '/species/:id/merge',
    {
      config: {permission: 'species.merge'},
      schema: {
        summary: 'Move the plants of a species to another, and delete it',
        params: idParamsSchema,
        body: speciesMergeRequestSchema,
        response: {200: speciesMergeResultSchema},
      },
    },
    ({auth, params, body}) =>
      mergeSpecies(app.database, auth, params.id, body.targetSpeciesId),
  );
}
