import {
  rentalCorrectionSchema,
  runPreviewSchema,
  runRequestSchema,
  runResultSchema,
  runScopeSchema,
  runSummarySchema,
} from '@frondlet/core/billing';
import * as z from 'zod';
import type {ApiInstance} from '../http/http.types';
import {idParamsSchema} from '../http/schemas';
import {correctRental} from './corrections.service';
import {selectRunSummaries} from './runs.repository';
import {executeRun, previewRun} from './runs.service';

export default async function registerBillingRoutes(
  app: ApiInstance,
): Promise<void> {
  const config = {permission: 'billing.manage'} as const;

  app.post(
    '/billing/runs',
    {
      config,
      schema: {
        summary: 'Issue statements for what is unbilled through periodEndDate',
        body: runRequestSchema,
        response: {200: runResultSchema},
      },
    },
    ({auth, body}) => executeRun(app.database, auth, body),
  );

  app.get(
    '/billing/runs',
    {
      config,
      schema: {
        summary: 'List the runs that issued statements, newest first',
        response: {200: z.object({runs: z.array(runSummarySchema)})},
      },
    },
    async ({auth}) => ({
      runs: await selectRunSummaries(app.database, auth.orgId),
    }),
  );

  app.get(
    '/billing/preview',
    {
      config,
      schema: {
        summary: 'Preview a run by customer, with the unsynced devices',
        querystring: runScopeSchema,
        response: {200: runPreviewSchema},
      },
    },
    ({auth, query}) => previewRun(app.database, auth.orgId, query),
  );

  app.post(
    '/rentals/:id/corrections',
    {
      config: {permission: 'rentals.correct'},
      schema: {
        summary: 'Correct the rate or dates of an active or returned rental',
        params: idParamsSchema,
        body: rentalCorrectionSchema,
        response: {200: z.object({rental: z.unknown()})},
      },
    },
    async ({auth, params, body}) => ({
      rental: await correctRental(app.database, auth, params.id, body),
    }),
  );
}
