import type {
  RentalCorrection,
  RunPreview,
  RunRequest,
  RunResult,
  RunScope,
  RunSummary,
  StatementDetail,
  StatementPage,
  StatementQuery,
  VoidRequest,
} from '@frondlet/core/billing';
import type {MailRequest, MailStatus} from '@frondlet/core/mail';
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
  body: MailRequest,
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
