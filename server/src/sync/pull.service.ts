import {COLLECTIONS} from '@frondlet/core/documents';
import {hasPermission} from '@frondlet/core/permissions';
import {
  DEFAULT_PULL_LIMIT,
  formatClockValue,
  type ParsedPullQuery,
} from '@frondlet/core/sync';
import type {Database} from '../database/database.types';
import type {RequestAuth} from '../http/http.types';
import {selectChanges} from './pull.repository';

/**
 * Returns a PullResponse as JSON text; the stored documents are never parsed.
 * `clock` was read before the documents, so every change up to it is committed.
 */
export async function pullChanges(
  database: Database,
  {orgId, userId, role, clock}: RequestAuth,
  query: ParsedPullQuery,
): Promise<string> {
  const {
    since = 0,
    limit = DEFAULT_PULL_LIMIT,
    collections = COLLECTIONS,
    historySince,
  } = query;
  const requestedBy = hasPermission(role, 'deletionRequests.resolve')
    ? undefined
    : userId;
  const page =
    since < clock
      ? await selectChanges(database, {
          orgId,
          since,
          clock,
          limit,
          collections,
          requestedBy,
          historySince,
        })
      : undefined;
  const nextSince = page?.documentCount === limit ? page.lastClockValue : clock;
  const changes = COLLECTIONS.map(
    collection => `"${collection}":[${page?.[collection] ?? ''}]`,
  );
  return `{"changes":{${changes.join(',')}},"nextSince":"${formatClockValue(nextSince)}","hasMore":${nextSince < clock},"serverTime":"${new Date().toISOString()}"}`;
}
