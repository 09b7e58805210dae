import * as z from 'zod';
import {HTTP_STATUS_BY_ERROR_CODE, type ErrorCode} from './errorCodes';

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  }),
});
export type ErrorResponse = z.output<typeof errorResponseSchema>;
