import {
  isMailed,
  type RentalCorrection,
  type RunPreview,
  type RunRequest,
  type RunResult,
  type RunScope,
  type RunSummary,
  type StatementDetail,
  type StatementMailRequest,
  type StatementPage,
  type StatementQuery,
  type StatementRow,
  type VoidRequest,
} from '@frondlet/core/billing';
import {LIMITS} from '@frondlet/core/limits';
import type {MailStatus} from '@frondlet/core/mail';
import {TRANSFER_TIMEOUT_MS} from '../../config';
import type {SharedFile} from '../../services/device/device.types';
import type {ApiClient} from '../../shared/hooks/data';

function getStatementPath(statementId: string): string {
  return `/billing/statements/${encodeURIComponent(statementId)}`;
}

export function fetchRunPreview(
  api: ApiClient,
  query: RunScope,
  signal: AbortSignal,
): Promise<RunPreview> {
  return api.requestJson({
    path: '/billing/preview',
    query,
    signal,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

export function executeRun(
  api: ApiClient,
  body: RunRequest,
): Promise<RunResult> {
  return api.requestJson({
    method: 'POST',
    path: '/billing/runs',
    body,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

export function fetchRuns(
  api: ApiClient,
  signal: AbortSignal,
): Promise<{runs: RunSummary[]}> {
  return api.requestJson({path: '/billing/runs', signal});
}

export function fetchStatements(
  api: ApiClient,
  query: Partial<StatementQuery>,
  signal: AbortSignal,
): Promise<StatementPage> {
  return api.requestJson({path: '/billing/statements', query, signal});
}

/** Lists the run's issued statements that have no mail, or whose latest mail failed. */
export async function fetchUnmailedStatements(
  api: ApiClient,
  runId: string,
  signal: AbortSignal,
): Promise<StatementRow[]> {
  const limit = LIMITS.reportRowCount;
  const rows: StatementRow[] = [];
  for (let offset = 0; offset === rows.length; offset += limit) {
    const page = await fetchStatements(api, {runId, offset, limit}, signal);
    rows.push(...page.rows);
  }
  return rows.filter(
    ({status, mailState}) => status === 'issued' && !isMailed(mailState),
  );
}

export function fetchStatement(
  api: ApiClient,
  statementId: string,
  signal: AbortSignal,
): Promise<StatementDetail> {
  return api.requestJson({path: getStatementPath(statementId), signal});
}

export function downloadStatement(
  api: ApiClient,
  statementId: string,
): Promise<SharedFile> {
  return api.downloadFile({path: `${getStatementPath(statementId)}/pdf`});
}

export function mailStatement(
  api: ApiClient,
  statementId: string,
  body: StatementMailRequest,
): Promise<MailStatus> {
  return api.requestJson({
    method: 'POST',
    path: `${getStatementPath(statementId)}/mails`,
    body,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

export function fetchStatementMails(
  api: ApiClient,
  referenceId: string,
  signal: AbortSignal,
): Promise<{mails: MailStatus[]}> {
  return api.requestJson({path: '/mails', query: {referenceId}, signal});
}

export function voidStatement(
  api: ApiClient,
  statementId: string,
  body: VoidRequest,
): Promise<StatementDetail> {
  return api.requestJson({
    method: 'POST',
    path: `${getStatementPath(statementId)}/void`,
    body,
  });
}

export function correctRental(
  api: ApiClient,
  rentalId: string,
  body: RentalCorrection,
): Promise<void> {
  return api.requestJson({
    method: 'POST',
    path: `/rentals/${rentalId}/corrections`,
    body,
  });
}
