import type {Collection, PushCollection} from '../../documents';
import type {DocumentReference} from '../pushBatch.types';

type ReferenceField = [field: string, target: PushCollection];

const ENTRY_REFERENCE_FIELDS: ReferenceField[] = [
  ['plantId', 'plants'],
  ['rentalId', 'rentals'],
];

const REFERENCE_FIELDS: Record<PushCollection, ReferenceField[]> = {
  species: [],
  customers: [],
  plants: [['speciesId', 'species']],
  rentals: [
    ['plantId', 'plants'],
    ['customerId', 'customers'],
    ['replacesRentalId', 'rentals'],
    ['outConditionId', 'conditionEntries'],
    ['returnConditionId', 'conditionEntries'],
  ],
  careEntries: ENTRY_REFERENCE_FIELDS,
  conditionEntries: ENTRY_REFERENCE_FIELDS,
  deletionRequests: [],
};

export function createDocumentKey(
  collection: Collection,
  docId: string,
): string {
  return `${collection}/${docId}`;
}

/** Lists the documents that must exist for a document or payload of `collection` to be stored. */
export function listReferences(
  collection: PushCollection,
  values: object,
): DocumentReference[] {
  const references: DocumentReference[] = [];
  for (const [field, target] of REFERENCE_FIELDS[collection]) {
    const docId = (values as Record<string, string | undefined>)[field];
    if (docId) {
      references.push({collection: target, docId});
    }
  }
  return references;
}

export function hasReference(
  collection: PushCollection,
  values: object,
  target: DocumentReference,
): boolean {
  return listReferences(collection, values).some(
    reference =>
      reference.docId === target.docId &&
      reference.collection === target.collection,
  );
}
