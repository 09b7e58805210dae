import {useMemo} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  conflictResolutionSchema,
  findDateOverlap,
  type ConflictResolution,
} from '@frondlet/core/conflicts';
import {hasPermission} from '@frondlet/core/permissions';
import {
  findStatusConflict,
  getResolutionPermission,
  type RentalPeriod,
} from '@frondlet/core/rentals';
import {compareKeys, createSortKey} from '@frondlet/core/text';
import type {PickerOption} from '../../../shared/components';
import {
  ApiError,
  useApi,
  useCollection,
  useHistory,
  useSession,
  useSyncNow,
  type RentalSummary,
} from '../../../shared/hooks/data';
import {
  useAsyncAction,
  type AsyncAction,
} from '../../../shared/hooks/useAsyncAction';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useSaveOrThrow} from '../../../shared/hooks/useSaveOrThrow';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {createCancellation} from '../../rentals/utils/savedDraft.utils';
import {resolveRentalConflict} from '../conflicts.api';

interface ResolutionValues {
  action: ConflictResolution['action'];
  plantId: string;
  startDate: string;
  plannedReturnDate: string;
  returnDate: string;
  note: string;
}

export interface RentalConflict {
  /** The rental that holds or held the plant, if the device has it. */
  otherRental?: RentalSummary;
  canResolve: boolean;
  plantOptions: PickerOption[];
  form: UseFormReturn<ResolutionValues, unknown, ConflictResolution>;
  resolution: AsyncAction;
}

/** Lists the plants that can take over `rental`, those of its species first. */
function usePlantOptions({plantId, returnedAt}: RentalSummary): PickerOption[] {
  const plants = useCollection('plants');
  const species = useCollection('species');
  return useMemo(() => {
    const speciesId = plants.get(plantId)?.speciesId;
    return [...plants.values()]
      .filter(
        plant =>
          plant.id !== plantId && (returnedAt || !findStatusConflict(plant)),
      )
      .map(plant => ({
        value: plant.id,
        label: plant.code,
        description: species.get(plant.speciesId)?.commonName,
        sortKey:
          Number(plant.speciesId !== speciesId) + createSortKey(plant.code),
      }))
      .sort((left, right) => compareKeys(left.sortKey, right.sortKey));
  }, [plants, species, plantId, returnedAt]);
}

export function useRentalConflict(rental: RentalSummary): RentalConflict {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {user} = useSession();
  const api = useApi();
  const syncNow = useSyncNow();
  const saveOrThrow = useSaveOrThrow();
  const requestConfirmation = useConfirm();
  const {documents: plantRentals} = useHistory('rentals', {
    plantId: rental.plantId,
  });
  const form = useSchemaForm<ResolutionValues, ConflictResolution>(
    conflictResolutionSchema,
    {
      action: 'assignPlant',
      plantId: '',
      startDate: rental.startDate ?? '',
      plannedReturnDate: rental.plannedReturnDate ?? '',
      returnDate: rental.returnDate ?? '',
      note: '',
    },
  );

  /** Goes through the outbox, and so works offline. */
  async function cancelRental(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.conflict.cancelDialog.title'),
      message: t('sync.conflict.hint.cancel'),
      confirmLabel: t('sync.conflict.cancelDialog.confirm'),
      cancelLabel: t('sync.conflict.cancelDialog.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveOrThrow({
        kind: 'cancelRental',
        changes: [createCancellation(rental.id)],
      });
    }
  }

  function describeRefusal(details: ApiError['details'] = {}): string {
    const overlap = details.overlap as RentalPeriod | undefined;
    if (overlap?.startDate) {
      const startDate = formatDate(overlap.startDate);
      return overlap.returnDate
        ? t('sync.conflict.refusal.overlap', {
            startDate,
            returnDate: formatDate(overlap.returnDate),
          })
        : t('sync.conflict.refusal.stillRented', {startDate});
    }
    return details.reason === 'invalid_dates'
      ? t('sync.conflict.refusal.invalidDates')
      : t('sync.conflict.refusal.unavailable');
  }

  async function submitResolution(values: ConflictResolution): Promise<void> {
    if (values.action === 'cancel') {
      return cancelRental();
    }
    // The server must hold the draft, and any return that was signed against it.
    await syncNow();
    try {
      await resolveRentalConflict(api, rental.id, values);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'conflict')) {
        throw error;
      }
      form.setError(values.action === 'assignPlant' ? 'plantId' : 'startDate', {
        message: describeRefusal(error.details),
      });
    }
    await syncNow();
  }

  return {
    otherRental:
      findDateOverlap(rental, plantRentals) ??
      plantRentals.find(({state}) => state === 'active'),
    canResolve: hasPermission(
      user.role,
      getResolutionPermission(rental, user.id),
    ),
    plantOptions: usePlantOptions(rental),
    form,
    resolution: useAsyncAction(() => form.handleSubmit(submitResolution)()),
  };
}
