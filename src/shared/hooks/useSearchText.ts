import {useEffect, useState} from 'react';
import type {ListParams} from '../../app/navigation/route.types';
import {useRouteParams} from './useAppNavigation';

// Safari refuses more than 100 URL changes in 10 s, which a keyboard-style scanner can exceed.
const URL_UPDATE_DELAY_MS = 300;

/**
 * The text of a list's search field. The route's `search` parameter follows it after
 * a pause, in one change with the constant `dependentParams`.
 */
export function useSearchText(
  dependentParams?: ListParams,
): [string, (searchText: string) => void] {
  const [{search = ''}, setParams] = useRouteParams<'PlantList'>();
  const [pendingText, setPendingText] = useState<string>();
  if (pendingText === search) {
    setPendingText(undefined);
  }

  useEffect(() => {
    if (pendingText === undefined) {
      return undefined;
    }
    const timer = setTimeout(
      () => setParams({...dependentParams, search: pendingText || undefined}),
      URL_UPDATE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [pendingText, setParams, dependentParams]);

  return [pendingText ?? search, setPendingText];
}
