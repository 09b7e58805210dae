import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Plant} from '@frondlet/core/documents';
import type {PickerOption} from '../../../shared/components';
import {useCollection, type RentalSummary} from '../../../shared/hooks/data';
import {sortByName} from '../../../shared/utils/textIndex.utils';
import {formatAddressLine} from '../../customers/utils/customer.utils';
import {sortRentals} from '../utils/rentalSort.utils';
import {useActiveRentals} from './useActiveRentals';
import {usePlantSelection, type PlantSelection} from './usePlantSelection';

export interface RentalSelectionValue {
  customerId?: string;
  rentalIds: string[];
}

export interface RentalSelectionOptions {
  value: RentalSelectionValue;
  onChange: (value: RentalSelectionValue) => void;
  isSingle?: boolean;
}

interface RentalSelection {
  /** The customers who have plants now. */
  customerOptions: PickerOption[];
  /** The selected customer's plants, in natural order of their codes. */
  candidates: Plant[];
  candidateIds: ReadonlySet<string>;
  selection: PlantSelection;
  findRental: (plantId: string) => RentalSummary | undefined;
}

/** Selects active rentals of one customer through their plants. The first scanned plant selects its customer. */
export function useRentalSelection({
  value: {customerId, rentalIds},
  onChange,
  isSingle,
}: RentalSelectionOptions): RentalSelection {
  const {t} = useTranslation();
  const plants = useCollection('plants');
  const customers = useCollection('customers');
  const openRentals = useCollection('openRentals');
  const activeRentals = useActiveRentals(customerId);

  const customerOptions = useMemo(() => {
    const customerIds = new Set([customerId]);
    openRentals.forEach(rental => {
      if (rental.state === 'active') {
        customerIds.add(rental.customerId);
      }
    });
    return sortByName(customers, ({name}) => name)
      .filter(({id}) => customerIds.has(id))
      .map(customer => ({
        value: customer.id,
        label: customer.name,
        description: formatAddressLine(customer),
      }));
  }, [customers, openRentals, customerId]);
  const candidates = useMemo(
    () =>
      sortRentals(
        activeRentals,
        {key: 'plantCode', order: 'asc'},
        {plants},
      ).flatMap(rental => plants.get(rental.plantId) ?? []),
    [activeRentals, plants],
  );

  function findRental(plantId: string): RentalSummary | undefined {
    return openRentals.get(plants.get(plantId)?.currentRentalId ?? '');
  }

  const selection = usePlantSelection({
    plantIds: rentalIds.flatMap(id => openRentals.get(id)?.plantId ?? []),
    isSingle,
    onChange: plantIds => {
      const rentals = plantIds.flatMap(plantId => findRental(plantId) ?? []);
      onChange({
        customerId: customerId ?? rentals[0]?.customerId,
        rentalIds: rentals.map(({id}) => id),
      });
    },
    describeRefusal: ({id, code}) => {
      const rental = findRental(id);
      if (!rental) {
        return t('rentals.selection.refusals.notRented', {code});
      }
      return customerId && rental.customerId !== customerId
        ? t('rentals.selection.refusals.otherCustomer', {
            code,
            name: customers.get(rental.customerId ?? '')?.name,
          })
        : undefined;
    },
  });

  return {
    customerOptions,
    candidates,
    candidateIds: useMemo(
      () => new Set(candidates.map(({id}) => id)),
      [candidates],
    ),
    selection,
    findRental,
  };
}
