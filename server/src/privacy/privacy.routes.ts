import {erasurePreviewSchema} from '@frondlet/core/privacy';
import type {ApiInstance} from '../http/http.types';
import {deletionRequestResponseSchema, idParamsSchema} from '../http/schemas';
import {deleteErasedMedia} from '../media/media.service';
import {
  completeDeletionRequest,
  previewErasure,
  rejectDeletionRequest,
} from './deletionRequests.service';

export default async function registerPrivacyRoutes(
  app: ApiInstance,
): Promise<void> {
  app.get(
    '/deletion-requests/:id/preview',
    {
      config: {permission: 'deletionRequests.resolve'},
      schema: {
        summary: 'Count what completing the request would erase',
        params: idParamsSchema,
        response: {200: erasurePreviewSchema},
      },
    },
    ({auth, params}) => previewErasure(app.database, auth.orgId, params.id),
  );

  app.post(
    '/deletion-requests/:id/complete',
    {
      config: {permission: 'deletionRequests.resolve'},
      schema: {
        summary: "Erase the subject's personal data",
        params: idParamsSchema,
        response: {200: deletionRequestResponseSchema},
      },
    },
    async ({auth, params, log}) => {
      const request = await completeDeletionRequest(
        app.database,
        auth,
        params.id,
        app.erasureHandlers,
      );
      // If this fails, the job that the transaction queued deletes the objects.
      await deleteErasedMedia(app, auth.orgId).catch(error =>
        log.warn({err: error}, 'deleting erased media failed'),
      );
      return request;
    },
  );

  app.post(
    '/deletion-requests/:id/reject',
    {
      config: {permission: 'deletionRequests.resolve'},
      schema: {
        summary: 'Close the request without erasing anything',
        params: idParamsSchema,
        response: {200: deletionRequestResponseSchema},
      },
    },
    ({auth, params}) => rejectDeletionRequest(app.database, auth, params.id),
  );
}
