import {LANGUAGES, organisationFieldsSchema} from '@frondlet/core/documents';
import {organisationOptionsSchema} from '@frondlet/core/users';
import * as z from 'zod';
import type {ApiInstance} from '../http/http.types';
import {organisationResponseSchema} from '../http/schemas';
import {updateOrganisation} from './organisations.service';
import {listRegionalSettings} from './regionalSettings';

export default async function registerOrganisationRoutes(
  app: ApiInstance,
): Promise<void> {
  app.patch(
    '/organisation',
    {
      config: {permission: 'organisation.manage'},
      schema: {
        summary: 'Change the settings; null clears an optional one',
        body: organisationFieldsSchema.partial(),
        response: {200: organisationResponseSchema},
      },
    },
    ({auth, body}) => updateOrganisation(app.database, auth, body),
  );

  app.get(
    '/organisation/options',
    {
      config: {permission: 'organisation.manage'},
      schema: {
        summary: 'List the time zones and currencies',
        querystring: z.object({language: z.enum(LANGUAGES).default('en')}),
        response: {200: organisationOptionsSchema},
      },
    },
    ({query}) => listRegionalSettings(app.database, query.language),
  );
}
