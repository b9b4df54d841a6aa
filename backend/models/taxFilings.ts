import type { Org } from '@goodround/contract';
import { sql } from 'kysely';
import type { Db } from './tables';
import type { Filing } from './taxTables';

/** Across all forms the greatest period wins, and then the later extract. */
export async function filingOf(db: Db, taxId: string): Promise<Pick<Org, 'taxFiling' | 'filingsSynced'>> {
  const { finishedAt } = await db.selectFrom('taxSync').select('finishedAt').executeTakeFirstOrThrow();
  const filing = await db
    .selectFrom('taxFilings')
    .innerJoin('taxExtracts', 'taxExtracts.id', 'taxFilings.extractId')
    .select(['period', 'totalRevenue', 'totalExpenses', 'netAssets', 'url'])
    .where((eb) => eb.and({ ein: taxId, inUse: true }))
    .orderBy('period', 'desc')
    .orderBy('year', 'desc')
    .orderBy('form')
    .executeTakeFirst();
  if (!filing || !finishedAt) return { taxFiling: null, filingsSynced: finishedAt !== null };
  const { period, url, ...amounts } = filing;
  const [year, month] = [Math.floor(period / 100), String(period).slice(4)];
  const taxYear = month === '12' ? year : year - 1;
  const syncedAt = finishedAt.toISOString();
  return {
    taxFiling: { taxYear, fiscalYearEnd: `${year}-${month}`, ...amounts, sourceRef: url, syncedAt },
    filingsSynced: true,
  };
}

/** Keeps each EIN's greatest period and, of equal ones, the later row: an amendment is only a second row. */
export async function storeFilings(db: Db, extractId: number, filings: Filing[]): Promise<void> {
  await sql`
    insert into tax_filings (ein, extract_id, period, total_revenue, total_expenses, net_assets)
    select distinct on (ein) ein, ${extractId}::int, period, revenue, expenses, assets
    from rows from (
      json_to_recordset(${JSON.stringify(filings)}::json)
        as (ein text, period int, "totalRevenue" bigint, "totalExpenses" bigint, "netAssets" bigint)
    ) with ordinality filing (ein, period, revenue, expenses, assets, position)
    order by ein, period desc, position desc
    on conflict (ein, extract_id) do update
      set (period, total_revenue, total_expenses, net_assets) =
        (excluded.period, excluded.total_revenue, excluded.total_expenses, excluded.net_assets)
      where excluded.period >= tax_filings.period`.execute(db);
}

export async function holdsFilings(db: Db, extractId: number): Promise<boolean> {
  const any = db.selectFrom('taxFilings').select('ein').where('extractId', '=', extractId).limit(1);
  return (await any.executeTakeFirst()) !== undefined;
}

export async function deleteUnusedExtracts(db: Db): Promise<void> {
  const unused = await db.selectFrom('taxExtracts').select('id').where('inUse', '=', false).execute();
  for (const { id } of unused) {
    await db.deleteFrom('taxFilings').where('extractId', '=', id).execute();
    await db.deleteFrom('taxExtracts').where('id', '=', id).execute();
  }
}
