import {
  RENTAL_SIDES,
  type CareEntry,
  type ConditionEntry,
  type DocumentOf,
  type PushCollection,
  type Rental,
} from '../../documents';
import {anonymizeValues, listMediaIds} from '../../erasure';
import {findReturnedPeriodAt} from '../../rentals';
import type {PushContext} from './pushContext.types';

/** An entry without a rentalId belongs to the rental that held its plant at capturedAt. */
function findEntryRentalId(
  {documents, currentTime}: PushContext,
  {rentalId, plantId, capturedAt}: CareEntry | ConditionEntry,
): string | undefined {
  const {statusChangedAt = ''} = documents.get('plants', plantId) ?? {};
  return rentalId || capturedAt >= statusChangedAt
    ? rentalId
    : findReturnedPeriodAt(
        documents.listRentalPeriods(plantId),
        capturedAt,
        currentTime,
      )?.id;
}

function findCustomerId(
  context: PushContext,
  document: DocumentOf<PushCollection>,
): string | undefined {
  const {documents} = context;
  if ('capturedAt' in document) {
    const rentalId = findEntryRentalId(context, document);
    return documents.getRentalHeader(rentalId)?.customerId;
  }
  if ('lenderUserId' in document) {
    return (
      document.customerId ?? documents.get('rentals', document.id)?.customerId
    );
  }
  return 'name' in document ? document.id : undefined;
}

function anonymizeDocument<Name extends PushCollection>(
  context: PushContext,
  collection: Name,
  document: DocumentOf<Name>,
): DocumentOf<Name> {
  context.erasedMediaIds.push(...listMediaIds(document));
  return anonymizeValues(collection, document);
}

/** Returns `document` itself unless it belongs to an erased customer. */
export function removeErasedData<Name extends PushCollection>(
  context: PushContext,
  collection: Name,
  document: DocumentOf<Name>,
): DocumentOf<Name> {
  const {documents} = context;
  return documents.get('customers', findCustomerId(context, document))?.erasedAt
    ? anonymizeDocument(context, collection, document)
    : document;
}

/** Covers the condition entries that only `rental` links to an erased customer. */
export function anonymizeConditions(
  context: PushContext,
  rental: Rental,
): void {
  const {documents} = context;
  if (!documents.get('customers', rental.customerId)?.erasedAt) {
    return;
  }
  for (const side of RENTAL_SIDES) {
    const entry = documents.get(
      'conditionEntries',
      rental[`${side}ConditionId`],
    );
    if (entry && !entry.rentalId) {
      documents.set(
        'conditionEntries',
        anonymizeDocument(context, 'conditionEntries', entry),
      );
    }
  }
}
