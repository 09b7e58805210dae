import type {MailState} from '@frondlet/core/mail';
import type {Generated} from 'kysely';

export interface MailAttachment {
  filename: string;
  contentType: string;
  content: Buffer;
}

/** Plain text throughout; the template escapes it. */
export interface MailContent {
  subject: string;
  paragraphs: string[];
  action?: {label: string; url: string};
  code?: {hint: string; value: string};
  footnote?: string;
  replyTo?: string;
  attachments?: MailAttachment[];
}

export interface OutgoingMail {
  orgId: string;
  /** The record that the mail is about. Its delivery status is listed by this id. */
  referenceId: string;
  /** Erasing this user deletes the mail. */
  userId?: string;
  /** Erasing this customer deletes the mail. */
  customerId?: string;
  recipient: string;
  content: MailContent;
}

interface MailsTable {
  id: Generated<string>;
  orgId: string;
  referenceId: string;
  userId: string | null;
  customerId: string | null;
  recipient: string;
  /** Null once the mail is sent or has failed for good. */
  encryptedContent: Buffer | null;
  state: Generated<MailState>;
  lastError: string | null;
  createdAt: Generated<string>;
  sentAt: string | null;
}

declare module '../database/database.types' {
  interface Tables {
    mails: MailsTable;
  }
}
