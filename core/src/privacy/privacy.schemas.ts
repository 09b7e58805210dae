import * as z from 'zod';

/** What completing a deletion request would erase or anonymise. */
export const erasurePreviewSchema = z.object({
  rentalCount: z.int(),
  activeRentalCount: z.int(),
  entryCount: z.int(),
  signatureCount: z.int(),
  photoCount: z.int(),
  /** Present while the request cannot be completed. */
  blockedReason: z.enum(['active_rentals', 'last_admin']).optional(),
});
export type ErasurePreview = z.output<typeof erasurePreviewSchema>;
