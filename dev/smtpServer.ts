import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser, type ParsedMail} from 'mailparser';
import {SMTPServer} from 'smtp-server';

export interface ReceivedMail extends ParsedMail {
  /** The envelope's addresses. */
  recipients: string[];
}

interface SmtpServerOptions {
  port?: number;
  /** An error that it throws rejects the mail, with the error's `responseCode` if it has one. */
  onMail(mail: ReceivedMail): void;
}

export interface RunningSmtpServer {
  /** The value for SMTP_URL. */
  url: string;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that accepts every mail and relays none. */
export async function startSmtpServer({
  port = 0,
  onMail,
}: SmtpServerOptions): Promise<RunningSmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, {envelope}, callback) {
      const recipients = envelope.rcptTo.map(({address}) => address);
      simpleParser(stream)
        .then(mail => onMail({...mail, recipients}))
        .then(() => callback(), callback);
    },
  });
  // A client that drops its connection must not end the process.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
