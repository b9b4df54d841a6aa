import type { Favorite, Page, PageQuery, Target } from '@goodround/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { notFound } from '../config/refusal';
import { pageOf } from '../models/paging';
import { newId, type Db, type Tables } from '../models/tables';
import { write } from '../rules/transaction';
import type { Context } from '../services/context';
import { thumbnailUrl } from '../services/imageLinks';

type FavoriteRow = Target & { id: string; title: string | null; name: string; imageIds: string[] };

/** A favorite whose target is not public, such as a suspended profile, is left out until it is again. */
function selectFavorites(db: Db, userId: string): SelectQueryBuilder<Tables, 'favorites', FavoriteRow> {
  return db
    .selectFrom('favorites')
    .leftJoin('campaigns', 'campaigns.id', 'favorites.targetId')
    .innerJoin('profiles', (join) => join.on('profiles.id', '=', sql<string>`coalesce(org_id, target_id)`))
    .select(['favorites.id', 'targetType', 'targetId', 'title', 'name', 'imageIds'])
    .where('userId', '=', userId)
    .where('profiles.status', '=', 'published')
    .where(sql<boolean>`case when campaigns.id is null then target_type = kind
      else target_type = 'campaign' and campaigns.published_at is not null end`) as SelectQueryBuilder<
    Tables,
    'favorites',
    FavoriteRow
  >;
}

function toFavorite(
  publicUrl: string,
  { targetType, targetId, title, name, imageIds }: FavoriteRow,
): Favorite {
  return {
    targetType,
    targetId,
    name: title ?? name,
    orgName: title === null ? null : name,
    thumbnailUrl: thumbnailUrl(publicUrl, imageIds),
  };
}

export function listFavorites(
  { db, publicUrl }: Context,
  userId: string,
  page: PageQuery,
): Promise<Page<Favorite>> {
  return pageOf(selectFavorites(db, userId), { ...page, table: 'favorites' }, (row) =>
    toFavorite(publicUrl, row),
  );
}

/** Keeps the row only if the list would show it, so what may be favorited is decided in one place. */
export function addFavorite({ db, publicUrl }: Context, userId: string, target: Target): Promise<Favorite> {
  return write(db, async (trx) => {
    await trx
      .insertInto('favorites')
      .values({ id: newId(), userId, ...target })
      .onConflict((clash) => clash.doNothing())
      .execute();
    const shown = selectFavorites(trx, userId).where((eb) => eb.and(target));
    return toFavorite(publicUrl, await shown.executeTakeFirstOrThrow(() => notFound('profile or campaign')));
  });
}

export async function removeFavorite({ db }: Context, userId: string, target: Target): Promise<void> {
  await db
    .deleteFrom('favorites')
    .where((eb) => eb.and({ userId, ...target }))
    .execute();
}
