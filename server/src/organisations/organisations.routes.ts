import {LANGUAGES, organisationFieldsSchema} from '@frondlet/core/documents';
import {organisationOptionsSchema} from '@frondlet/core/users';
import * as z from 'zod';
import type {ApiInstance} from '../http/http.types';
import {organisationResponseSchema} from '../http/schemas';
import {updateOrganisation} from './organisations.service';
import {assertKnownTimeZone, listTimeZones} from './timeZones';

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
    async ({auth, body}) => {
      if (body.timeZone) {
        await assertKnownTimeZone(app.database, body.timeZone);
      }
      return updateOrganisation(app.database, auth, body);
    },
  );

  // Hermes lacks Intl.supportedValuesOf and Intl.DisplayNames.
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
    async ({query}) => {
      const names = new Intl.DisplayNames(query.language, {type: 'currency'});
      return {
        timeZones: await listTimeZones(app.database),
        currencies: Intl.supportedValuesOf('currency').map(code => ({
          code,
          name: names.of(code) ?? code,
        })),
      };
    },
  );
}
