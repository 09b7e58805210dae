import type {Instant} from '@frondlet/core/dates';
import {COLLECTIONS, type Collection} from '@frondlet/core/documents';
import {parseClockValue} from '@frondlet/core/sync';
import type {Pool} from 'pg';
import {streamPrepared} from '../database/statements';
import {TABLE_NAMES} from '../documents';

export interface ChangeFilter {
  orgId: string;
  /** Exclusive lower bound. */
  since: number;
  /** Inclusive upper bound. */
  clock: number;
  limit: number;
  collections: readonly Collection[];
  /** Restricts the deletion requests to those of one user. */
  requestedBy?: string;
  historySince?: Instant;
}

/** Consecutive documents of one collection. */
export interface ChangeChunk {
  /** An index into COLLECTIONS. */
  collectionIndex: number;
  /** The stored JSON texts, joined by commas. */
  documents: string;
  documentCount: number;
  lastClockValue: number;
}

// A row per document costs Node an object each. A row per collection costs both sides
// megabyte allocations, and nothing can be sent until the last document has been read.
const DOCUMENTS_PER_CHUNK = 25;

// A rewritten row counts from its server time: an earlier page may have delivered
// its previous version, which the client would otherwise keep for ever.
const IS_RECENT =
  'updated_at >= $7 OR (version > 1 AND server_updated_at >= $8)';

function buildEntryCondition(collection: Collection): string {
  return `${IS_RECENT} OR id IN (
    SELECT (
      SELECT id FROM ${TABLE_NAMES[collection]} AS entry
      WHERE plant_id = plant.id AND entry.org_id = plant.org_id AND NOT deleted
      ORDER BY captured_at DESC LIMIT 1
    ) FROM plants AS plant WHERE org_id = $1 AND NOT deleted
  )`;
}

const HISTORY_CONDITIONS: Partial<Record<Collection, string>> = {
  rentals: `${IS_RECENT} OR state IN ('draft', 'active')`,
  careEntries: buildEntryCondition('careEntries'),
  conditionEntries: buildEntryCondition('conditionEntries'),
};

const VISIBILITY_CONDITIONS: Partial<Record<Collection, string>> = {
  // Anonymised requests go to everyone, which replaces the notes on a former admin's device.
  deletionRequests: `$6::uuid IS NULL OR requested_by = $6 OR subject_id IN (
    SELECT subject_id FROM deletion_requests WHERE org_id = $1 AND state = 'completed'
  )`,
};

function buildChangesSql(
  conditions: Partial<Record<Collection, string>>,
): string {
  // The scalar subqueries hide the values from the planner. It then always merges
  // ordered index scans, and never sorts a whole table because of outdated statistics.
  // `server_updated_at > 0` is the predicate of those indexes.
  const branches = COLLECTIONS.map(
    (collection, index) => `(
      SELECT ${index} AS collection_index, server_updated_at, document
      FROM ${TABLE_NAMES[collection]}
      WHERE org_id = $1 AND server_updated_at > 0 AND '${collection}' = ANY ($5::text[])
        AND server_updated_at > (SELECT $2::bigint) AND server_updated_at <= (SELECT $3::bigint)
        AND (${conditions[collection] ?? 'true'})
      ORDER BY server_updated_at LIMIT (SELECT $4::integer)
    )`,
  );
  return `
    SELECT collection_index AS "collectionIndex", string_agg(document::text, ',') AS documents,
      count(*)::integer AS "documentCount", max(server_updated_at)::float8 AS "lastClockValue"
    FROM (
      SELECT *, row_number() OVER (ORDER BY server_updated_at ROWS CURRENT ROW) / ${DOCUMENTS_PER_CHUNK} AS chunk_index
      FROM (
        SELECT * FROM (${branches.join(' UNION ALL ')}) AS change
        ORDER BY server_updated_at LIMIT (SELECT $4::integer)
      ) AS page
      ORDER BY collection_index, chunk_index, server_updated_at
    ) AS sorted_page
    GROUP BY collection_index, chunk_index ORDER BY collection_index, chunk_index`;
}

const CHANGES_SQL = buildChangesSql(VISIBILITY_CONDITIONS);
const RECENT_CHANGES_SQL = buildChangesSql({
  ...VISIBILITY_CONDITIONS,
  ...HISTORY_CONDITIONS,
});

/** Selects the first `limit` changes in clock order, and passes them to `onChunk` collection by collection. */
export function streamChanges(
  pool: Pool,
  filter: ChangeFilter,
  onChunk: (chunk: ChangeChunk) => void,
): Promise<void> {
  const {orgId, since, clock, limit, collections, historySince} = filter;
  const values = [orgId, since, clock, limit, collections, filter.requestedBy];
  const statement =
    historySince === undefined
      ? {name: 'select_changes', text: CHANGES_SQL, values}
      : {
          name: 'select_recent_changes',
          text: RECENT_CHANGES_SQL,
          values: [...values, historySince, parseClockValue(historySince)],
        };
  return streamPrepared(pool, statement, onChunk);
}
