import { scoreCents, type Impact } from '@goodround/contract';
import { sql } from 'kysely';
import { copyScores } from '../models/listings';
import type { Trx } from '../models/tables';

export interface ImpactChange extends Partial<Impact> {
  profileId: string;
}

/**
 * The only writer of scores. It keeps running totals, so a gift costs the same however many came before,
 * and it moves the locked profiles in the search index too.
 */
export async function addImpact(trx: Trx, changes: ImpactChange[]): Promise<void> {
  if (changes.length === 0) return;
  const rows = changes.map((change) => [
    change.profileId,
    change.giftCents ?? 0,
    change.volunteerHours ?? 0,
    change.redemptions ?? 0,
    scoreCents(change),
  ]);
  const column = (index: number): unknown[] => rows.map((row) => row[index]);
  await sql`
    update profiles set
      gift_cents = gift_cents + change.gifts,
      volunteer_hours = volunteer_hours + change.hours,
      redemptions = redemptions + change.redeemed,
      score_cents = score_cents + change.score
    from (
      select id, sum(gifts) as gifts, sum(hours) as hours, sum(redeemed) as redeemed, sum(score) as score
      from unnest(
        ${column(0)}::uuid[], ${column(1)}::bigint[], ${column(2)}::numeric[], ${column(3)}::int[], ${column(4)}::bigint[]
      ) as one (id, gifts, hours, redeemed, score)
      group by id
    ) as change
    where profiles.id = change.id and profiles.id = any(${column(0)}::uuid[])`.execute(trx);
  await copyScores(trx, [...new Set(changes.map((change) => change.profileId))]);
}
