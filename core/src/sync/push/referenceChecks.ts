import type {Collection, DocumentOf, PushCollection} from '../../documents';
import type {PushOutcome} from '../protocol.types';
import type {DocumentReference} from '../pushBatch.types';
import {createConflictOutcome} from './outcomes';
import type {PushContext} from './pushContext.types';
import {hasReference, listReferences} from './references';

/** Returns the refusal, or undefined when the document exists or the batch creates it. */
export function checkReference(
  context: PushContext,
  reference: DocumentReference<Collection>,
): PushOutcome | undefined {
  const {collection, docId} = reference;
  const {documents, pendingItems} = context;
  if (documents.has(collection, docId)) {
    return undefined;
  }
  pendingItems.applyUpserts(reference, () => documents.has(collection, docId));
  return documents.has(collection, docId)
    ? undefined
    : createConflictOutcome(
        'missing_reference',
        `${collection} has no document with id=${docId}`,
      );
}

/**
 * A rental and its condition entry reference each other. The rental is stored first;
 * the pending entry is then certain to follow, provided that its plant exists.
 */
function breakReferenceCycle(
  context: PushContext,
  referrerId: string,
  reference: DocumentReference,
): DocumentReference {
  if (
    reference.collection !== 'conditionEntries' ||
    context.documents.get('conditionEntries', reference.docId)
  ) {
    return reference;
  }
  const entry = context.pendingItems.peekConditionEntry(reference.docId);
  return entry?.rentalId === referrerId
    ? {collection: 'plants', docId: entry.plantId}
    : reference;
}

/** Checks the references that `document` adds to its stored version. */
export function checkReferences<Name extends PushCollection>(
  context: PushContext,
  collection: Name,
  document: DocumentOf<Name>,
): PushOutcome | undefined {
  const stored = context.documents.get(collection, document.id);
  for (const reference of listReferences(collection, document)) {
    if (stored && hasReference(collection, stored, reference)) {
      continue;
    }
    const refusal = checkReference(
      context,
      breakReferenceCycle(context, document.id, reference),
    );
    if (refusal) {
      return refusal;
    }
  }
  return undefined;
}
