import type { Logger } from '../config/logger';
import type { Settings } from '../config/settings';
import type { Db } from '../models/tables';
import type { Mailer } from './mail';
import type { PayPalClient } from './paypal';
import type { PushSender } from './push';

/** Everything that an action may reach. One is made for each process. */
export interface Context {
  settings: Settings;
  /** The address used in links, with no slash at its end. */
  publicUrl: string;
  uploadsDir: string;
  /** Aborted as the process stops. Long jobs watch it. */
  stopping: AbortSignal;
  log: Logger;
  db: Db;
  mailer: Mailer;
  push: PushSender;
  paypal: PayPalClient;
}
