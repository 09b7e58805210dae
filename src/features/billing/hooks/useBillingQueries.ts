import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  RunPreview,
  RunScope,
  RunSummary,
  StatementDetail,
  StatementLine,
  StatementPage,
  StatementQuery,
  StatementRow,
} from '@frondlet/core/billing';
import type {CalendarDate} from '@frondlet/core/dates';
import {useApi, type ApiClient} from '../../../shared/hooks/data';
import {getMailPollInterval} from '../../mail/mail.utils';
import {
  executeRun,
  fetchRunPreview,
  fetchRuns,
  fetchStatement,
  fetchStatements,
  fetchUnmailedStatements,
} from '../billing.api';

export const ROOT_QUERY_KEY = 'billing';
const READY_TOTAL_REFETCH_INTERVAL_MS = 5 * 60_000;

/** A covered screen does not refetch, since a preview is expensive. It does when it is shown again. */
function useBillingQuery<Data>(
  queryKey: readonly unknown[],
  fetchData: (api: ApiClient, signal: AbortSignal) => Promise<Data>,
  options?: Pick<
    UseQueryOptions<Data>,
    'enabled' | 'placeholderData' | 'meta' | 'refetchInterval' | 'gcTime'
  >,
): UseQueryResult<Data> {
  const api = useApi();
  return useQuery({
    queryKey: [ROOT_QUERY_KEY, ...queryKey],
    queryFn: ({signal}) => fetchData(api, signal),
    subscribed: useIsFocused(),
    ...options,
  });
}

export function useRunPreview(
  scope: RunScope,
  isEnabled = true,
): UseQueryResult<RunPreview> {
  return useBillingQuery(
    ['preview', scope],
    (api, signal) => fetchRunPreview(api, scope, signal),
    {enabled: isEnabled},
  );
}

/** Previews every customer, so a sync does not refetch it. Showing the screen, issuing and voiding do. */
export function useReadyTotal(
  periodEndDate: CalendarDate,
): UseQueryResult<RunPreview> {
  return useBillingQuery<RunPreview>(
    ['readyTotal', periodEndDate],
    (api, signal) => fetchRunPreview(api, {periodEndDate}, signal),
    {
      meta: {isImmutable: true},
      refetchInterval: READY_TOTAL_REFETCH_INTERVAL_MS,
    },
  );
}

export function usePreviewLines(
  scope: Required<RunScope>,
): UseQueryResult<StatementLine[]> {
  return useBillingQuery(['previewLines', scope], async api => {
    const {statements} = await executeRun(api, {...scope, dryRun: true});
    return statements.flatMap(statement => statement.lines);
  });
}

export function useRuns(): UseQueryResult<RunSummary[]> {
  return useBillingQuery(
    ['runs'],
    async (api, signal) => (await fetchRuns(api, signal)).runs,
  );
}

export function useStatementPage(
  query: Partial<StatementQuery>,
): UseQueryResult<StatementPage> {
  return useBillingQuery<StatementPage>(
    ['statements', query],
    (api, signal) => fetchStatements(api, query, signal),
    {
      placeholderData: keepPreviousData,
      refetchInterval: ({state}) =>
        getMailPollInterval(state.data?.rows.map(row => row.mailState) ?? []),
    },
  );
}

export function useUnmailedStatements(
  runId: string,
): UseQueryResult<StatementRow[]> {
  return useBillingQuery(
    ['unmailed', runId],
    (api, signal) => fetchUnmailedStatements(api, runId, signal),
    {gcTime: 0},
  );
}

export function useStatement(
  statementId: string,
): UseQueryResult<StatementDetail> {
  return useBillingQuery(['statement', statementId], (api, signal) =>
    fetchStatement(api, statementId, signal),
  );
}

export function useRefreshBilling(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({queryKey: [ROOT_QUERY_KEY]});
}
