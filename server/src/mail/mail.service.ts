import type {MailStatus} from '@frondlet/core/mail';
import type {Database, DatabaseTransaction} from '../database/database.types';
import {createConflictError} from '../http/ApiError';
import {enqueueJob} from '../jobs/JobRunner';
import type {Settings} from '../settings';
import type {OutgoingMail} from './mail.types';
import {encryptMailContent} from './mailEncryption';

export const DELIVER_MAIL_TASK = 'deliverMail';
// With graphile-worker's exponential backoff, the attempts span about 10 hours.
const MAX_ATTEMPT_COUNT = 11;

const STATUS_COLUMNS = [
  'id',
  'referenceId',
  'recipient',
  'state',
  'lastError',
  'createdAt',
  'sentAt',
] as const;

export interface MailContext {
  /** Pass a transaction to queue the mail atomically with other writes. */
  database: Database;
  settings: Pick<Settings, 'tokenSecret' | 'publicUrl'>;
}

/** The row lock makes a concurrent erasure wait, so that it deletes the new mail too. */
async function assertNotErased(
  transaction: Database,
  orgId: string,
  tableName: 'users' | 'customers',
  id: string | undefined,
): Promise<void> {
  const row =
    id &&
    (await transaction
      .selectFrom(tableName)
      .select('erasedAt')
      .where('orgId', '=', orgId)
      .where('id', '=', id)
      .forShare()
      .executeTakeFirst());
  if (row && row.erasedAt) {
    throw createConflictError('erased', `${tableName} id=${id} is erased`);
  }
}

/** Stores the mail and a job that delivers it, with retries. */
export async function queueMail(
  {database, settings}: MailContext,
  {content, ...mail}: OutgoingMail,
): Promise<MailStatus> {
  const encryptedContent = encryptMailContent(settings.tokenSecret, content);
  const insertMail = async (transaction: Database): Promise<MailStatus> => {
    const {orgId, userId, customerId} = mail;
    await assertNotErased(transaction, orgId, 'users', userId);
    await assertNotErased(transaction, orgId, 'customers', customerId);
    const status = await transaction
      .insertInto('mails')
      .values({...mail, encryptedContent})
      .returning(STATUS_COLUMNS)
      .executeTakeFirstOrThrow();
    await enqueueJob(
      transaction,
      DELIVER_MAIL_TASK,
      {mailId: status.id},
      MAX_ATTEMPT_COUNT,
    );
    return status;
  };
  return database.isTransaction
    ? insertMail(database)
    : database.transaction().execute(insertMail);
}

/** Lists the mails about `referenceIds`, newest first. */
export async function listMailStatuses(
  database: Database,
  orgId: string,
  referenceIds: string[],
): Promise<MailStatus[]> {
  return database
    .selectFrom('mails')
    .select(STATUS_COLUMNS)
    .where('orgId', '=', orgId)
    .where('referenceId', '=', ({fn, val}) => fn.any(val(referenceIds)))
    .orderBy('createdAt', 'desc')
    .execute();
}

/** Deletes the mails whose `columnName` is `value`. Those that are still queued are never sent. */
export async function deleteMails(
  transaction: DatabaseTransaction,
  orgId: string,
  columnName: 'referenceId' | 'userId' | 'customerId',
  value: string,
): Promise<void> {
  await transaction
    .deleteFrom('mails')
    .where('orgId', '=', orgId)
    .where(columnName, '=', value)
    .execute();
}
