import {useMemo} from 'react';
import type {CareDueSources} from '@frondlet/core/care';
import {
  useCollection,
  useLatestEntries,
  useSession,
  useSyncStatus,
} from '../../../shared/hooks/data';

/** Returns undefined while the latest entries load, and until the first sync has delivered the rentals. */
export function useCareDueSources(): CareDueSources | undefined {
  const {timeZone, careIntervalDays} = useSession().organisation;
  const plants = useCollection('plants');
  const species = useCollection('species');
  const latestEntries = useLatestEntries();
  const hasRentals = useSyncStatus(
    ({firstSync}) => !firstSync || firstSync.phase === 'history',
  );
  return useMemo(
    () =>
      hasRentals && latestEntries
        ? {
            organisation: {timeZone, careIntervalDays},
            plants,
            species,
            latestEntries,
          }
        : undefined,
    [hasRentals, timeZone, careIntervalDays, plants, species, latestEntries],
  );
}
