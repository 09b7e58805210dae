import {randomUUID} from 'node:crypto';
import {idSchema, instantSchema} from '@frondlet/core/documents';
import {LIMITS} from '@frondlet/core/limits';
import * as z from 'zod';
import {ApiError, createNotFoundError} from '../http/ApiError';
import type {ApiInstance} from '../http/http.types';
import {createMultipartParser, filePartSchema} from '../http/multipart';
import {idParamsSchema} from '../http/schemas';
import {
  DELETE_ERASED_MEDIA_TASK,
  deleteErasedMedia,
  readImage,
  storeImage,
} from './media.service';

export default async function registerMediaRoutes(
  app: ApiInstance,
): Promise<void> {
  app.jobRunner.registerTask<{orgId: string}>(
    DELETE_ERASED_MEDIA_TASK,
    ({orgId}) => deleteErasedMedia(app, orgId),
  );

  app.post(
    '/media',
    {
      config: {permission: 'media.write'},
      preValidation: createMultipartParser(LIMITS.imageByteCount),
      schema: {
        summary: 'Upload a JPEG, PNG or WebP image',
        consumes: ['multipart/form-data'],
        body: z.object({
          id: idSchema.optional(),
          orgId: idSchema,
          takenAt: instantSchema.optional(),
          file: filePartSchema,
        }),
        response: {200: z.object({id: z.guid(), remoteUrl: z.url()})},
      },
    },
    async ({auth: {orgId, userId}, body}) => {
      if (body.orgId !== orgId) {
        throw new ApiError(
          'forbidden',
          `orgId=${body.orgId} is not the access token's organisation`,
        );
      }
      const {id = randomUUID(), takenAt, file: bytes} = body;
      await storeImage(app, {orgId, userId, id, takenAt, bytes});
      return {id, remoteUrl: `${app.settings.publicUrl}/media/${id}`};
    },
  );

  app.get(
    '/media/:id',
    {
      config: {permission: 'media.read'},
      schema: {
        summary: 'Download an image or its JPEG thumbnail',
        params: idParamsSchema,
        querystring: z.object({
          size: z.enum(['original', 'thumbnail']).default('original'),
        }),
        response: {200: {content: {'image/*': {schema: filePartSchema}}}},
      },
    },
    async ({auth, params, query}, reply) => {
      const image = await readImage(app, auth.orgId, params.id, query.size);
      if (!image) {
        throw createNotFoundError('media', params.id);
      }
      return reply.type(image.contentType).send(image.bytes);
    },
  );
}
