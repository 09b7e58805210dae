import type {AuditEvent} from '@frondlet/core/audit';
import type {Instant} from '@frondlet/core/dates';
import {enqueuePrepared} from '../database/statements';
import type {DatabaseTransaction} from '../database/database.types';

export async function insertAuditEvents(
  transaction: DatabaseTransaction,
  orgId: string,
  occurredAt: Instant,
  events: readonly AuditEvent[],
): Promise<void> {
  await enqueuePrepared(
    transaction,
    'insert_audit_events',
    `INSERT INTO audit_events (org_id, occurred_at, user_id, action, collection,
       doc_id, conflict_reason, note, previous_values, new_values, subject_ids)
     SELECT $1, $2, * FROM json_to_recordset($3) AS event (
       "userId" uuid, action text, collection text, "docId" uuid,
       "conflictReason" text, note text, "previousValues" json,
       "newValues" json, "subjectIds" uuid[]
     )`,
    [orgId, occurredAt, JSON.stringify(events)],
  );
}
