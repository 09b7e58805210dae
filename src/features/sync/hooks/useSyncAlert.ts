import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {RouteTarget} from '../../../app/navigation/route.types';
import {getConflictReason} from '../../../services/outbox/outbox.utils';
import {
  getActionStatus,
  listConflictItems,
  listRejectedRentals,
} from '../../../services/sync/attention.utils';
import {
  useCollection,
  useDocument,
  useSession,
  useSignedInState,
  useUserServices,
} from '../../../shared/hooks/data';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';

export interface SyncAlert {
  tone: 'danger' | 'warning';
  title: string;
  message: string;
  openDetails: () => void;
  dismissAlert: () => void;
}

/** Returns the most urgent problem that the user has not dismissed since the app started. */
export function useSyncAlert(): SyncAlert | undefined {
  const {t} = useTranslation();
  const {navigateTo} = useAppNavigation();
  const {user} = useSession();
  const {state} = useUserServices();
  const [dismissedKeys, setDismissedKeys] = useState<string[]>([]);
  const remainingDays = useSignedInState(
    sessionState => sessionState.remainingOfflineDays,
  );
  const openRentals = useCollection('openRentals');
  const rentals = useMemo(
    () => listRejectedRentals(openRentals),
    [openRentals],
  ).filter(
    ({id, lenderUserId}) =>
      lenderUserId === user.id && !dismissedKeys.includes(id),
  );
  const [rental] = rentals;
  const plant = useDocument('plants', rental?.plantId);
  const action = useStore(state, current =>
    current.actions.find(
      candidate =>
        candidate.attempts > 0 &&
        !dismissedKeys.includes(candidate.id) &&
        ['failed', 'conflict'].includes(getActionStatus(candidate, current)),
    ),
  );

  function createHandlers(
    keys: string[],
    target: RouteTarget = {name: 'SyncStatus'},
  ): Pick<SyncAlert, 'openDetails' | 'dismissAlert'> {
    const dismissAlert = (): void =>
      setDismissedKeys([...dismissedKeys, ...keys]);
    return {
      dismissAlert,
      openDetails: () => {
        dismissAlert();
        navigateTo(target);
      },
    };
  }

  if (rental?.conflictReason) {
    return {
      tone: 'danger',
      title: t(`errors.${rental.conflictReason}`),
      message: t('sync.alert.rejectedRentals', {
        count: rentals.length,
        code: plant?.code ?? '',
      }),
      ...createHandlers(
        rentals.map(({id}) => id),
        rentals.length === 1
          ? {name: 'RentalConflict', params: {rentalId: rental.id}}
          : undefined,
      ),
    };
  }
  if (action) {
    const [reason] = listConflictItems(action, state.getState()).map(
      getConflictReason,
    );
    return {
      tone: reason ? 'warning' : 'danger',
      title: t('sync.alert.notApplied', {
        action: t(`sync.kind.${action.kind}`),
      }),
      message: reason ? t(`errors.${reason}`) : t('sync.alert.failed'),
      ...createHandlers([action.id]),
    };
  }
  const planKey = `plan/${remainingDays}`;
  if (remainingDays !== undefined && !dismissedKeys.includes(planKey)) {
    return {
      tone: 'warning',
      title: t('sync.plan.title'),
      message: t('sync.plan.message', {count: remainingDays}),
      ...createHandlers([planKey]),
    };
  }
  return undefined;
}
