import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { APP_NAME } from '@goodround/contract';
import type { Logger } from '../config/logger';
import { IN_MEMORY, isProduction, type Settings } from '../config/settings';
import type { StandIns } from '../demo/standIns';
import type { Db } from '../models/tables';
import type { Context } from '../services/context';
import { createSmtpMailer } from '../services/mail';
import { createPayPalClient } from '../services/paypal';
import { createLoggingPushSender } from '../services/push';
import { addressesOf } from './addresses';

export interface Assembly {
  context: Context;
  standIns?: StandIns;
  /** Tells long jobs to wind down. */
  beginStopping(): void;
  close(): Promise<void>;
}

/** Joins the database to the outside services, or in the demo to stand-ins for those that are not set. */
export async function assemble(
  settings: Settings,
  log: Logger,
  db: Db,
  port = settings.PORT,
): Promise<Assembly> {
  const { publicUrl, ownUrl } = addressesOf(settings, port);
  const standIns = isProduction(settings)
    ? undefined
    : (await import('../demo/standIns')).createStandIns(settings, publicUrl, ownUrl);
  const keepsNothing = settings.DATA_DIR === IN_MEMORY;
  const uploadsDir = keepsNothing
    ? mkdtempSync(path.join(tmpdir(), 'uploads-'))
    : path.resolve(settings.DATA_DIR, 'uploads');
  mkdirSync(uploadsDir, { recursive: true });
  const stopping = new AbortController();
  const from = settings.MAIL_FROM ?? `${APP_NAME} <no-reply@${new URL(publicUrl).hostname}>`;
  const context: Context = {
    settings,
    publicUrl,
    uploadsDir,
    stopping: stopping.signal,
    log,
    db,
    mailer: standIns?.mailer ?? createSmtpMailer(settings.SMTP_URL!, from),
    push: createLoggingPushSender(log),
    paypal: createPayPalClient({
      baseUrl: settings.PAYPAL_BASE_URL ?? `${ownUrl}/demo/paypal`,
      clientId: settings.PAYPAL_CLIENT_ID,
      clientSecret: settings.PAYPAL_CLIENT_SECRET,
      webhookId: settings.PAYPAL_WEBHOOK_ID,
    }),
  };
  return {
    context,
    standIns,
    beginStopping: () => stopping.abort(),
    async close() {
      standIns?.paypal?.close();
      context.mailer.close();
      await db.destroy();
      if (keepsNothing) rmSync(uploadsDir, { recursive: true, force: true });
    },
  };
}
