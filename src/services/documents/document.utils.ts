import type {
  CareEntry,
  ConditionEntry,
  Signature,
} from '@frondlet/core/documents';
import type {
  ConditionSummary,
  EntryCollection,
  EntrySummary,
  LatestEntries,
  RentalSummary,
  SignatureSummary,
} from './documents.types';

export type Entry = CareEntry | ConditionEntry;

export const LATEST_ENTRY_FIELDS = {
  careEntries: 'careEntry',
  conditionEntries: 'conditionEntry',
} as const satisfies Record<EntryCollection, keyof LatestEntries>;

function summarizeSignature({
  signerName,
  imageId,
  signedAt,
}: Signature | SignatureSummary): SignatureSummary {
  return {signerName, imageId, signedAt};
}

export function summarizeRental(rental: RentalSummary): RentalSummary {
  const {outSignature, returnSignature} = rental;
  return {
    ...rental,
    outSignature: outSignature && summarizeSignature(outSignature),
    returnSignature: returnSignature && summarizeSignature(returnSignature),
  };
}

export function isRentalOpen({state, deleted}: RentalSummary): boolean {
  return !deleted && (state === 'draft' || state === 'active');
}

export function summarizeEntry(entry: Entry): EntrySummary | ConditionSummary {
  const {id, capturedAt} = entry;
  return 'plantRating' in entry
    ? {
        id,
        capturedAt,
        plantRating: entry.plantRating,
        potRating: entry.potRating,
      }
    : {id, capturedAt};
}

/** Ties are ordered by id. */
export function isEntryEarlier(
  entry: EntrySummary,
  other: EntrySummary,
): boolean {
  return entry.capturedAt === other.capturedAt
    ? entry.id < other.id
    : entry.capturedAt < other.capturedAt;
}
