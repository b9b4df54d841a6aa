import type { Db } from './tables';

export async function isFavorite(db: Db, userId: string | undefined, targetId: string): Promise<boolean> {
  if (!userId) return false;
  const favorite = await db
    .selectFrom('favorites')
    .select('id')
    .where((eb) => eb.and({ userId, targetId }))
    .executeTakeFirst();
  return favorite !== undefined;
}
