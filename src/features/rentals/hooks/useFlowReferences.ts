import {useMemo} from 'react';
import {useCollection, useSession, useToday} from '../../../shared/hooks/data';
import type {FlowReferences} from '../flow.types';

export function useFlowReferences(): FlowReferences {
  const {organisation} = useSession();
  const today = useToday();
  const plants = useCollection('plants');
  const species = useCollection('species');
  const customers = useCollection('customers');
  const openRentals = useCollection('openRentals');
  return useMemo(
    () => ({organisation, today, plants, species, customers, openRentals}),
    [organisation, today, plants, species, customers, openRentals],
  );
}
