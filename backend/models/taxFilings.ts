import type { Org } from '@goodround/contract';
import type { Db } from './tables';

export async function filingOf(db: Db, _taxId: string): Promise<Pick<Org, 'taxFiling' | 'filingsSynced'>> {
  const sync = await db.selectFrom('taxSyncs').selectAll().executeTakeFirst();
  return { taxFiling: null, filingsSynced: sync !== undefined };
}
