import type {UseQueryResult} from '@tanstack/react-query';
import {
  statementFilterSchema,
  statementQuerySchema,
  type StatementFilter,
  type StatementPage,
} from '@frondlet/core/billing';
import type {ListParams} from '../../../app/navigation/route.types';
import type {TablePaging} from '../../../shared/components/table';
import {
  pickValidParams,
  useTableParams,
} from '../../reports/hooks/useTableParams';
import {createPaging, PAGE_SIZE} from '../paging.utils';
import {useStatementPage} from './useBillingQueries';

const FILTER_NAMES = [
  'search',
  'status',
  'customerId',
  'runId',
  'fromDate',
  'toDate',
] as const;

export interface StatementList {
  filter: StatementFilter;
  activeFilterNames: string[];
  page: UseQueryResult<StatementPage>;
  paging: TablePaging;
  changeFilter: (changes: ListParams) => void;
  resetFilter: () => void;
}

export function useStatementList(): StatementList {
  const [params, changeFilter] = useTableParams();
  const filter = statementFilterSchema.parse({
    order: 'desc',
    ...pickValidParams(params, statementFilterSchema),
  });
  // The URL holds the offset as `cursor`, which every filter control resets.
  const offset = statementQuerySchema.shape.offset
    .catch(0)
    .parse(params.cursor);
  const page = useStatementPage({...filter, offset, limit: PAGE_SIZE});
  return {
    filter,
    activeFilterNames: FILTER_NAMES.filter(name => params[name]),
    page,
    paging: createPaging(offset, page.data?.totalCount ?? 0, nextOffset =>
      changeFilter({cursor: nextOffset > 0 ? String(nextOffset) : undefined}),
    ),
    changeFilter,
    resetFilter: () =>
      changeFilter(
        Object.fromEntries(FILTER_NAMES.map(name => [name, undefined])),
      ),
  };
}
