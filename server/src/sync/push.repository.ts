import {COLLECTIONS, type Collection} from '@frondlet/core/documents';
import type {RentalPeriod} from '@frondlet/core/rentals';
import type {
  DocumentReference,
  PushResult,
  RentalHeader,
} from '@frondlet/core/sync';
import {encodeUuidArray, formatJsonLines} from '../database/arrayParameters';
import {enqueuePrepared, queryPrepared} from '../database/statements';
import type {CollectionWrite, DocumentTransaction} from '../documents';
import {ADVANCE_CLOCK_CLAUSE} from '../documents/clock.repository';
import {buildLookupSql} from '../documents/documents.repository';

export type LookupRow =
  | CollectionWrite
  | {collection: 'pushResults'; document: PushResult}
  | {collection: 'rentalHeaders'; document: RentalHeader};

const REFERRERS_SQL = `
  SELECT target.collection AS "targetCollection", target.id AS "targetId",
    referrer.collection, referrer.id AS "docId"
  FROM unnest($2::text[], $3::uuid[]) AS target (collection, id), LATERAL (
    SELECT collection, id FROM (
      SELECT 'plants' AS collection, id, org_id, deleted FROM plants
      WHERE target.collection = 'species' AND species_id = target.id
      UNION ALL SELECT 'rentals', id, org_id, deleted FROM rentals
      WHERE target.collection = 'customers' AND customer_id = target.id
      UNION ALL SELECT 'rentals', id, org_id, deleted FROM rentals
      WHERE target.collection = 'plants' AND plant_id = target.id
      UNION ALL SELECT 'careEntries', id, org_id, deleted FROM care_entries
      WHERE target.collection IN ('plants', 'rentals') AND target.id IN (plant_id, rental_id)
      UNION ALL SELECT 'conditionEntries', id, org_id, deleted FROM condition_entries
      WHERE target.collection IN ('plants', 'rentals') AND target.id IN (plant_id, rental_id)
      UNION ALL SELECT 'rentals', rental.id, rental.org_id, rental.deleted
      FROM condition_entries AS entry JOIN rentals AS rental USING (plant_id)
      WHERE target.collection = 'conditionEntries' AND entry.id = target.id
        AND entry.id IN (out_condition_id, return_condition_id)
      OFFSET 0
    ) AS candidate
    WHERE org_id = $1 AND NOT deleted AND id <> ALL ($4::uuid[]) LIMIT 1
  ) AS referrer`;

function buildResultsSql(ids: string): string {
  return `SELECT 'pushResults' AS collection, result AS document
    FROM unnest(${ids}) AS idempotency_key, LATERAL (
      SELECT result FROM push_results WHERE item_id = idempotency_key AND org_id = $1 OFFSET 0
    ) AS recorded`;
}

/** Every rule that reads a rental goes on to its customer, who may have been erased. */
function buildRentalsSql(
  ids: string,
  columns: string,
  selection: string,
): string {
  return `(WITH rental AS (${buildLookupSql('rentals', ids, `customer_id, ${columns}`)})
    SELECT ${selection} FROM rental
    UNION ALL ${buildLookupSql('customers', 'ARRAY(SELECT DISTINCT customer_id FROM rental)')})`;
}

function buildRentalHeadersSql(ids: string): string {
  return buildRentalsSql(
    ids,
    'id, plant_id, state, deleted',
    `'rentalHeaders' AS collection, (SELECT row_to_json(header) FROM (
       SELECT id, plant_id AS "plantId", customer_id AS "customerId", state, deleted
     ) AS header) AS document`,
  );
}

const BRANCH_BUILDERS = [
  ...COLLECTIONS.map(
    collection => (ids: string) =>
      collection === 'rentals'
        ? buildRentalsSql(ids, 'document', 'collection, document')
        : buildLookupSql(collection, ids),
  ),
  buildRentalHeadersSql,
  buildResultsSql,
];

const lookupSqlByName = new Map<string, string>();

/** Loads recorded results, documents of any collection and rental headers in one round trip. */
export function loadResultsAndDocuments(
  {database, orgId}: DocumentTransaction,
  idempotencyKeys: readonly string[],
  references: readonly DocumentReference<Collection>[],
  headerIds: readonly string[],
): Promise<LookupRow[]> {
  const docIdLists = COLLECTIONS.map((): string[] => []);
  for (const {collection, docId} of references) {
    docIdLists[COLLECTIONS.indexOf(collection)]!.push(docId);
  }
  const idLists = [...docIdLists, headerIds, idempotencyKeys];
  // Opening a table costs more than a lookup in it, so each set of tables has its own statement.
  const usageFlags = idLists.map(ids => Math.sign(ids.length));
  const statementName = `load_push_documents_${usageFlags.join('')}`;
  if (!lookupSqlByName.has(statementName)) {
    const branches = BRANCH_BUILDERS.filter(
      (_, index) => usageFlags[index],
    ).map((buildSql, index) => buildSql(`(SELECT $${index + 2}::uuid[])`));
    lookupSqlByName.set(statementName, branches.join(' UNION ALL '));
  }
  return queryPrepared(
    database,
    statementName,
    lookupSqlByName.get(statementName)!,
    [orgId, ...idLists.filter(ids => ids.length > 0).map(encodeUuidArray)],
  );
}

/** When one of normalizedCodes has a suffix, every suffixed code is loaded, since the next suffix may be taken too. */
export function loadPlantCodes(
  {database, orgId}: DocumentTransaction,
  normalizedCodes: readonly string[],
): Promise<{id: string; normalizedCode: string}[]> {
  return queryPrepared(
    database,
    'load_plant_codes',
    `SELECT id, normalized_code AS "normalizedCode"
     FROM unnest((SELECT $2::text[])) AS requested_code, LATERAL (
       SELECT id, org_id, normalized_code FROM plants
       WHERE normalized_code = requested_code OFFSET 0
     ) AS plant WHERE org_id = $1
     UNION ALL SELECT id, normalized_code FROM plants
     WHERE $3 AND org_id = $1 AND normalized_code LIKE '%~%'`,
    [orgId, normalizedCodes, normalizedCodes.some(code => code.includes('~'))],
  );
}

/** Loads the periods of the plants' active and returned rentals. */
export async function loadRentalPeriods(
  {database, orgId}: DocumentTransaction,
  plantIds: readonly string[],
): Promise<(RentalPeriod & {plantId: string})[]> {
  const rows = await queryPrepared<RentalPeriod & {plantId: string}>(
    database,
    'load_rental_periods',
    `SELECT id, plant_id AS "plantId", state, start_date AS "startDate",
       return_date AS "returnDate", signed_at AS "signedAt", returned_at AS "returnedAt",
       CASE WHEN returned_at > updated_at THEN document ->> 'returnRecordedAt' END AS "returnRecordedAt"
     FROM unnest((SELECT $2::uuid[])) AS requested_id,
       LATERAL (SELECT * FROM rentals WHERE plant_id = requested_id OFFSET 0) AS rental
     WHERE org_id = $1 AND state IN ('active', 'returned')`,
    [orgId, plantIds],
  );
  return rows.map(row => ({
    ...row,
    returnDate: row.returnDate ?? undefined,
    returnedAt: row.returnedAt ?? undefined,
    returnRecordedAt: row.returnRecordedAt ?? undefined,
  }));
}

/** Finds at most one referrer per target, ignoring tombstones and excludedIds. */
export function findReferrers(
  {database, orgId}: DocumentTransaction,
  targets: readonly DocumentReference[],
  excludedIds: readonly string[],
): Promise<
  (DocumentReference & {targetCollection: Collection; targetId: string})[]
> {
  return queryPrepared(database, 'find_referrers', REFERRERS_SQL, [
    orgId,
    targets.map(target => target.collection),
    targets.map(target => target.docId),
    excludedIds,
  ]);
}

/** Until the transaction ends, inserts skip the trigger that would repeat the rules' reference checks. */
export function skipReferenceTrigger({
  database,
}: DocumentTransaction): Promise<void> {
  return enqueuePrepared(
    database,
    'skip_reference_trigger',
    'SET LOCAL frondlet.references_checked = on',
    [],
  );
}

/** Also advances the clock over the staged writes, which saves a round trip. */
export async function insertPushResults(
  transaction: DocumentTransaction,
  resultsByKey: ReadonlyMap<string, PushResult>,
): Promise<void> {
  await enqueuePrepared(
    transaction.database,
    'insert_push_results',
    `${ADVANCE_CLOCK_CLAUSE} INSERT INTO push_results (org_id, item_id, result)
     SELECT $1, unnest((SELECT $4::uuid[])), string_to_table($5, chr(10))::json`,
    [
      transaction.orgId,
      ...transaction.takeClockRange(),
      encodeUuidArray([...resultsByKey.keys()]),
      formatJsonLines([...resultsByKey.values()]),
    ],
  );
}
