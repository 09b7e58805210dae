import {idSchema} from '@frondlet/core/documents';
import {labelOptionsSchema} from '@frondlet/core/labels';
import {createReportQuerySchema} from '@frondlet/core/reports';
import * as z from 'zod';
import type {ApiInstance} from '../http/http.types';
import {PDF_RESPONSE, sendPdfFile} from '../pdf';
import {
  createLabelFile,
  loadFilteredLabels,
  loadSelectedLabels,
} from './labels.service';

export default async function registerLabelRoutes(
  app: ApiInstance,
): Promise<void> {
  const {database} = app;
  app.post(
    '/labels',
    {
      config: {permission: 'plants.read'},
      schema: {
        summary:
          'Download QR label sheets for `plantIds`, or else for the query',
        querystring: createReportQuerySchema('plants'),
        body: labelOptionsSchema.safeExtend({
          plantIds: z.array(idSchema).min(1).optional(),
        }),
        response: PDF_RESPONSE,
      },
    },
    async ({auth, body, query}, reply) => {
      const labels = body.plantIds
        ? await loadSelectedLabels(database, auth.orgId, body.plantIds)
        : await loadFilteredLabels(database, auth, query);
      return sendPdfFile(
        reply,
        await createLabelFile(database, auth, labels, body),
      );
    },
  );
}
