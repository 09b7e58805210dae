import {
  statementFilterSchema,
  statementQuerySchema,
  type StatementFilter,
  type StatementPage,
} from '@frondlet/core/billing';
import {DEFAULT_REPORT_PAGE_SIZE} from '@frondlet/core/reports';
import {createOffsetPaging} from '../../../shared/components/table';
import type {TablePageState} from '../../reports/hooks/useTablePage';
import {
  pickValidParams,
  useTableParams,
} from '../../reports/hooks/useTableParams';
import {useStatementPage} from './useBillingQueries';

const FILTER_NAMES = [
  'search',
  'status',
  'customerId',
  'runId',
  'fromDate',
  'toDate',
] as const;

interface StatementList extends TablePageState<StatementPage> {
  filter: StatementFilter;
  activeFilterNames: string[];
}

export function useStatementList(): StatementList {
  const [params, changeParams] = useTableParams();
  const filter = statementFilterSchema.parse({
    order: 'desc',
    ...pickValidParams(params, statementFilterSchema),
  });
  // The URL holds the offset as `cursor`, which every filter control resets.
  const offset = statementQuerySchema.shape.offset
    .catch(0)
    .parse(params.cursor);
  const pageQuery = {...filter, offset, limit: DEFAULT_REPORT_PAGE_SIZE};
  const {
    data: page,
    error,
    isPending,
    isPlaceholderData,
    refetch,
  } = useStatementPage(pageQuery);
  const isOffsetOutOfRange = offset > 0 && page?.rows.length === 0;
  return {
    filter,
    activeFilterNames: [
      ...FILTER_NAMES.filter(name => params[name]),
      ...(isOffsetOutOfRange ? ['cursor'] : []),
    ],
    page,
    isLoading: isPending || isPlaceholderData,
    error,
    retry: () => refetch(),
    paging:
      page &&
      createOffsetPaging(offset, page.totalCount, nextOffset =>
        changeParams({cursor: nextOffset > 0 ? String(nextOffset) : undefined}),
      ),
    pageKey: JSON.stringify(pageQuery),
  };
}
