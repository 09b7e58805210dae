import {
  RESET_CODE_LIFETIME_MINUTES,
  type ChangePasswordRequest,
  type ResetPasswordRequest,
} from '@frondlet/core/auth';
import type {ErrorReason} from '@frondlet/core/errors';
import {addToCurrentTime, CURRENT_TIME} from '../database/sqlExpressions';
import {ApiError} from '../http/ApiError';
import type {RequestAuth, ServerContext} from '../http/http.types';
import {getServerTexts} from '../i18n/serverTexts';
import {enqueueJob} from '../jobs/JobRunner';
import {queueMail} from '../mail/mail.service';
import {loadOrganisation} from '../organisations/organisations.service';
import {findAccountByEmail, revokeCredentials} from './accounts.repository';
import {AttemptCounter} from './AttemptCounter';
import {
  createInvalidCodeError,
  findByCode,
  generateCode,
  hashCode,
} from './codes';
import {hashPassword, verifyPassword} from './passwordHashing';

export const ISSUE_RESET_CODE_TASK = 'issueResetCode';
// Bounds the mails that requests from many client addresses can send to one user.
const MAX_VALID_RESET_CODE_COUNT = 10;

/** Does the same work for every address; a job then mails the code if the account exists. */
export async function requestPasswordReset(
  context: ServerContext,
  email: string,
  clientAddress: string,
): Promise<void> {
  await new AttemptCounter(context, 'resetRequest', [
    email,
    clientAddress,
  ]).recordAttempt();
  const account = await findAccountByEmail(context.database, email);
  await enqueueJob(context.database, ISSUE_RESET_CODE_TASK, {
    userId: account?.userId,
  });
}

export async function issueResetCode(
  {database, settings}: ServerContext,
  userId: string,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    const user = await transaction
      .selectFrom('users')
      .select(['orgId', 'email'])
      .where('id', '=', userId)
      .where('active', '=', true)
      .executeTakeFirst();
    const validCodes = await transaction
      .selectFrom('passwordResets')
      .select('codeHash')
      .where('userId', '=', userId)
      .where('expiresAt', '>', CURRENT_TIME)
      .execute();
    if (!user || validCodes.length >= MAX_VALID_RESET_CODE_COUNT) {
      return;
    }
    const code = generateCode();
    await transaction
      .insertInto('passwordResets')
      .values({
        codeHash: hashCode(code),
        userId,
        expiresAt: addToCurrentTime(RESET_CODE_LIFETIME_MINUTES * 60_000),
      })
      .execute();
    const organisation = await loadOrganisation(transaction, user.orgId);
    const {passwordReset: texts, codeHint} = getServerTexts(
      organisation.language,
    ).accounts;
    await queueMail(
      {database: transaction, settings},
      {
        orgId: user.orgId,
        referenceId: userId,
        userId,
        recipient: user.email,
        content: {
          subject: texts.subject,
          paragraphs: [texts.introduction(organisation.name)],
          action: {
            label: texts.action,
            url: `${settings.publicUrl}/app/reset-password?resetCode=${code}`,
          },
          code: {hint: codeHint(settings.publicUrl), value: code},
          footnote: texts.footnote(RESET_CODE_LIFETIME_MINUTES),
        },
      },
    );
  });
}

/** Sets the password and ends all of the user's sessions. */
export async function resetPassword(
  context: ServerContext,
  {resetCode, password}: ResetPasswordRequest,
  clientAddress: string,
): Promise<void> {
  const {database} = context;
  const {userId, email} = await findByCode(
    context,
    resetCode,
    clientAddress,
    codeHash =>
      database
        .selectFrom('passwordResets')
        .innerJoin('users', 'users.id', 'passwordResets.userId')
        .select(['userId', 'email'])
        .where('codeHash', '=', codeHash)
        .where('expiresAt', '>', CURRENT_TIME)
        .where('active', '=', true)
        .executeTakeFirst(),
  );
  const passwordHash = await hashPassword(password);
  await database.transaction().execute(async transaction => {
    await transaction
      .updateTable('accounts')
      .set({passwordHash})
      .where('userId', '=', userId)
      .execute();
    // Of concurrent requests with one code, only the first deletes the row.
    await transaction
      .deleteFrom('passwordResets')
      .where('codeHash', '=', hashCode(resetCode))
      .returning('userId')
      .executeTakeFirstOrThrow(() => createInvalidCodeError());
    await revokeCredentials(transaction, userId);
  });
  await new AttemptCounter(context, 'wrongPassword', [
    email,
    clientAddress,
  ]).clearAttempts();
}

function createWrongPasswordError(): ApiError {
  // Not a 401, which would make the app refresh its token and repeat the request.
  return new ApiError('forbidden', 'currentPassword is wrong', {
    reason: 'wrong_password' satisfies ErrorReason,
  });
}

/** Sets the password and ends the user's other sessions. */
export async function changePassword(
  context: ServerContext,
  {userId, sessionId}: RequestAuth,
  {currentPassword, newPassword}: ChangePasswordRequest,
): Promise<void> {
  const account = await context.database
    .selectFrom('accounts')
    .select('passwordHash')
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  const isVerified = await new AttemptCounter(context, 'wrongPassword', [
    sessionId,
  ]).limitFailures(() => verifyPassword(account.passwordHash, currentPassword));
  if (!isVerified) {
    throw createWrongPasswordError();
  }
  const passwordHash = await hashPassword(newPassword);
  await context.database.transaction().execute(async transaction => {
    await transaction
      .updateTable('accounts')
      .set({passwordHash})
      .where('userId', '=', userId)
      .where('passwordHash', '=', account.passwordHash)
      .returning('userId')
      .executeTakeFirstOrThrow(() => createWrongPasswordError());
    await revokeCredentials(transaction, userId, sessionId);
  });
}
