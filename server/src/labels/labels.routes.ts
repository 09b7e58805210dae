import {idSchema} from '@frondlet/core/documents';
import {labelOptionsSchema} from '@frondlet/core/labels';
import * as z from 'zod';
import type {ApiInstance} from '../http/http.types';
import {PDF_RESPONSE, sendPdfFile} from '../pdf';
import {createLabelFile, loadSelectedLabels} from './labels.service';

export default async function registerLabelRoutes(
  app: ApiInstance,
): Promise<void> {
  const {database} = app;
  app.post(
    '/labels',
    {
      config: {permission: 'plants.read'},
      schema: {
        summary: 'Download QR label sheets for the selected plants',
        body: labelOptionsSchema.safeExtend({
          plantIds: z.array(idSchema).min(1),
        }),
        response: PDF_RESPONSE,
      },
    },
    async ({auth, body}, reply) => {
      const labels = await loadSelectedLabels(
        database,
        auth.orgId,
        body.plantIds,
      );
      return sendPdfFile(
        reply,
        await createLabelFile(database, auth, labels, body),
      );
    },
  );
}
