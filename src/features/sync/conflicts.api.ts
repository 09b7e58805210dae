import type {ConflictResolution} from '@frondlet/core/conflicts';
import type {Rental} from '@frondlet/core/documents';
import type {ApiClient} from '../../services/api/api.types';

export function resolveRentalConflict(
  api: ApiClient,
  rentalId: string,
  body: ConflictResolution,
): Promise<{rental: Rental}> {
  return api.requestJson({
    method: 'POST',
    path: `/rentals/${rentalId}/resolve-conflict`,
    body,
  });
}
