import {createAuditEvent} from '@frondlet/core/audit';
import {
  resolveRejectedActivation,
  type ConflictResolution,
} from '@frondlet/core/conflicts';
import type {Rental} from '@frondlet/core/documents';
import {getResolutionPermission} from '@frondlet/core/rentals';
import {sql} from 'kysely';
import {assertPermission} from '../auth/authHook';
import type {Database} from '../database/database.types';
import {runDocumentTransaction, type DocumentTransaction} from '../documents';
import {ApiError, createNotFoundError} from '../http/ApiError';
import type {RequestAuth} from '../http/http.types';
import {loadRentalPeriods} from '../sync/push.repository';

/** Moves the entries that were recorded against the rental to the plant that it now holds. */
async function reassignEntries(
  transaction: DocumentTransaction,
  rental: Rental,
  previousPlantId: string,
): Promise<void> {
  const conditionIds = [rental.outConditionId, rental.returnConditionId];
  for (const collection of ['careEntries', 'conditionEntries'] as const) {
    const rows = await transaction.database
      .selectFrom(collection)
      .select('document')
      .where('orgId', '=', rental.orgId)
      .where('plantId', '=', previousPlantId)
      .where(
        sql<boolean>`(rental_id = ${rental.id} OR id = ANY(${conditionIds}))`,
      )
      .execute();
    await transaction.writeDocuments(
      collection,
      rows.map(row => ({...row.document, plantId: rental.plantId})),
    );
  }
}

export function resolveConflict(
  database: Database,
  auth: RequestAuth,
  rentalId: string,
  resolution: ConflictResolution,
): Promise<Rental> {
  return runDocumentTransaction(database, auth.orgId, async transaction => {
    const rental = await transaction.loadDocument('rentals', rentalId);
    if (!rental) {
      throw createNotFoundError('rental', rentalId);
    }
    assertPermission(auth, getResolutionPermission(rental, auth.userId));
    const plantId =
      resolution.action === 'assignPlant' ? resolution.plantId : rental.plantId;
    const plant = await transaction.loadDocument('plants', plantId);
    if (!plant || plant.deleted) {
      throw createNotFoundError('plant', plantId);
    }
    const result = resolveRejectedActivation({
      rental,
      resolution,
      plant,
      periods: await loadRentalPeriods(transaction, [plantId]),
      currentTime: transaction.currentTime,
    });
    if (result.status === 'refused') {
      const {reason, overlap} = result;
      throw new ApiError(
        reason === 'invalid_dates' ? 'invalid_request' : 'conflict',
        `action=${resolution.action} is refused for rentalId=${rentalId}: ${reason}`,
        {reason, overlap},
      );
    }
    if (result.plant) {
      await transaction.writeDocument('plants', result.plant);
    }
    if (plantId !== rental.plantId) {
      await reassignEntries(transaction, result.rental, rental.plantId);
    }
    await transaction.appendAuditEvents([
      createAuditEvent({
        action: resolution.action,
        collection: 'rentals',
        docId: rentalId,
        userId: auth.userId,
        note: resolution.note,
        previous: rental,
        next: result.rental,
      }),
    ]);
    return transaction.writeDocument('rentals', result.rental);
  });
}
