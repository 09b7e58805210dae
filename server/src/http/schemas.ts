import {
  deletionRequestFieldsSchema,
  DELETION_REQUEST_STATES,
  idSchema,
  LANGUAGES,
  organisationFieldsSchema,
  userFieldsSchema,
} from '@frondlet/core/documents';
import * as z from 'zod';

export const idParamsSchema = z.object({id: idSchema});

export const NO_CONTENT_RESPONSE = {204: z.undefined()};

const timeSchema = z.iso.datetime();

const DOCUMENT_SHAPE = {
  id: z.guid(),
  updatedAt: timeSchema,
  serverUpdatedAt: timeSchema.optional(),
};

export const userResponseSchema = userFieldsSchema.extend({
  ...DOCUMENT_SHAPE,
  orgId: z.guid(),
  createdAt: timeSchema,
  lastSignInAt: timeSchema.optional(),
  erasedAt: timeSchema.optional(),
});

export const organisationResponseSchema = organisationFieldsSchema.extend({
  ...DOCUMENT_SHAPE,
  language: z.enum(LANGUAGES).optional(),
  address: z.string().optional(),
  rentalTerms: z.string().optional(),
  billingStartDate: z.iso.date().optional(),
  planActive: z.boolean(),
  planCheckedAt: timeSchema,
});

export const deletionRequestResponseSchema = deletionRequestFieldsSchema.extend(
  {
    ...DOCUMENT_SHAPE,
    orgId: z.guid(),
    note: z.string().optional(),
    requestedBy: z.guid(),
    state: z.enum(DELETION_REQUEST_STATES),
    createdAt: timeSchema,
    resolvedAt: timeSchema.optional(),
  },
);
