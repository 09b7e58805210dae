import type {
  ConflictPage,
  ConflictQuery,
  ConflictRow,
} from '@frondlet/core/conflicts';
import {sql} from 'kysely';
import {selectAuditLogPage} from '../audit/auditLog.repository';
import type {Database} from '../database/database.types';
import type {RequestAuth} from '../http/http.types';

// A conflict that needs a person leaves a marker field on its document. Its
// resolution is the next audit event that overwrites the marker.
const CONFLICTS = sql`(
  SELECT conflict.*, resolution.action AS resolution_action, resolution.note AS resolution_note,
    resolution.occurred_at AS resolved_at, resolver.display_name AS resolved_by_name,
    CASE
      WHEN resolution.id IS NOT NULL THEN 'resolved'
      WHEN coalesce(rental.document, plant.document) ->> marker IS NOT NULL THEN 'open'
      ELSE 'automatic'
    END AS status
  FROM audit_events AS conflict
  CROSS JOIN LATERAL (SELECT CASE
    WHEN conflict.conflict_reason IN ('plant_already_rented', 'plant_not_available')
      THEN 'conflictReason'
    WHEN conflict.collection = 'plants' AND conflict.action <> 'conflict' THEN 'requestedCode'
  END AS marker) AS marked
  LEFT JOIN LATERAL (
    SELECT * FROM audit_events
    WHERE doc_id = conflict.doc_id AND org_id = conflict.org_id AND id > conflict.id
      AND action <> 'conflict' AND previous_values ->> marker IS NOT NULL
    ORDER BY id LIMIT 1
  ) AS resolution ON true
  LEFT JOIN users AS resolver ON resolver.id = resolution.user_id
  LEFT JOIN rentals AS rental ON rental.id = conflict.doc_id AND rental.org_id = conflict.org_id
  LEFT JOIN plants AS plant ON plant.id = conflict.doc_id AND plant.org_id = conflict.org_id
  WHERE conflict.conflict_reason IS NOT NULL
)`;

export function selectConflictPage(
  database: Database,
  auth: RequestAuth,
  {status, ...query}: ConflictQuery,
): Promise<ConflictPage> {
  return selectAuditLogPage<ConflictRow>(
    database,
    auth,
    query,
    status
      ? sql`(SELECT * FROM ${CONFLICTS} AS conflict WHERE status = ${status})`
      : CONFLICTS,
  );
}
