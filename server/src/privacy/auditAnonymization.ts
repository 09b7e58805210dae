import type {FieldValues} from '@frondlet/core/audit';
import type {Collection} from '@frondlet/core/documents';
import {anonymizeValues, listMediaIds} from '@frondlet/core/erasure';
import {sql} from 'kysely';
import type {DatabaseTransaction} from '../database/database.types';
import {loadDocuments} from '../documents';

/**
 * Anonymises the events, conflicts included, that concern `subjectId` or one of
 * `docIds`. Returns the ids of the media that those events referenced, except
 * those that another customer's rental still holds.
 */
export async function anonymizeAuditEvents(
  transaction: DatabaseTransaction,
  orgId: string,
  subjectId: string,
  docIds: readonly string[],
): Promise<string[]> {
  const events = await transaction
    .selectFrom('auditEvents')
    .select(['id', 'collection', 'docId', 'previousValues', 'newValues'])
    .where('orgId', '=', orgId)
    .where(
      sql<boolean>`(doc_id = ANY(${[subjectId, ...docIds]}) OR ${subjectId} = ANY(subject_ids))`,
    )
    .execute();
  const mediaIds = new Set<string>();
  const anonymizeVersion = (
    collection: Collection,
    values: FieldValues | null,
  ): FieldValues | null => {
    // A rental that changed its customer has one version of each customer.
    if (!values || (values.customerId ?? subjectId) !== subjectId) {
      return values;
    }
    listMediaIds(values).forEach(mediaId => mediaIds.add(mediaId));
    return anonymizeValues(collection, values);
  };
  const anonymizedEvents = events.map(event => ({
    id: event.id,
    previous_values: anonymizeVersion(event.collection, event.previousValues),
    new_values: anonymizeVersion(event.collection, event.newValues),
  }));
  await sql`
    UPDATE audit_events AS event
    SET previous_values = input.previous_values, new_values = input.new_values, note = NULL
    FROM json_to_recordset(${JSON.stringify(anonymizedEvents)})
      AS input (id bigint, previous_values json, new_values json)
    WHERE event.org_id = ${orgId} AND event.id = input.id
  `.execute(transaction);
  const rentalIds = events.map(event => event.docId);
  for (const rental of await loadDocuments(
    transaction,
    orgId,
    'rentals',
    rentalIds,
  )) {
    if (rental.customerId !== subjectId) {
      listMediaIds(rental).forEach(mediaId => mediaIds.delete(mediaId));
    }
  }
  return [...mediaIds];
}
