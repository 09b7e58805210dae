import * as z from 'zod';
import {emailSchema} from '../documents';

export const mailRequestSchema = z.object({recipient: emailSchema});
export type MailRequest = z.output<typeof mailRequestSchema>;

export const mailStatusSchema = z.object({
  id: z.string(),
  /** The record that the mail is about: an invitation, a rental or a statement. */
  referenceId: z.string(),
  recipient: z.string(),
  state: z.enum(['queued', 'retrying', 'sent', 'failed']),
  /** The mail server's reply to the latest failed attempt, or the connection error. */
  lastError: z.string().nullable(),
  createdAt: z.iso.datetime(),
  sentAt: z.iso.datetime().nullable(),
});
export type MailStatus = z.output<typeof mailStatusSchema>;
export type MailState = MailStatus['state'];
