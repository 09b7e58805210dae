import type {AuditLogQuery, AuditLogRow} from '@frondlet/core/audit';
import type {ReportPage} from '@frondlet/core/reports';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../database/database.types';
import type {RequestAuth} from '../http/http.types';
import {createKeysetPage} from '../reports/keyset';
import {getDayStart} from '../reports/reportExpressions';

const FILTER_FIELDS = [
  'action',
  'collection',
  'docId',
  'userId',
  'conflictReason',
] as const;

function selectFromDocument(table: string, column: string): RawBuilder<string> {
  return sql`(SELECT ${sql.ref(column)} FROM ${sql.table(table)}
    WHERE id = event.doc_id AND org_id = event.org_id)`;
}

const DOCUMENT_NAME = sql`CASE event.collection
  WHEN 'organisations' THEN ${selectFromDocument('organisations', 'name')}
  WHEN 'users' THEN ${selectFromDocument('users', 'displayName')}
  WHEN 'species' THEN ${selectFromDocument('species', 'commonName')}
  WHEN 'customers' THEN ${selectFromDocument('customers', 'name')}
  ELSE (SELECT code FROM plants WHERE org_id = event.org_id AND id = CASE event.collection
    WHEN 'plants' THEN event.doc_id
    WHEN 'rentals' THEN ${selectFromDocument('rentals', 'plantId')}
    WHEN 'careEntries' THEN ${selectFromDocument('careEntries', 'plantId')}
    WHEN 'conditionEntries' THEN ${selectFromDocument('conditionEntries', 'plantId')}
  END)
END`;

/** Returns one page, newest first. `source` is audit_events, or a subquery that adds columns to it. */
export async function selectAuditLogPage<Row extends AuditLogRow>(
  database: Database,
  {orgId, timeZone}: RequestAuth,
  query: AuditLogQuery,
  source: RawBuilder<unknown> = sql`audit_events`,
): Promise<ReportPage<Row>> {
  const {fromDate, toDate, cursor, limit} = query;
  const conditions = [
    sql`org_id = ${orgId}`,
    ...FILTER_FIELDS.filter(field => query[field]).map(
      field => sql`${sql.ref(field)} = ${query[field]}`,
    ),
  ];
  if (fromDate) {
    conditions.push(sql`occurred_at >= ${getDayStart(fromDate, timeZone)}`);
  }
  if (toDate) {
    conditions.push(sql`occurred_at < ${getDayStart(toDate, timeZone, 1)}`);
  }
  const matches = sql`${source} AS event WHERE ${sql.join(conditions, sql` AND `)}`;
  const isBackward = cursor?.startsWith('-');
  const cursorCondition = isBackward
    ? sql`id > -${cursor}::bigint`
    : sql`id < ${cursor}`;
  const [page, total] = await Promise.all([
    sql<Row>`
      SELECT event.*, ${DOCUMENT_NAME} AS document_name,
        (SELECT display_name FROM users WHERE id = event.user_id) AS user_name
      FROM ${matches} AND ${cursor ? cursorCondition : sql`true`}
      ORDER BY id ${isBackward ? sql`ASC` : sql`DESC`} LIMIT ${limit + 1}
    `.execute(database),
    sql<{count: string}>`SELECT count(*) FROM ${matches}`.execute(database),
  ]);
  const direction = isBackward ? 'before' : 'after';
  return {
    ...createKeysetPage(
      page.rows,
      limit,
      cursor ? direction : undefined,
      (cursorDirection, {id}) => (cursorDirection === 'after' ? id : `-${id}`),
    ),
    totalCount: Number(total.rows[0]!.count),
  };
}
