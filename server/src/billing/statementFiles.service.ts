import type {Statement} from '@frondlet/core/billing';
import type {MailStatus} from '@frondlet/core/mail';
import {ApiError} from '../http/ApiError';
import type {RequestAuth, ServerContext} from '../http/http.types';
import {getServerTexts} from '../i18n/serverTexts';
import {queueCustomerMail} from '../mail/customerMail.service';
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

export async function mailStatement(
  context: ServerContext,
  auth: RequestAuth,
  id: string,
  recipient: string | undefined,
): Promise<MailStatus> {
  const statement = await loadStatement(context.database, auth.orgId, id);
  const {organisationName, currency, status} = statement;
  if (status === 'voided') {
    throw new ApiError('conflict', `statement id=${id} is voided`, {
      reason: 'statement_voided',
    });
  }
  const {formatDate, formatMoney} = createPdfFormatters({...auth, currency});
  const texts = getServerTexts(auth.language).statements.mail;
  return queueCustomerMail(context, auth, {
    referenceId: id,
    customerId: statement.customerId,
    recipient,
    organisationName,
    subject: texts.subject(statement.statementNumber, organisationName),
    introduction: texts.introduction(
      formatDate(statement.periodEndDate),
      formatMoney(statement.totalAmount),
    ),
    attachment: await createStatementFile(auth, statement),
  });
}
