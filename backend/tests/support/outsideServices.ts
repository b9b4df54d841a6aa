import { once } from 'node:events';
import express from 'express';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createPayPalSimulator } from '../../demo/paypal';
import { createClient } from './apiClient';
import { newEmail, secretsIn } from './builders';
import { eventually } from './eventually';

const portOf = (server) => server.address().port;

/** A real SMTP server on loopback. While `isDown`, it puts off every mail. */
export async function startSmtp() {
  const smtp = { mails: [] as (ParsedMail & { recipients: string[] })[], isDown: false, refusals: 0 };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onMailFrom(_from, _session, done) {
      if (smtp.isDown) smtp.refusals++;
      done(smtp.isDown ? Object.assign(new Error('Try later'), { responseCode: 451 }) : undefined);
    },
    async onData(stream, { envelope }, done) {
      smtp.mails.push({
        ...(await simpleParser(stream)),
        recipients: envelope.rcptTo.map(({ address }) => address),
      });
      done();
    },
  }).on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const mailsTo = (email, subject) =>
    smtp.mails.filter((mail) => mail.recipients.includes(email) && subject.test(mail.subject));
  return Object.assign(smtp, {
    settings: { SMTP_URL: `smtp://127.0.0.1:${portOf(server.server)}` },
    mailsTo,
    close: () => new Promise<void>((resolve) => server.close(resolve)),
    async signUp(url, email = newEmail()) {
      await createClient(url).post('/auth/link', { email });
      const { token } = secretsIn(await eventually(() => mailsTo(email, /^Sign in/)[0]));
      const { sessionToken } = await createClient(url).post('/auth/verify', { token });
      return { ...createClient(url, sessionToken), email, linkToken: token };
    },
  });
}

export async function listenOnLoopback(app) {
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${portOf(server)}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** The simulator on its own, so that it outlives our server. */
export async function startPayPal(ourUrl, ...middlewares) {
  const app = express();
  const { url, close } = await listenOnLoopback(app);
  const simulator = createPayPalSimulator({
    clientId: 'id',
    clientSecret: 'secret',
    webhookId: 'hook',
    publicUrl: url,
    webhookUrl: `${ourUrl}/api/paypal/webhook`,
  });
  app.use(...middlewares, simulator.router);
  return {
    ...simulator,
    settings: {
      PAYPAL_BASE_URL: url,
      PAYPAL_CLIENT_ID: 'id',
      PAYPAL_CLIENT_SECRET: 'secret',
      PAYPAL_WEBHOOK_ID: 'hook',
    },
    close() {
      simulator.close();
      close();
    },
  };
}
