import type { Page, PageQuery } from '@goodround/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Tables } from './tables';

/** One page of a query, by the id of `table`: newest first, unless it is a queue. */
export async function pageOf<Joined, From extends keyof Joined, Found extends { id: string }, Item>(
  query: SelectQueryBuilder<Joined, From, Found>,
  { table, cursor, limit, oldestFirst }: PageQuery & { table: keyof Tables; oldestFirst?: boolean },
  toItem: (row: Found) => Item,
): Promise<Page<Item>> {
  const id = sql.ref(`${table}.id`);
  const rest = cursor ? query.where(id, oldestFirst ? '>' : '<', cursor) : query;
  const rows = await rest
    .orderBy(id, oldestFirst ? 'asc' : 'desc')
    .limit(limit + 1)
    .execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit).map(toItem), nextCursor: last?.id ?? null };
}
