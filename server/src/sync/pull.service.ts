import type {Readable} from 'node:stream';
import {COLLECTIONS} from '@frondlet/core/documents';
import {hasPermission} from '@frondlet/core/permissions';
import {
  DEFAULT_PULL_LIMIT,
  formatClockValue,
  type ParsedPullQuery,
} from '@frondlet/core/sync';
import type {Pool} from 'pg';
import type {RequestAuth} from '../http/http.types';
import {createTextResponse} from '../http/textResponse';
import {streamChanges, type ChangeFilter} from './pull.repository';

/** The text that precedes each collection's documents. */
const ARRAY_OPENINGS = COLLECTIONS.map(
  (collection, index) =>
    `${index === 0 ? '{"changes":{' : '],'}"${collection}":[`,
);
const EMPTY_CHANGES = ARRAY_OPENINGS.join('');

function formatEnding(nextSince: number, clock: number): string {
  return `]},"nextSince":"${formatClockValue(nextSince)}","hasMore":${nextSince < clock},"serverTime":"${new Date().toISOString()}"}`;
}

async function writePage(
  pool: Pool,
  filter: ChangeFilter,
  writeText: (text: string) => void,
): Promise<void> {
  const {limit, clock} = filter;
  let openedCount = 0;
  let documentCount = 0;
  let lastClockValue = 0;
  await streamChanges(pool, filter, chunk => {
    const openings = ARRAY_OPENINGS.slice(
      openedCount,
      chunk.collectionIndex + 1,
    );
    writeText((openings.join('') || ',') + chunk.documents);
    openedCount += openings.length;
    documentCount += chunk.documentCount;
    lastClockValue = Math.max(lastClockValue, chunk.lastClockValue);
  });
  writeText(
    ARRAY_OPENINGS.slice(openedCount).join('') +
      formatEnding(documentCount === limit ? lastClockValue : clock, clock),
  );
}

/**
 * Returns a PullResponse as JSON text; the stored documents are never parsed.
 * `clock` was read before the documents, so every change up to it is committed.
 */
export function pullChanges(
  pool: Pool,
  {orgId, userId, role, clock}: RequestAuth,
  query: ParsedPullQuery,
): string | Promise<string | Readable> {
  const {
    since = 0,
    limit = DEFAULT_PULL_LIMIT,
    collections = COLLECTIONS,
    historySince,
  } = query;
  if (since >= clock) {
    return EMPTY_CHANGES + formatEnding(clock, clock);
  }
  const requestedBy = hasPermission(role, 'deletionRequests.resolve')
    ? undefined
    : userId;
  const filter = {
    orgId,
    since,
    clock,
    limit,
    collections,
    requestedBy,
    historySince,
  };
  return createTextResponse(writeText => writePage(pool, filter, writeText));
}
