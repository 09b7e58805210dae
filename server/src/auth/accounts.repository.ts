import {sql} from 'kysely';
import type {Database} from '../database/database.types';
import {CURRENT_TIME} from '../database/sqlExpressions';

interface Account {
  userId: string;
  orgId: string;
  passwordHash: string | null;
}

export function findAccountByEmail(
  database: Database,
  email: string,
): Promise<Account | undefined> {
  return database
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.userId', 'users.id')
    .select(['userId', 'orgId', 'passwordHash'])
    .where(sql<boolean>`lower(email) = lower(${email})`)
    .executeTakeFirst();
}

/** Deletes the user's reset codes and every session except `retainedSessionId`. */
export async function revokeCredentials(
  database: Database,
  userId: string,
  retainedSessionId?: string,
): Promise<void> {
  await database
    .deleteFrom('passwordResets')
    .where('userId', '=', userId)
    .execute();
  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', retainedSessionId ?? null)
    .execute();
}

export async function deleteExpiredRows(database: Database): Promise<void> {
  for (const name of ['sessions', 'passwordResets', 'rateLimits'] as const) {
    await database
      .deleteFrom(name)
      .where('expiresAt', '<', CURRENT_TIME)
      .execute();
  }
}

/** Keeps the sessions, so that the user's devices get user_inactive with isErased and clear their data. */
export async function eraseAccount(
  database: Database,
  userId: string,
): Promise<void> {
  await database
    .updateTable('accounts')
    .set({passwordHash: null, lastSyncAt: null})
    .where('userId', '=', userId)
    .execute();
  await database
    .updateTable('sessions')
    .set({lastSyncAt: null})
    .where('userId', '=', userId)
    .execute();
}
