import { notFound } from '../config/refusal';
import type { Db, Row } from './tables';

export function readGift(db: Db, id: string): Promise<Row<'donations'>> {
  return db
    .selectFrom('donations')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('donation'));
}
