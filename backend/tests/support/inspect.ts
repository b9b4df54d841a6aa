import assert from 'node:assert/strict';
import { sql } from 'kysely';

async function tableTexts(db) {
  const tables =
    await sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`.execute(db);
  const texts = {};
  for (const { name } of tables.rows) {
    const { rows } =
      await sql`select string_agg(t::text, ' ' order by t::text) as text from ${sql.table(name)} t`.execute(
        db,
      );
    texts[name] = rows[0].text ?? '';
  }
  return texts;
}

export async function tablesHolding(db, text) {
  return Object.entries(await tableTexts(db))
    .filter(([, all]) => all.toLowerCase().includes(text))
    .map(([name]) => name);
}

/** For a server with its jobs off. */
export async function assertChangesNothing(db, action) {
  const before = await tableTexts(db);
  await action();
  assert.deepEqual(await tableTexts(db), before);
}

/** Every running total, worked out afresh from the rows by the published formulas. */
export async function assertBooksBalance(db) {
  const { rows } = await sql`
    select 'score of ' || name as fault from profiles p where score_cents <> case kind
      when 'org' then
        (select coalesce(sum(amount_cents - refunded_cents), 0) from donations
          where org_id = p.id and succeeded_at > now() - interval '12 months')
        + (select coalesce(sum(reported_hours), 0) * 2500 from pledges where org_id = p.id and state = 'completed')
        + (select count(*) * 1000 from coupons c join sponsorships s on s.id = offer_id
          where s.org_id = p.id and c.state = 'redeemed')
      else
        (select coalesce(sum(amount_cents - refunded_cents), 0) from donations where id in (
          select donation_id from coupons c join sponsorships s on s.id = offer_id where s.sponsor_id = p.id))
        + (select count(*) * 1000 from coupons c join sponsorships s on s.id = offer_id
          where s.sponsor_id = p.id and c.state = 'redeemed')
      end
    union all select 'parts of the score of ' || name from profiles
      where score_cents <> gift_cents + volunteer_hours * 2500 + redemptions * 1000
    union all select 'listed score of ' || name from profiles p join listings l on l.profile_key = p.key
      where l.score <> p.score_cents
    union all select 'credit of ' || name from profiles p
      where credit_cents <> (select sum(delta_cents) from ledger_entries where profile_id = p.id)
    union all select 'fees of ' || name from profiles p
      where 20000 - credit_cents + fees_owed_cents <> (select coalesce(sum(fee_cents), 0) from donations where org_id = p.id)
    union all select 'total of ' || title from campaigns c where raised_cents <> (
      select coalesce(sum(amount_cents - refunded_cents), 0) from donations where campaign_id = c.id and succeeded_at is not null)
    union all select 'slots of ' || title from roles r where filled <> (
      select count(*) from pledges where role_id = r.id and state in ('approved', 'reported', 'disputed', 'completed'))
    union all select 'counts of ' || text from sponsorships s where (issued_count, redeemed_count) <> (
      select count(*), count(*) filter (where state = 'redeemed') from coupons where offer_id = s.id)`.execute(
    db,
  );
  assert.deepEqual(rows, []);
}
