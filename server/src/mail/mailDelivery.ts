import type {Job} from 'graphile-worker';
import {createTransport} from 'nodemailer';
import {CURRENT_TIME} from '../database/sqlExpressions';
import type {ServerContext} from '../http/http.types';
import {isLoopbackUrl, type Settings} from '../settings';
import {decryptMailContent} from './mailEncryption';
import {renderMail} from './mailTemplate';

const SMTP_TIMEOUT_MS = 20_000;
const MAX_ERROR_LENGTH = 500;

type SmtpError = Error & {code?: string; responseCode?: number};

async function sendMail(
  settings: Settings,
  recipient: string,
  encryptedContent: Buffer,
): Promise<void> {
  const content = decryptMailContent(settings.tokenSecret, encryptedContent);
  await createTransport({
    url: settings.smtpUrl,
    // A local relay's certificate is rarely valid for "localhost".
    ...(isLoopbackUrl(settings.smtpUrl)
      ? {ignoreTLS: true}
      : {requireTLS: true}),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: 3 * SMTP_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  }).sendMail({
    ...(await renderMail(content)),
    from: settings.mailFrom,
    to: {name: '', address: recipient},
  });
}

/** A 5xx reply is final, except a refused login, which the operator can correct. */
function isPermanentFailure({code, responseCode = 0}: SmtpError): boolean {
  return responseCode >= 500 && code !== 'EAUTH';
}

export async function deliverMail(
  {database, settings}: ServerContext,
  mailId: string,
  job: Job,
): Promise<void> {
  const mail = await database
    .selectFrom('mails')
    .select(['recipient', 'encryptedContent'])
    .where('id', '=', mailId)
    .executeTakeFirst();
  if (!mail?.encryptedContent) {
    return;
  }
  const updateQuery = database.updateTable('mails').where('id', '=', mailId);
  try {
    await sendMail(settings, mail.recipient, mail.encryptedContent);
  } catch (cause) {
    const error = cause as SmtpError;
    const lastError = error.message.slice(0, MAX_ERROR_LENGTH);
    if (isPermanentFailure(error) || job.attempts >= job.max_attempts) {
      await updateQuery
        .set({state: 'failed', lastError, encryptedContent: null})
        .execute();
      return;
    }
    await updateQuery.set({state: 'retrying', lastError}).execute();
    // The SMTP reply can quote the recipient, so it stays out of the log and the job table.
    throw new Error(
      `mail id=${mailId} was not sent: code=${error.code} responseCode=${error.responseCode}`,
    );
  }
  await updateQuery
    .set({
      state: 'sent',
      sentAt: CURRENT_TIME,
      lastError: null,
      encryptedContent: null,
    })
    .execute();
}
