import type * as z from 'zod';
import type {ListParams} from '../../../app/navigation/route.types';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';

export const FIRST_PAGE_PARAMS = {page: undefined, cursor: undefined};

/** The table's URL parameters, and a function that changes some and returns to the first page. */
export function useTableParams(): [ListParams, (changes: ListParams) => void] {
  const [params, setParams] = useRouteParams<'PlantList'>();
  return [params, changes => setParams({...FIRST_PAGE_PARAMS, ...changes})];
}

/** Returns the parameters that `schema` accepts, so that a malformed URL still shows a table. */
export function pickValidParams(
  params: ListParams,
  schema: z.ZodObject<Record<string, z.ZodType>>,
): ListParams {
  return Object.fromEntries(
    Object.entries(schema.shape)
      .filter(
        ([name, valueSchema]) =>
          params[name] && valueSchema.safeParse(params[name]).success,
      )
      .map(([name]) => [name, params[name]]),
  );
}
