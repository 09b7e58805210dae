import * as z from 'zod';
import {emailSchema, RENTAL_SIDES} from '../documents';

export const receiptQuerySchema = z.object({
  receiptType: z.enum(RENTAL_SIDES).default('out'),
});

export const receiptMailSchema = z.object({recipient: emailSchema});
export type ReceiptMailFields = z.output<typeof receiptMailSchema>;
