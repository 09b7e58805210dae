import {
  isMailed,
  type Statement,
  type StatementMailRequest,
} from '@frondlet/core/billing';
import type {MailStatus} from '@frondlet/core/mail';
import type {DatabaseTransaction} from '../database/database.types';
import {ApiError} from '../http/ApiError';
import type {RequestAuth, ServerContext} from '../http/http.types';
import {getServerTexts} from '../i18n/serverTexts';
import {queueCustomerMail} from '../mail/customerMail.service';
import {listMailStatuses} from '../mail/mail.service';
import type {MailAttachment} from '../mail/mail.types';
import {createPdfFile, createPdfFormatters, renderPdf} from '../pdf';
import type {StatementPdfData} from './statement.pdf';
import {loadStatement} from './statements.service';

export async function createStatementFile(
  {language, timeZone}: RequestAuth,
  statement: Statement,
): Promise<MailAttachment> {
  const {statementNumber, customerName, currency} = statement;
  return createPdfFile(
    [getServerTexts(language).statements.title(statementNumber), customerName],
    await renderPdf<StatementPdfData>(require.resolve('./statement.pdf'), {
      statement,
      locale: {language, timeZone, currency},
    }),
  );
}

/** The row lock orders the mail against a void and against other mails of the statement. */
async function assertMailable(
  transaction: DatabaseTransaction,
  orgId: string,
  {id: mailId, referenceId: id}: MailStatus,
  unlessMailed: boolean | undefined,
): Promise<void> {
  const {status} = await transaction
    .selectFrom('statements')
    .select('status')
    .where(({and}) => and({orgId, id}))
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (status === 'voided') {
    throw new ApiError('conflict', `statement id=${id} is voided`, {
      reason: 'statement_voided',
    });
  }
  const mails = await listMailStatuses(transaction, orgId, [id]);
  if (unlessMailed && isMailed(mails.find(mail => mail.id !== mailId)?.state)) {
    throw new ApiError('conflict', `statement id=${id} is already mailed`, {
      reason: 'already_mailed',
    });
  }
}

export async function mailStatement(
  {database, settings}: ServerContext,
  auth: RequestAuth,
  id: string,
  {recipient, unlessMailed}: StatementMailRequest,
): Promise<MailStatus> {
  const statement = await loadStatement(database, auth.orgId, id);
  const {organisationName, currency} = statement;
  const {formatDate, formatMoney} = createPdfFormatters({...auth, currency});
  const texts = getServerTexts(auth.language).statements.mail;
  const attachment = await createStatementFile(auth, statement);
  return database.transaction().execute(async transaction => {
    // Queuing first locks the customer before the statement, in the order of an erasure.
    const mail = await queueCustomerMail(
      {database: transaction, settings},
      auth,
      {
        referenceId: id,
        customerId: statement.customerId,
        recipient,
        organisationName,
        subject: texts.subject(statement.statementNumber, organisationName),
        introduction: texts.introduction(
          formatDate(statement.periodEndDate),
          formatMoney(statement.totalAmount),
        ),
        attachment,
      },
    );
    await assertMailable(transaction, auth.orgId, mail, unlessMailed);
    return mail;
  });
}
