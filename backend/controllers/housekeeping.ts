import { subDays } from 'date-fns';
import type { Context } from '../services/context';
import { SESSION_DAYS } from './account/sessions';

const DAYS_KEPT = [
  ['signInRequests', 1],
  ['wrongGuesses', 1],
  ['idempotencyKeys', 30],
  ['notices', 30],
  ['sessions', SESSION_DAYS],
] as const;

export async function deleteOutdatedRows({ db }: Context): Promise<void> {
  for (const [table, days] of DAYS_KEPT) {
    await db.deleteFrom(table).where('createdAt', '<', subDays(new Date(), days)).execute();
  }
}
