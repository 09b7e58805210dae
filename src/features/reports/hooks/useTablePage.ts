import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {
  DEFAULT_REPORT_PAGE_SIZE,
  type ReportPage,
} from '@frondlet/core/reports';
import type {TablePaging} from '../../../shared/components/table';
import {
  getErrorCode,
  useApi,
  type ApiClient,
  type QueryParameters,
} from '../../../shared/hooks/data';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';
import {useDeferredFocus} from '../../../shared/hooks/useDeferredFocus';
import {FIRST_PAGE_PARAMS} from './useTableParams';

export interface TablePageState<Page = ReportPage<unknown>> {
  /** The previous page, while `isLoading`. */
  page?: Page;
  isLoading: boolean;
  error: unknown;
  retry: () => void;
  paging?: TablePaging;
  /** Identifies the query and the page. */
  pageKey: string;
}

type PageFetcher<Name, Page> = (
  api: ApiClient,
  tableName: Name,
  query: QueryParameters,
  signal: AbortSignal,
) => Promise<Page>;

/** Loads the page of `query` that the URL's `cursor` selects. */
export function useTablePage<
  Name extends string,
  Page extends ReportPage<unknown>,
>(
  tableName: Name,
  query: QueryParameters,
  fetchPage: PageFetcher<Name, Page>,
): TablePageState<Page> {
  const api = useApi();
  const [{cursor, page: pageText}, setParams] = useRouteParams<'PlantList'>();
  const pageQuery = {...query, cursor, limit: DEFAULT_REPORT_PAGE_SIZE};
  const {data, error, isPending, isPlaceholderData, refetch} = useQuery({
    queryKey: ['table', tableName, pageQuery],
    queryFn: ({signal}) => fetchPage(api, tableName, pageQuery, signal),
    placeholderData: keepPreviousData,
    enabled: useDeferredFocus(),
  });
  const page = data as Page | undefined;
  const isLoading = isPending || isPlaceholderData;
  const pageNumber = cursor
    ? Math.max(2, Math.floor(Number(pageText)) || 0)
    : 1;
  const isCursorObsolete =
    cursor !== undefined &&
    (getErrorCode(error) === 'invalid_request' ||
      (!isLoading && page?.previousCursor === null));

  useEffect(() => {
    if (isCursorObsolete) {
      setParams(FIRST_PAGE_PARAMS);
    }
  }, [isCursorObsolete, setParams]);

  function createPageHandler(
    targetCursor: string | null,
    targetNumber: number,
  ): (() => void) | undefined {
    const targetParams =
      targetCursor && targetNumber > 1
        ? {page: String(targetNumber), cursor: targetCursor}
        : FIRST_PAGE_PARAMS;
    // The button stays enabled while loading, because disabling it would drop the keyboard focus.
    return targetCursor
      ? () => isLoading || setParams(targetParams)
      : undefined;
  }

  return {
    page,
    isLoading,
    error,
    retry: () => refetch(),
    paging: page && {
      offset: (pageNumber - 1) * DEFAULT_REPORT_PAGE_SIZE,
      rowCount: page.rows.length,
      totalCount: page.totalCount,
      onPrevious: createPageHandler(page.previousCursor, pageNumber - 1),
      onNext: createPageHandler(page.nextCursor, pageNumber + 1),
    },
    pageKey: JSON.stringify(pageQuery),
  };
}
