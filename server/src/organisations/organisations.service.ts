import {randomUUID} from 'node:crypto';
import {createAuditEvent, listChangedFields} from '@frondlet/core/audit';
import type {Organisation, OrganisationFields} from '@frondlet/core/documents';
import {assertCurrencyUnlocked} from '../billing/statements.service';
import type {Database} from '../database/database.types';
import {
  loadDocument,
  runDocumentTransaction,
  type DocumentTransaction,
} from '../documents';
import {createNotFoundError} from '../http/ApiError';
import {assertKnownRegionalSettings} from './regionalSettings';

const DEFAULT_CARE_INTERVAL_DAYS = 14;

export type NewOrganisation = Partial<OrganisationFields> &
  Pick<OrganisationFields, 'name' | 'timeZone' | 'currency'>;

export async function loadOrganisation(
  database: Database,
  orgId: string,
): Promise<Organisation> {
  const organisation = await loadDocument(
    database,
    orgId,
    'organisations',
    orgId,
  );
  if (!organisation) {
    throw createNotFoundError('organisation', orgId);
  }
  return organisation;
}

export function listOrganisations(
  database: Database,
): Promise<{orgId: string; name: string; planActive: boolean}[]> {
  return database
    .selectFrom('organisations')
    .select(['orgId', 'name', 'planActive'])
    .orderBy('name')
    .execute();
}

/** Creates the transaction's organisation, with an active plan. */
export function insertOrganisation(
  transaction: DocumentTransaction,
  fields: NewOrganisation,
): Promise<Organisation> {
  return transaction.writeDocument('organisations', {
    careIntervalDays: DEFAULT_CARE_INTERVAL_DAYS,
    ...fields,
    id: transaction.orgId,
    planActive: true,
    planCheckedAt: transaction.currentTime,
    updatedAt: transaction.currentTime,
  });
}

export function createOrganisation(
  database: Database,
  {id = randomUUID(), ...fields}: NewOrganisation & {id?: string},
): Promise<Organisation> {
  return runDocumentTransaction(database, id, transaction =>
    insertOrganisation(transaction, fields),
  );
}

/** `userId` is absent for an operator's command. */
export async function updateOrganisation(
  database: Database,
  {orgId, userId}: {orgId: string; userId?: string},
  changes: Partial<OrganisationFields & {planActive: boolean}>,
): Promise<Organisation> {
  await assertKnownRegionalSettings(database, changes);
  return runDocumentTransaction(database, orgId, async transaction => {
    const previous = await loadOrganisation(transaction.database, orgId);
    const next = {...previous, ...changes, updatedAt: transaction.currentTime};
    if (listChangedFields(previous, next).length === 0) {
      return previous;
    }
    if (next.currency !== previous.currency) {
      await assertCurrencyUnlocked(transaction);
    }
    await transaction.appendAuditEvents([
      createAuditEvent({
        action: 'update',
        collection: 'organisations',
        docId: orgId,
        userId,
        previous,
        next,
      }),
    ]);
    return transaction.writeDocument('organisations', next);
  });
}
