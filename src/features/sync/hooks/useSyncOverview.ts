import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {Plant} from '@frondlet/core/documents';
import {
  isItemAcknowledged,
  listUnsentPhotos,
} from '../../../services/outbox/outbox.utils';
import {
  getActionStatus,
  listRejectedRentals,
  listSuffixedPlants,
  needsAttention,
} from '../../../services/sync/attention.utils';
import {
  usePermission,
  useSession,
  useUserServices,
  type OutboxAction,
  type RentalSummary,
} from '../../../shared/hooks/data';
import {describeSubjects} from '../action.utils';

export interface PendingAction {
  action: OutboxAction;
  subjects: string;
  /** Present once only images remain to be sent. */
  remainingPhotoCount?: number;
}

export interface SyncOverview {
  rejectedRentals: RentalSummary[];
  suffixedPlants: Plant[];
  problemActions: OutboxAction[];
  pendingActions: PendingAction[];
}

/** An admin also sees the open conflicts of other users. */
export function useSyncOverview(): SyncOverview {
  const {user} = useSession();
  const canResolveAny = usePermission('conflicts.resolveAny');
  const state = useStore(useUserServices().state);
  return useMemo(() => {
    const {actions, collections, photos} = state;
    return {
      rejectedRentals: listRejectedRentals(collections.openRentals).filter(
        rental => canResolveAny || rental.lenderUserId === user.id,
      ),
      suffixedPlants: listSuffixedPlants(collections.plants).filter(
        plant => canResolveAny || plant.createdBy === user.id,
      ),
      problemActions: actions.filter(action =>
        needsAttention(getActionStatus(action, state)),
      ),
      pendingActions: actions
        .filter(action => getActionStatus(action, state) === 'pending')
        .map(action => ({
          action,
          subjects: describeSubjects(action.items, collections),
          remainingPhotoCount: action.items.every(isItemAcknowledged)
            ? listUnsentPhotos(action, photos).length
            : undefined,
        })),
    };
  }, [state, canResolveAny, user.id]);
}
