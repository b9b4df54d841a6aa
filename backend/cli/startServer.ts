import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createLogger } from '../config/logger';
import { conflict } from '../config/refusal';
import { isProduction, readSettings, type Settings } from '../config/settings';
import type { StandIns } from '../demo/standIns';
import { startJobs } from '../jobs/schedule';
import { openDatabase } from '../models/openDatabase';
import { createApp } from '../routes';
import type { Context } from '../services/context';
import { assemble } from './assemble';

const STOP_GRACE_MS = 10_000;

export interface RunningServer {
  url: string;
  context: Context;
  standIns?: StandIns;
  stop(): Promise<void>;
}

export interface StartOptions {
  /** Fills a new database with made-up profiles. Ignored in production. */
  sampleData?: boolean;
  /** Off for a test that runs the jobs itself. */
  jobs?: boolean;
}

async function listen({ PORT, HOST }: Settings): Promise<Server> {
  const server = createServer().listen(PORT, HOST);
  // Longer than proxies keep an idle connection, or one would reuse it just as it closes.
  server.keepAliveTimeout = 65_000;
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE' ? conflict(`Port ${PORT} is in use. Set PORT to another.`) : error;
  });
  return server;
}

/** Lets requests under way finish, within the grace period. */
async function drain(server: Server): Promise<void> {
  const deadline = setTimeout(() => server.closeAllConnections(), STOP_GRACE_MS);
  const closingIdle = setInterval(() => server.closeIdleConnections(), 50);
  await once(server.close(), 'close');
  clearTimeout(deadline);
  clearInterval(closingIdle);
}

export async function startServer(
  env: Record<string, string | undefined>,
  { sampleData = false, jobs = true }: StartOptions = {},
): Promise<RunningServer> {
  const settings = readSettings(env);
  const log = createLogger(settings.LOG_LEVEL);
  const db = await openDatabase(settings, log);
  let server: Server;
  try {
    if (sampleData && !isProduction(settings)) await (await import('../demo/sampleData')).loadSampleData(db);
    server = await listen(settings);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  // Links need the port, which is known only now, so a request that is already here waits for the app.
  const assembling = assemble(settings, log, db, (server.address() as AddressInfo).port);
  const app = assembling.then(({ context, standIns }) => createApp(context, standIns?.router));
  server.on('request', async (req, res) => (await app)(req, res));
  await app;
  const { context, standIns, beginStopping, close } = await assembling;
  const stopJobs = jobs ? startJobs(context) : undefined;
  return {
    url: context.publicUrl,
    context,
    standIns,
    async stop() {
      beginStopping();
      await stopJobs?.();
      await drain(server);
      await close();
    },
  };
}
