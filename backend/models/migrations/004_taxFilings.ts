import type { Kysely } from 'kysely';
import { runScript } from './runScript';

export async function up(db: Kysely<unknown>): Promise<void> {
  await runScript(db, 'create table tax_syncs (finished_at timestamptz primary key);');
}
