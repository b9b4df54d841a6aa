import { sql, type Expression } from 'kysely';
import type { Trx } from '../models/tables';

export interface Notice {
  subject: string;
  body: string;
  /** Where in the app it leads. */
  path: string;
  /** Receipts are mailed whatever the toggle says. */
  isReceipt?: boolean;
}

/** Lower goes first, so that a mailing to thousands never holds up a sign-in. */
export const PRIORITY = { signIn: 0, personal: 1, mailing: 2 };

async function queue(
  trx: Trx,
  userIds: Expression<unknown>,
  notice: Notice,
  priority: number,
): Promise<void> {
  await sql`
    insert into notices (channel, user_id, subject, body, path, priority)
    select channel, users.id, ${notice.subject}, ${notice.body}, ${notice.path}, ${priority}
    from users, unnest(array['email', 'push']) as channel
    where users.id in ${userIds}
      and case channel
        when 'email' then notify_email or ${notice.isReceipt ?? false}
        else notify_push and push_token is not null
      end`.execute(trx);
}

/** Queues a notice in the transaction that causes it. A deleted account, given as null, gets none. */
export async function notify(trx: Trx, userId: string | null, notice: Notice): Promise<void> {
  if (userId) await queue(trx, sql`(${userId})`, notice, PRIORITY.personal);
}

/** Queues a notice once for each person that the subquery names. */
export function notifyAll(trx: Trx, userIds: Expression<unknown>, notice: Notice): Promise<void> {
  return queue(trx, userIds, notice, PRIORITY.mailing);
}
