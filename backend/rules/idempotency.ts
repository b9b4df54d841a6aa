import { conflict } from '../config/refusal';
import type { Trx } from '../models/tables';
import { hashOf } from './secrets';
import { takeTurn } from './transaction';

export interface Attempt {
  userId: string;
  key: string | undefined;
  /** The action's name and its input. */
  request: unknown[];
}

function withSortedKeys(_key: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => a.localeCompare(b))) : value;
}

/**
 * Runs `action` once for each of an account's keys. A repeat gets the id that the first run gave, and a run that
 * gives null is not remembered. Call it before taking any other lock.
 */
export async function once<Id extends string | null>(
  trx: Trx,
  { userId, key, request }: Attempt,
  action: () => Promise<Id>,
): Promise<Id | string> {
  if (key === undefined) return action();
  await takeTurn(trx, `${userId} ${key}`);
  const requestHash = hashOf(JSON.stringify(request, withSortedKeys));
  const earlier = await trx
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'resultId'])
    .where((eb) => eb.and({ userId, key }))
    .executeTakeFirst();
  if (earlier?.requestHash === requestHash) return earlier.resultId;
  if (earlier) throw conflict('That Idempotency-Key was already used for a different request');
  const resultId = await action();
  if (resultId)
    await trx.insertInto('idempotencyKeys').values({ userId, key, requestHash, resultId }).execute();
  return resultId;
}
