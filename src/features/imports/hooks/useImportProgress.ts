import {useQuery} from '@tanstack/react-query';
import {useApi} from '../../../shared/hooks/data';
import {fetchImportProgress} from '../imports.api';

const POLL_INTERVAL_MS = 400;

/** Polls the number of rows that the running import has written. */
export function useImportProgress(): number {
  const api = useApi();
  const {data: storedCount = 0} = useQuery({
    queryKey: ['importProgress'],
    // A host that is not running the import, or has finished it, answers 0.
    queryFn: async ({client, queryKey}) =>
      Math.max(
        (await fetchImportProgress(api)).storedCount,
        client.getQueryData<number>(queryKey) ?? 0,
      ),
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  return storedCount;
}
