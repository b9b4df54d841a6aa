import type { Kysely } from 'kysely';
import { runScript } from './runScript';

const DONATIONS = `
create table donations (
  id uuid primary key,
  user_id uuid references users on delete set null,
  campaign_id uuid not null references campaigns,
  org_id uuid not null references profiles,
  amount_cents integer not null check (amount_cents > 0),
  method text not null check (method in ('wallet', 'paypal')),
  state text not null default 'pending' check (state in ('pending', 'succeeded', 'failed', 'refunded')),
  campaign_title text not null,
  org_name text not null,
  org_tax_id text not null,
  time_zone text not null,
  payee_email text,
  return_to text not null default 'web' check (return_to in ('web', 'app')),
  order_id text unique,
  approve_url text,
  check_at timestamptz,
  capture_unsettled boolean not null default false,
  provider_ref text unique,
  failure_reason text,
  tax_statement text,
  fee_basis_points integer not null default 0,
  fee_cents integer not null default 0,
  refunded_cents integer not null default 0 check (refunded_cents between 0 and amount_cents),
  in_score boolean not null default false,
  succeeded_at timestamptz,
  created_at timestamptz not null default now()
);
create index on donations (user_id, id);
create index on donations (campaign_id, state);
create index on donations (campaign_id) where capture_unsettled;
create index on donations (check_at) where check_at is not null;
create index on donations (succeeded_at) where in_score;

create table refunds (
  provider_ref text primary key,
  donation_id uuid not null references donations,
  amount_cents integer not null,
  created_at timestamptz not null default now()
);

alter table coupons add foreign key (donation_id) references donations;
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await runScript(db, DONATIONS);
}
