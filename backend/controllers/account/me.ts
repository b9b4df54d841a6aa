import type { User, UserChanges } from '@goodround/contract';
import { invalid } from '../../config/refusal';
import type { Db } from '../../models/tables';
import { takeTurn, write } from '../../rules/transaction';
import type { Context } from '../../services/context';
import { placeOfZip } from '../../services/places';

export async function readUser(db: Db, id: string): Promise<User> {
  const user = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const profiles = await db
    .selectFrom('profiles')
    .select(['id', 'kind'])
    .where('ownerUserId', '=', id)
    .execute();
  return {
    ...user,
    createdAt: user.createdAt.toISOString(),
    orgId: profiles.find(({ kind }) => kind === 'org')?.id ?? null,
    sponsorId: profiles.find(({ kind }) => kind === 'sponsor')?.id ?? null,
  };
}

export async function editUser({ db }: Context, id: string, changes: UserChanges): Promise<User> {
  if (changes.homeZip && !placeOfZip(changes.homeZip)) {
    throw invalid({ homeZip: `We know no US place with the ZIP code ${changes.homeZip}` });
  }
  return write(db, async (trx) => {
    if (changes.pushToken) {
      // A token names a phone, which may have been someone else's last.
      await takeTurn(trx, changes.pushToken);
      await trx
        .updateTable('users')
        .set({ pushToken: null })
        .where('pushToken', '=', changes.pushToken)
        .execute();
    }
    if (Object.keys(changes).length > 0)
      await trx.updateTable('users').set(changes).where('id', '=', id).execute();
    return readUser(trx, id);
  });
}
