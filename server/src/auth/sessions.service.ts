import type {LoginRequest, SessionResponse} from '@frondlet/core/auth';
import type {Organisation, User} from '@frondlet/core/documents';
import type {Database} from '../database/database.types';
import {addToCurrentTime, CURRENT_TIME} from '../database/sqlExpressions';
import {runDocumentTransaction, type DocumentTransaction} from '../documents';
import {ApiError} from '../http/ApiError';
import type {ServerContext} from '../http/http.types';
import {loadOrganisation} from '../organisations/organisations.service';
import {findAccountByEmail} from './accounts.repository';
import {AttemptCounter} from './AttemptCounter';
import {assertAccountUsable} from './authHook';
import {verifyPassword} from './passwordHashing';
import {
  deriveNextRefreshToken,
  generateRefreshToken,
  hashToken,
  signAccessToken,
} from './tokens';

/** Each refresh extends the session by this duration. */
export const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60_000;

export type Session = Required<SessionResponse>;

/** Throws if the user or the plan is inactive. */
function issueSession(
  tokenSecret: string,
  refreshToken: string,
  row: {id: string; user: User; organisation: Organisation},
): Session {
  const {id, user, organisation} = row;
  assertAccountUsable({...user, planActive: organisation.planActive});
  return {
    accessToken: signAccessToken(tokenSecret, id),
    refreshToken,
    user,
    organisation: {...organisation, planCheckedAt: new Date().toISOString()},
  };
}

/** Starts a session for a user whose identity the caller has verified. */
export async function startSession(
  transaction: DocumentTransaction,
  tokenSecret: string,
  user: User,
): Promise<Session> {
  const refreshToken = generateRefreshToken();
  const {id} = await transaction.database
    .insertInto('sessions')
    .values({
      userId: user.id,
      tokenHash: hashToken(refreshToken),
      expiresAt: addToCurrentTime(SESSION_LIFETIME_MS),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueSession(tokenSecret, refreshToken, {
    id,
    user: await transaction.writeDocument('users', {
      ...user,
      lastSignInAt: transaction.currentTime,
    }),
    organisation: await loadOrganisation(transaction.database, user.orgId),
  });
}

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'email or password is wrong');
}

export async function signIn(
  context: ServerContext,
  {email, password}: LoginRequest,
  clientAddress: string,
): Promise<Session> {
  const {database, settings} = context;
  const account = await findAccountByEmail(database, email);
  const isVerified = await new AttemptCounter(context, 'wrongPassword', [
    email,
    clientAddress,
  ]).limitFailures(() => verifyPassword(account?.passwordHash, password));
  if (!account || !isVerified) {
    throw createCredentialsError();
  }
  return runDocumentTransaction(database, account.orgId, async transaction => {
    // A concurrent reset either changed the hash already, or waits for this lock and then ends the new session.
    const {document: user} = await transaction.database
      .selectFrom('accounts')
      .innerJoin('users', 'users.id', 'accounts.userId')
      .select('users.document')
      .where('userId', '=', account.userId)
      .where('passwordHash', '=', account.passwordHash)
      .forShare('accounts')
      .executeTakeFirstOrThrow(() => createCredentialsError());
    return startSession(transaction, settings.tokenSecret, user);
  });
}

/** Rotates the refresh token. `refreshToken` stays valid until its successor is first used. */
export function refreshSession(
  {database, settings: {tokenSecret}}: ServerContext,
  refreshToken: string,
): Promise<Session> {
  const tokenHash = hashToken(refreshToken);
  const nextToken = deriveNextRefreshToken(tokenSecret, refreshToken);
  return database.transaction().execute(async transaction => {
    const row = await transaction
      .updateTable('sessions')
      .from(['users', 'organisations'])
      .set({
        previousTokenHash: tokenHash,
        tokenHash: hashToken(nextToken),
        expiresAt: addToCurrentTime(SESSION_LIFETIME_MS),
      })
      .where(({or}) => or({tokenHash, previousTokenHash: tokenHash}))
      .where('expiresAt', '>', CURRENT_TIME)
      .whereRef('users.id', '=', 'sessions.userId')
      .whereRef('organisations.id', '=', 'users.orgId')
      .returning([
        'sessions.id',
        'users.document as user',
        'organisations.document as organisation',
      ])
      .executeTakeFirst();
    if (!row) {
      throw new ApiError(
        'invalid_token',
        'refreshToken is missing, unknown or expired',
      );
    }
    return issueSession(tokenSecret, nextToken, row);
  });
}

export async function endSession(
  database: Database,
  refreshToken: string,
): Promise<void> {
  const tokenHash = hashToken(refreshToken);
  await database
    .deleteFrom('sessions')
    .where(({or}) => or({tokenHash, previousTokenHash: tokenHash}))
    .execute();
}
