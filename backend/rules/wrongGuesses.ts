import { subMinutes } from 'date-fns';
import type { Trx } from '../models/tables';
import { hashOf } from './secrets';

export interface GuessLimit {
  guesses: number;
  minutes: number;
}

// The caller holds a lock for the guesser, or guesses sent together would all pass the count.
export async function isOutOfGuesses(trx: Trx, guesser: string, limit: GuessLimit): Promise<boolean> {
  const { wrong } = await trx
    .selectFrom('wrongGuesses')
    .select((eb) => eb.fn.countAll<number>().as('wrong'))
    .where('guesser', '=', hashOf(guesser))
    .where('createdAt', '>', subMinutes(new Date(), limit.minutes))
    .executeTakeFirstOrThrow();
  return wrong >= limit.guesses;
}

/** The caller returns its refusal from the transaction and throws it outside, or this is rolled back. */
export async function recordWrongGuess(trx: Trx, guesser: string): Promise<void> {
  await trx
    .insertInto('wrongGuesses')
    .values({ guesser: hashOf(guesser) })
    .execute();
}
