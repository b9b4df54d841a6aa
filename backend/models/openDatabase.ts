import { Migrator } from 'kysely';
import { connect } from '../config/database';
import type { Logger } from '../config/logger';
import type { Settings } from '../config/settings';
import * as core from './migrations/001_core';
import * as discovery from './migrations/002_discovery';
import * as donations from './migrations/003_donations';
import * as taxFilings from './migrations/004_taxFilings';
import type { Db, Tables } from './tables';

const MIGRATIONS = {
  '001_core': core,
  '002_discovery': discovery,
  '003_donations': donations,
  '004_taxFilings': taxFilings,
};

/** Connects and migrates. Kysely's advisory lock lets several processes start at once. */
export async function openDatabase(settings: Settings, log: Logger): Promise<Db> {
  const db = await connect<Tables>(settings, log);
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  throw error;
}
