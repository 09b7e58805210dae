import type {MailStatus} from '@frondlet/core/mail';
import {loadDocument} from '../documents';
import {ApiError} from '../http/ApiError';
import type {RequestAuth} from '../http/http.types';
import {getServerTexts} from '../i18n/serverTexts';
import {queueMail, type MailContext} from './mail.service';
import type {MailAttachment} from './mail.types';

interface CustomerMail {
  referenceId: string;
  customerId: string;
  /** The customer's current address when absent. */
  recipient: string | undefined;
  organisationName: string;
  subject: string;
  introduction: string;
  attachment: MailAttachment;
}

/** Queues a document for a customer. Replies go to the caller. */
export async function queueCustomerMail(
  context: MailContext,
  {orgId, userId, language}: RequestAuth,
  mail: CustomerMail,
): Promise<MailStatus> {
  const {referenceId, customerId} = mail;
  const [customer, user] = await Promise.all([
    loadDocument(context.database, orgId, 'customers', customerId),
    loadDocument(context.database, orgId, 'users', userId),
  ]);
  const recipient = mail.recipient ?? customer?.email;
  if (!recipient) {
    throw new ApiError(
      'invalid_request',
      `recipient is absent and customer id=${customerId} has no email`,
    );
  }
  const {replyHint} = getServerTexts(language).receipts.mail;
  return queueMail(context, {
    orgId,
    userId,
    customerId,
    referenceId,
    recipient,
    content: {
      subject: mail.subject,
      paragraphs: [mail.introduction, replyHint(mail.organisationName)],
      replyTo: user?.email,
      attachments: [mail.attachment],
    },
  });
}
