import type {
  CareEntry,
  ConditionEntry,
  Signature,
} from '@frondlet/core/documents';
import type {
  EntryCollection,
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

/** Returns the later entry; `candidate` when it is another version of `latest`. */
export function pickLaterEntry(
  latest: Entry | undefined,
  candidate: Entry,
): Entry | undefined {
  if (candidate.deleted) {
    return latest;
  }
  const isEarlier =
    latest &&
    (candidate.capturedAt === latest.capturedAt
      ? candidate.id < latest.id
      : candidate.capturedAt < latest.capturedAt);
  return isEarlier ? latest : candidate;
}
