import { addSeconds } from 'date-fns';
import { sql } from 'kysely';
import type { Context } from '../../services/context';
import { settleDonation } from './settle';

const BATCH_SIZE = 10;
const CLAIM_SECONDS = 20;

/** Settles every donation whose check is due, so none depends on a browser, a webhook or this process living on. */
export async function sweepDonations(context: Context): Promise<void> {
  while (!context.stopping.aborted) {
    const now = new Date();
    // The claim only spares other processes the work: settling twice is harmless.
    const { rows } = await sql<{ id: string }>`
      update donations set check_at = ${addSeconds(now, CLAIM_SECONDS)}
      where id = any(array(
        select id from donations where check_at <= ${now}
        order by state = 'pending' desc, check_at limit ${BATCH_SIZE} for no key update skip locked
      ))
      returning id`.execute(context.db);
    const outcomes = await Promise.allSettled(rows.map(({ id }) => settleDonation(context, id)));
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
    if (rows.length < BATCH_SIZE) return;
  }
}
