import type {Instant} from '@frondlet/core/dates';
import type {Location, Signature} from '@frondlet/core/documents';
import {isPoorCondition} from '@frondlet/core/plants';
import {createId} from '../../../services/id.utils';
import type {DocumentChange} from '../../../services/outbox/outbox.types';
import type {FlowLine} from '../flow.types';

export interface Completion {
  signature: Omit<Signature, 'snapshot'>;
  capturedAt: Instant;
  location: Location;
  pendingLocation?: Promise<Location>;
}

/** Returns a condition entry and a signed rental for each line. */
export function createSignedChanges(
  lines: readonly FlowLine[],
  {signature, capturedAt, location, pendingLocation}: Completion,
): DocumentChange[] {
  const groupId = createId();
  return lines.flatMap((line): DocumentChange[] => {
    const {rentalId, plantId, fields, condition, snapshot} = line;
    const conditionId = createId();
    return [
      {
        op: 'upsert',
        collection: 'conditionEntries',
        docId: conditionId,
        fields: {...condition, plantId, rentalId, location, capturedAt},
        pendingLocation,
      },
      {
        op: 'upsert',
        collection: 'rentals',
        docId: rentalId,
        fields:
          line.side === 'out'
            ? {
                ...fields,
                state: 'active',
                deliveryLocation: fields.deliveryLocation ?? location,
                outConditionId: conditionId,
                outSignature: {...signature, snapshot},
                outSignatureGroupId: groupId,
              }
            : {
                ...fields,
                state: 'returned',
                returnedAt: capturedAt,
                returnLocation: location,
                returnConditionId: conditionId,
                returnSignature: {...signature, snapshot},
                returnSignatureGroupId: groupId,
              },
        pendingLocation: fields.deliveryLocation ? undefined : pendingLocation,
      },
    ];
  });
}

export function listPoorReturns(lines: readonly FlowLine[]): FlowLine[] {
  return lines.filter(
    ({side, condition}) => side === 'return' && isPoorCondition(condition),
  );
}

/** These must follow the returns in their action: a rented plant ignores the in-care flag. */
export function createInCareChanges(
  lines: readonly FlowLine[],
  {capturedAt, location, pendingLocation}: Completion,
  note: string,
): DocumentChange[] {
  return listPoorReturns(lines).map(({plantId, rentalId}) => ({
    op: 'upsert',
    collection: 'careEntries',
    docId: createId(),
    fields: {
      plantId,
      rentalId,
      type: 'other',
      inCare: true,
      note,
      location,
      capturedAt,
    },
    pendingLocation,
  }));
}
