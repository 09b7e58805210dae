import type {UseQueryResult} from '@tanstack/react-query';
import {
  statementQuerySchema,
  type StatementFilter,
  type StatementPage,
} from '@frondlet/core/billing';
import type {ListParams} from '../../../app/navigation/route.types';
import type {TablePaging} from '../../../shared/components/table';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';
import {createPaging, PAGE_SIZE, parseStatementFilter} from '../billing.utils';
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
  isFiltered: boolean;
  page: UseQueryResult<StatementPage>;
  paging: TablePaging;
  changeFilter: (changes: ListParams) => void;
  resetFilter: () => void;
}

export function useStatementList(): StatementList {
  const [params, setParams] = useRouteParams<'Billing'>();
  const filter = parseStatementFilter(params);
  const offset = statementQuerySchema.shape.offset
    .catch(0)
    .parse(params.offset);
  const page = useStatementPage({...filter, offset, limit: PAGE_SIZE});

  function changeFilter(changes: ListParams): void {
    setParams({...changes, offset: undefined});
  }

  return {
    filter,
    isFiltered: offset > 0 || FILTER_NAMES.some(name => filter[name]),
    page,
    paging: createPaging(offset, page.data?.totalCount ?? 0, nextOffset =>
      setParams({offset: nextOffset > 0 ? String(nextOffset) : undefined}),
    ),
    changeFilter,
    resetFilter: () =>
      changeFilter(
        Object.fromEntries(FILTER_NAMES.map(name => [name, undefined])),
      ),
  };
}
