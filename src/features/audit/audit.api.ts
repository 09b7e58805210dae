import type {AuditLogPage} from '@frondlet/core/audit';
import type {ConflictPage} from '@frondlet/core/conflicts';
import type {ApiClient, QueryParameters} from '../../shared/hooks/data';

export interface AuditPages {
  '/audit-log': AuditLogPage;
  '/conflicts': ConflictPage;
}

export function fetchAuditPage<Path extends keyof AuditPages>(
  api: ApiClient,
  path: Path,
  query: QueryParameters,
  signal: AbortSignal,
): Promise<AuditPages[Path]> {
  return api.requestJson({path, query, signal});
}
