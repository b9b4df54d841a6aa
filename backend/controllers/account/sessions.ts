import { subDays } from 'date-fns';
import type { Trx } from '../../models/tables';
import { hashOf, newToken } from '../../rules/secrets';
import { write } from '../../rules/transaction';
import type { Context } from '../../services/context';

export const SESSION_DAYS = 180;

export async function startSession(trx: Trx, userId: string): Promise<string> {
  const token = newToken();
  await trx
    .insertInto('sessions')
    .values({ tokenHash: hashOf(token), userId })
    .execute();
  return token;
}

export async function userIdOfSession({ db }: Context, token: string): Promise<string | undefined> {
  const session = await db
    .selectFrom('sessions')
    .select('userId')
    .where('tokenHash', '=', hashOf(token))
    .where('createdAt', '>', subDays(new Date(), SESSION_DAYS))
    .executeTakeFirst();
  return session?.userId;
}

/** Ends this device's session only, and stops pushes to the phone. */
export function signOut({ db }: Context, userId: string, token: string): Promise<void> {
  return write(db, async (trx) => {
    await trx.deleteFrom('sessions').where('tokenHash', '=', hashOf(token)).execute();
    await trx.updateTable('users').set({ pushToken: null }).where('id', '=', userId).execute();
  });
}
