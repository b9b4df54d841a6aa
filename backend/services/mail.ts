import { createTransport } from 'nodemailer';

export interface Mail {
  /** The same on each try, so that a mailbox can drop a copy sent after a lost reply. */
  messageId: string;
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Where mail can be read, for a mailer that keeps it instead of sending it. */
  mailboxUrl?: string;
  send(mail: Mail): Promise<void>;
  close(): void;
}

const PATIENCE_MS = 10_000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    pool: true,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return {
    async send({ to, ...mail }) {
      await transport.sendMail({ ...mail, from, to: { name: '', address: to } });
    },
    close: () => transport.close(),
  };
}
