const MEGABYTE = 1024 * 1024;

/** Inclusive upper bounds. Input past one is refused and nothing is stored. */
export const LIMITS = {
  pushItemCount: 2_000,
  pushByteCount: 20 * MEGABYTE,
  pullDocumentCount: 5_000,
  reportRowCount: 500,
  plantsPerAction: 200,
  photosPerRecord: 10,
  photoLongEdgePx: 1_600,
  imageByteCount: 15 * MEGABYTE,
  imagePixelCount: 50_000_000,
  importByteCount: 20 * MEGABYTE,
  importUnpackedByteCount: 200 * MEGABYTE,
  importRowCount: 100_000,
  plantCodeLength: 20,
  speciesNameLength: 80,
  nameLength: 200,
  freeTextLength: 5_000,
  signaturePathLength: 20_000,
  failedSignInCount: 10,
  failedSignInWindowMs: 15 * 60 * 1_000,
} as const;
