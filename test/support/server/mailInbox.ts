import {
  startSmtpServer,
  type ReceivedMail,
  type RunningSmtpServer,
} from '../../../dev/smtpServer';
import {waitUntil} from './waitUntil';

export interface MailInbox extends RunningSmtpServer {
  /** Mails that waitForMail has not returned yet. */
  mails: ReceivedMail[];
  /** While set, every mail is rejected with this SMTP reply code. */
  rejectionCode?: number;
  /** Removes and returns the oldest mail to `recipient`. */
  waitForMail(recipient: string): Promise<ReceivedMail>;
}

export async function startMailInbox(): Promise<MailInbox> {
  const mails: ReceivedMail[] = [];
  const inbox: MailInbox = {
    ...(await startSmtpServer({
      onMail(mail) {
        if (inbox.rejectionCode) {
          throw Object.assign(new Error(`${mail.recipients} is unavailable`), {
            responseCode: inbox.rejectionCode,
          });
        }
        mails.push(mail);
      },
    })),
    mails,
    waitForMail: recipient =>
      waitUntil(() => {
        const index = mails.findIndex(mail =>
          mail.recipients.includes(recipient),
        );
        return index < 0 ? undefined : mails.splice(index, 1)[0];
      }, `a mail to ${recipient}`),
  };
  return inbox;
}

/** Returns the first link of a mail's text. */
export function extractLink(mail: ReceivedMail): URL {
  return new URL(/https:\/\/\S+/.exec(mail.text ?? '')?.[0] ?? '');
}
