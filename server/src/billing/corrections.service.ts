import {createAuditEvent, listChangedFields} from '@frondlet/core/audit';
import {
  applyRentalCorrection,
  type CorrectionRefusal,
  type RentalCorrection,
} from '@frondlet/core/billing';
import {clampInstant, getDateInTimeZone} from '@frondlet/core/dates';
import type {Rental} from '@frondlet/core/documents';
import type {ErrorCode} from '@frondlet/core/errors';
import type {Database} from '../database/database.types';
import {runDocumentTransaction} from '../documents';
import {ApiError, createNotFoundError} from '../http/ApiError';
import type {RequestAuth} from '../http/http.types';
import {loadRentalPeriods} from '../sync/push.repository';

const ERROR_CODES: Record<CorrectionRefusal, ErrorCode> = {
  not_confirmed: 'conflict',
  not_returned: 'conflict',
  dates_overlap: 'conflict',
  planned_return_before_start: 'invalid_request',
  return_before_start: 'invalid_request',
  return_in_future: 'invalid_request',
};

/** A correction that changes nothing, such as a repeated one, writes nothing. */
export function correctRental(
  database: Database,
  {orgId, userId, timeZone}: Pick<RequestAuth, 'orgId' | 'userId' | 'timeZone'>,
  rentalId: string,
  correction: RentalCorrection,
): Promise<Rental> {
  return runDocumentTransaction(database, orgId, async transaction => {
    const {currentTime} = transaction;
    const rental = await transaction.loadDocument('rentals', rentalId);
    if (!rental || rental.deleted) {
      throw createNotFoundError('rental', rentalId);
    }
    const result = applyRentalCorrection({
      rental,
      correction,
      periods: await loadRentalPeriods(transaction, [rental.plantId]),
      today: getDateInTimeZone(currentTime, timeZone),
    });
    if (result.status === 'refused') {
      const {reason, overlap} = result;
      throw new ApiError(
        ERROR_CODES[reason],
        `the correction of rentalId=${rentalId} is refused: ${reason}`,
        {reason, overlap},
      );
    }
    if (listChangedFields(rental, result.rental).length === 0) {
      return rental;
    }
    await transaction.appendAuditEvents([
      createAuditEvent({
        action: 'correct',
        collection: 'rentals',
        docId: rentalId,
        userId,
        note: correction.reason,
        previous: rental,
        next: result.rental,
      }),
    ]);
    return transaction.writeDocument('rentals', {
      ...result.rental,
      updatedAt: clampInstant(currentTime, rental.updatedAt, currentTime),
    });
  });
}
