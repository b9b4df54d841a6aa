import type { Kysely } from 'kysely';
import { runScript } from './runScript';

const TAX_FILINGS = `
create table tax_sync (
  started_at timestamptz,
  finished_at timestamptz,
  claimed_until timestamptz not null
);
insert into tax_sync (claimed_until) values ('epoch');

create table tax_extracts (
  id integer generated always as identity primary key,
  year integer not null,
  form text not null,
  url text not null,
  etag text,
  last_modified text,
  sha256 text not null,
  in_use boolean not null default false
);

create table tax_filings (
  ein text collate "C" not null,
  extract_id integer not null,
  period integer not null,
  total_revenue bigint,
  total_expenses bigint,
  net_assets bigint,
  primary key (ein, extract_id)
);
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await runScript(db, TAX_FILINGS);
}
