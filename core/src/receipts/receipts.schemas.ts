import * as z from 'zod';
import {RENTAL_SIDES} from '../documents';

export const receiptQuerySchema = z.object({
  receiptType: z.enum(RENTAL_SIDES).default('out'),
});
