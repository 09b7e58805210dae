import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {addCalendarDays, type CalendarDate} from '@frondlet/core/dates';
import {
  useCollection,
  useToday,
  type RentalSummary,
} from '../../../shared/hooks/data';
import {
  useAppNavigation,
  useRouteParams,
} from '../../../shared/hooks/useAppNavigation';
import {
  useAsyncAction,
  type AsyncAction,
} from '../../../shared/hooks/useAsyncAction';
import {useDiscardGuard} from '../../../shared/hooks/useDiscardGuard';
import {useSaveOrThrow} from '../../../shared/hooks/useSaveOrThrow';
import {useToast} from '../../../shared/hooks/useToast';
import {getLatestDate} from '../utils/rentalDates.utils';
import type {RentalSelectionValue} from './useRentalSelection';

export interface ExtendRentalsForm {
  /** True when the route names the rental, so that there is nothing to select. */
  isRentalFixed: boolean;
  selectionValue: RentalSelectionValue;
  rentals: RentalSummary[];
  plannedReturnDate: CalendarDate | undefined;
  /** The first day that an extension adds. */
  firstAddedDate: CalendarDate;
  minimumDate: CalendarDate | undefined;
  placement: string;
  /** The selected rentals that already run longer, and so stay as they are. */
  unchangedCount: number;
  canSave: boolean;
  save: AsyncAction;
  setSelectionValue: (value: RentalSelectionValue) => void;
  setPlannedReturnDate: (date: CalendarDate | undefined) => void;
  setPlacement: (placement: string) => void;
}

export function useExtendRentals(): ExtendRentalsForm {
  const {t} = useTranslation();
  const [{rentalId, customerId}] = useRouteParams<'ExtendRentals'>();
  const {goBack} = useAppNavigation();
  const showToast = useToast();
  const saveOrThrow = useSaveOrThrow();
  const today = useToday();
  const openRentals = useCollection('openRentals');
  const [selectionValue, setSelectionValue] = useState<RentalSelectionValue>({
    customerId,
    rentalIds: rentalId ? [rentalId] : [],
  });
  const [plannedReturnDate, setPlannedReturnDate] = useState<CalendarDate>();
  const [placement, setPlacement] = useState<string>();
  const isRentalFixed = rentalId !== undefined;
  const hasInput = plannedReturnDate !== undefined || placement !== undefined;
  const {disableGuard} = useDiscardGuard(hasInput);

  const rentals = selectionValue.rentalIds
    .flatMap(id => openRentals.get(id) ?? [])
    .filter(rental => rental.state === 'active');
  const minimumDate = getLatestDate(rentals.map(rental => rental.startDate));
  const latestEndDate = getLatestDate([
    today,
    ...rentals.map(rental => rental.plannedReturnDate),
  ]);
  // One rental may be shortened on purpose; among several, none is shortened by accident.
  const changedRentals = rentals.filter(
    rental =>
      rentals.length === 1 ||
      !plannedReturnDate ||
      (rental.plannedReturnDate ?? '') < plannedReturnDate,
  );

  const save = useAsyncAction(async () => {
    await saveOrThrow({
      kind: 'extendRental',
      changes: changedRentals.map(({id}) => ({
        op: 'upsert',
        collection: 'rentals',
        docId: id,
        fields: {
          ...(plannedReturnDate && {plannedReturnDate}),
          ...(placement !== undefined && {placement}),
        },
      })),
    });
    disableGuard();
    showToast(t('rentals.extend.saved', {count: changedRentals.length}));
    goBack();
  });

  return {
    isRentalFixed,
    selectionValue,
    rentals,
    plannedReturnDate,
    firstAddedDate: addCalendarDays(latestEndDate ?? today, 1),
    minimumDate,
    placement: placement ?? rentals[0]?.placement ?? '',
    unchangedCount: rentals.length - changedRentals.length,
    canSave:
      hasInput &&
      changedRentals.length > 0 &&
      !(plannedReturnDate && minimumDate && plannedReturnDate < minimumDate),
    save,
    setSelectionValue,
    setPlannedReturnDate,
    setPlacement,
  };
}
