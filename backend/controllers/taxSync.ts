import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addMinutes, subDays, subHours } from 'date-fns';
import { conflict } from '../config/refusal';
import { isProduction } from '../config/settings';
import type { Db } from '../models/tables';
import { deleteUnusedExtracts, holdsFilings, storeFilings } from '../models/taxFilings';
import type { Filing } from '../models/taxTables';
import type { Context } from '../services/context';
import { download } from '../services/irs/download';
import { IRS_LISTING_URL, listExtracts, type Extract } from '../services/irs/listing';
import { readFilings } from '../services/irs/readFilings';

const BATCH_SIZE = 2000;
const CLAIM_MINUTES = 2;
const RETRY_HOURS = 6;

type Report = (line: string) => void;

const claimEnd = (): Date => addMinutes(new Date(), CLAIM_MINUTES);

function failureOf(source: string): (cause: Error) => never {
  return (cause) => {
    throw new Error(`Could not read ${source}: ${cause.message}. The filings held before are unchanged.`);
  };
}

/** Loads a changed file beside the one in use, in small commits so that searches go on. Gives the id to use. */
async function stage(
  { db, stopping }: Context,
  extract: Extract,
  folder: string,
  report: Report,
): Promise<number> {
  const file = path.join(folder, 'extract.zip');
  const held = await db
    .selectFrom('taxExtracts')
    .select(['id', 'etag', 'lastModified', 'sha256'])
    .where((eb) => eb.and({ url: extract.url, inUse: true }))
    .executeTakeFirst();
  report('checking');
  const { etag, lastModified, sha256 } = await download(extract.url, file, held, stopping);
  if (sha256 === held?.sha256) {
    await db.updateTable('taxExtracts').set({ etag, lastModified }).where('id', '=', held.id).execute();
    report('unchanged');
    return held.id;
  }

  const { id } = await db
    .insertInto('taxExtracts')
    .values({ ...extract, etag, lastModified, sha256 })
    .returning('id')
    .executeTakeFirstOrThrow();
  const batch: Filing[] = [];
  let count = 0;
  for await (const filing of readFilings(file, extract.form, report)) {
    stopping.throwIfAborted();
    if (batch.push(filing) === BATCH_SIZE) await storeFilings(db, id, batch.splice(0));
    if (++count % 50_000 === 0) report(`${count} filings so far`);
  }
  if (count === 0 && held && (await holdsFilings(db, held.id))) throw new Error('it has lost all its rows');
  await storeFilings(db, id, batch);
  report(`${count} filings`);
  return id;
}

/** One commit puts the whole run in use. A file of the kept years that the page has stopped listing stays. */
function switchTo(db: Db, staged: (Extract & { id: number })[]): Promise<void> {
  const oldestYear = Math.min(...staged.map(({ year }) => year));
  return db.transaction().execute(async (trx) => {
    const isReplaced = trx.updateTable('taxExtracts').set({ inUse: false });
    await isReplaced.where('year', '<', oldestYear).execute();
    for (const { id, year, form } of staged) {
      await isReplaced.where((eb) => eb.and({ year, form })).execute();
      await trx.updateTable('taxExtracts').set({ inUse: true }).where('id', '=', id).execute();
    }
    await trx.updateTable('taxSync').set({ finishedAt: new Date() }).execute();
  });
}

async function run(context: Context, report: Report): Promise<void> {
  const { db, settings, stopping } = context;
  const listingUrl = settings.IRS_LISTING_URL ?? IRS_LISTING_URL;
  const folder = await mkdtemp(path.join(tmpdir(), 'tax-sync-'));
  const renewClaim = (): Promise<unknown> =>
    db.updateTable('taxSync').set({ claimedUntil: claimEnd() }).execute();
  // A renewal that fails is followed by another well before the claim runs out.
  const renewing = setInterval(() => renewClaim().catch(() => {}), 20_000);
  try {
    const staged = [];
    for (const extract of await listExtracts(listingUrl, stopping).catch(failureOf(listingUrl))) {
      const name = path.basename(extract.url);
      const id = await stage(context, extract, folder, (line) => report(`${name}: ${line}`)).catch(
        failureOf(name),
      );
      staged.push({ ...extract, id });
    }
    await switchTo(db, staged);
  } finally {
    await rm(folder, { recursive: true });
    await deleteUnusedExtracts(db).finally(() => clearInterval(renewing));
    await db
      .updateTable('taxSync')
      .set({ claimedUntil: new Date(0) })
      .execute();
  }
}

/** One process syncs at a time. A claim lapses by itself if its holder dies. */
async function claim(db: Db): Promise<boolean> {
  const now = new Date();
  const claimed = await db
    .updateTable('taxSync')
    .set({ startedAt: now, claimedUntil: claimEnd() })
    .where('claimedUntil', '<', now)
    .returningAll()
    .execute();
  return claimed.length > 0;
}

export async function syncTaxFilings(context: Context, report: Report): Promise<void> {
  if (!(await claim(context.db)))
    throw conflict(`A sync is under way, or was cut off less than ${CLAIM_MINUTES} minutes ago.`);
  await run(context, report);
}

/** Weekly, and sooner after a failure. The demo calls no outside service unless it is given one. */
export async function syncTaxFilingsIfDue(context: Context): Promise<void> {
  const { db, settings, log } = context;
  if (!isProduction(settings) && !settings.IRS_LISTING_URL) return;
  const { startedAt, finishedAt } = await db.selectFrom('taxSync').selectAll().executeTakeFirstOrThrow();
  const now = new Date();
  if ((finishedAt && finishedAt > subDays(now, 7)) || (startedAt && startedAt > subHours(now, RETRY_HOURS)))
    return;
  if (await claim(db)) await run(context, (line) => log.info(line));
}
