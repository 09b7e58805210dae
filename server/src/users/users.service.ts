import {randomUUID} from 'node:crypto';
import {createAuditEvent, listChangedFields} from '@frondlet/core/audit';
import type {User, UserFields} from '@frondlet/core/documents';
import type {ListedUser, UserChanges} from '@frondlet/core/users';
import {revokeCredentials} from '../auth/accounts.repository';
import {hashPassword} from '../auth/passwordHashing';
import {isUniqueViolation} from '../database/connection';
import type {Database} from '../database/database.types';
import {runDocumentTransaction, type DocumentTransaction} from '../documents';
import {
  ApiError,
  createConflictError,
  createNotFoundError,
} from '../http/ApiError';
import type {RequestAuth} from '../http/http.types';

type NewUser = Omit<UserFields, 'active'> & {id?: string};

export function createEmailInUseError(): ApiError {
  return createConflictError('email_in_use', 'email already has an account');
}

export function createLastAdminError(userId: string): ApiError {
  return new ApiError(
    'last_admin',
    `user id=${userId} is the organisation's last active admin`,
  );
}

export async function insertUser(
  transaction: DocumentTransaction,
  {id = randomUUID(), displayName, email, role}: NewUser,
  passwordHash: string,
): Promise<User> {
  const {orgId, currentTime} = transaction;
  const user = await transaction
    .writeDocument('users', {
      id,
      orgId,
      displayName,
      email: email.toLowerCase(),
      role,
      active: true,
      createdAt: currentTime,
      updatedAt: currentTime,
    })
    .catch(error => {
      throw isUniqueViolation(error) ? createEmailInUseError() : error;
    });
  await transaction.database
    .insertInto('accounts')
    .values({userId: id, passwordHash})
    .execute();
  await transaction.appendAuditEvents([
    {action: 'create', collection: 'users', docId: id, userId: id},
  ]);
  return user;
}

/** Creates an account without an invitation. */
export async function createUser(
  database: Database,
  fields: NewUser & {orgId: string; password: string},
): Promise<User> {
  const passwordHash = await hashPassword(fields.password);
  return runDocumentTransaction(database, fields.orgId, transaction =>
    insertUser(transaction, fields, passwordHash),
  );
}

/** Lists the users who are not erased: the active ones first, then by name. */
export async function listUsers(
  database: Database,
  orgId: string,
): Promise<ListedUser[]> {
  const rows = await database
    .selectFrom('users')
    .leftJoin('accounts', 'accounts.userId', 'users.id')
    .select(['document', 'lastSyncAt'])
    .where('orgId', '=', orgId)
    .where('erasedAt', 'is', null)
    .orderBy('active', 'desc')
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
  return rows.map(({document, lastSyncAt}) => ({
    ...document,
    lastSyncAt: lastSyncAt ?? undefined,
  }));
}

export async function isLastActiveAdmin(
  database: Database,
  orgId: string,
  userId: string,
): Promise<boolean> {
  const admins = await database
    .selectFrom('users')
    .select('id')
    .where(({and}) => and({orgId, role: 'admin', active: true}))
    .limit(2)
    .execute();
  return admins.length === 1 && admins[0]?.id === userId;
}

/** Pulls hide these documents from staff, so a promoted user's cursor has passed them. */
async function republishDeletionRequests(
  transaction: DocumentTransaction,
): Promise<void> {
  const rows = await transaction.database
    .selectFrom('deletionRequests')
    .select('document')
    .where('orgId', '=', transaction.orgId)
    .execute();
  await transaction.writeDocuments(
    'deletionRequests',
    rows.map(row => row.document),
  );
}

export function updateUser(
  database: Database,
  auth: RequestAuth,
  userId: string,
  changes: UserChanges,
): Promise<User> {
  // The clock lock also serialises two admins who demote each other.
  return runDocumentTransaction(database, auth.orgId, async transaction => {
    const previous = await transaction.loadDocument('users', userId);
    if (!previous || previous.erasedAt) {
      throw createNotFoundError('user', userId);
    }
    const next = {
      ...previous,
      role: changes.role ?? previous.role,
      active: changes.active ?? previous.active,
      updatedAt: transaction.currentTime,
    };
    if (listChangedFields(previous, next).length === 0) {
      return previous;
    }
    if (await isLastActiveAdmin(transaction.database, auth.orgId, userId)) {
      throw createLastAdminError(userId);
    }
    // An inactive user's sessions are kept so that they get user_inactive. Reactivation must not revive them.
    if (next.active && !previous.active) {
      await revokeCredentials(transaction.database, userId);
    }
    if (next.role === 'admin' && previous.role !== 'admin') {
      await republishDeletionRequests(transaction);
    }
    await transaction.appendAuditEvents([
      createAuditEvent({
        action: 'update',
        collection: 'users',
        docId: userId,
        userId: auth.userId,
        previous,
        next,
      }),
    ]);
    return transaction.writeDocument('users', next);
  });
}
