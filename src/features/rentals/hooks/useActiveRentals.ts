import {useMemo} from 'react';
import {useCollection, type RentalSummary} from '../../../shared/hooks/data';

export function useActiveRentals(
  customerId: string | undefined,
): readonly RentalSummary[] {
  const openRentals = useCollection('openRentals');
  return useMemo(
    () =>
      [...openRentals.values()].filter(
        rental => rental.state === 'active' && rental.customerId === customerId,
      ),
    [openRentals, customerId],
  );
}
