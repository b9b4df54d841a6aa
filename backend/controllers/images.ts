import { subDays } from 'date-fns';
import { sql } from 'kysely';
import { tooMany } from '../config/refusal';
import { newId } from '../models/tables';
import type { Context } from '../services/context';
import { imageUrl } from '../services/imageLinks';
import { deleteImages, encodeImage, saveImage } from '../services/images';

const UPLOADS_PER_DAY = 200;

export async function uploadImage(
  context: Context,
  ownerUserId: string,
  bytes: Buffer,
): Promise<{ url: string }> {
  const { uploads } = await context.db
    .selectFrom('images')
    .select((eb) => eb.fn.countAll<number>().as('uploads'))
    .where('ownerUserId', '=', ownerUserId)
    .where('createdAt', '>', subDays(new Date(), 1))
    .executeTakeFirstOrThrow();
  if (uploads >= UPLOADS_PER_DAY) throw tooMany(`An account can upload ${UPLOADS_PER_DAY} images a day`);
  const encoded = await encodeImage(bytes);
  const id = newId();
  await context.db.insertInto('images').values({ id, ownerUserId }).execute();
  await saveImage(context.uploadsDir, id, encoded);
  return { url: imageUrl(context.publicUrl, id) };
}

/** Removes uploads that no profile holds, once they are too old to belong to a form still being filled in. */
export async function deleteUnusedImages({ db, uploadsDir }: Context): Promise<void> {
  const unused = await db
    .deleteFrom('images')
    .where('createdAt', '<', subDays(new Date(), 2))
    .where(
      sql<boolean>`not exists (
        select from profiles where profiles.owner_user_id = images.owner_user_id and images.id = any(image_ids)
      )`,
    )
    .returning('id')
    .execute();
  await deleteImages(uploadsDir, unused);
}
