import { sql } from 'kysely';
import { newId, type Db, type Row } from '../models/tables';
import { composeSignInText } from '../rules/signInMail';
import type { Context } from '../services/context';

const BATCH_SIZE = 10;

type Claimed = Row<'notices'> & { address: string | null };

/** Putting off `due_at` is the claim: other processes pass the notice by, and a crash only delays it. */
async function claimBatch(db: Db): Promise<Claimed[]> {
  const { rows } = await sql<Claimed>`
    with due as materialized (
      select id from notices where due_at <= now()
      order by priority, due_at limit ${BATCH_SIZE} for update skip locked
    )
    update notices set due_at = now() + interval '1 minute'
    where id in (select id from due)
    returning *, coalesce(
      (select email from sign_in_requests where id = sign_in_request_id),
      (select case channel when 'email' then email else push_token end from users where id = user_id)
    ) as address`.execute(db);
  return rows;
}

async function deliver(context: Context, notice: Claimed): Promise<void> {
  const { id, address, subject, body, path, signInRequestId } = notice;
  // Someone who has signed out since has no phone to push to.
  if (!address) return;
  if (notice.channel === 'push')
    return context.push.send({ noticeId: id, token: address, title: subject, body, path });
  const text = signInRequestId
    ? await composeSignInText(context, signInRequestId, notice)
    : `${body}\n\n${context.publicUrl}${path}`;
  // Each try at a sign-in mail has new secrets, so it must not be dropped as a copy.
  const messageId = `<${signInRequestId ? newId() : id}@${new URL(context.publicUrl).hostname}>`;
  await context.mailer.send({ messageId, to: address, subject, text });
}

/** Gives whether it went. One that did not waits a tenth of its age, from 2 seconds to an hour. */
async function send(context: Context, notice: Claimed): Promise<boolean> {
  try {
    await deliver(context, notice);
  } catch (err) {
    context.log.warn({ err, noticeId: notice.id }, 'notice not sent; it will be tried again');
    const wait = sql`least(interval '1 hour', greatest(interval '2 seconds', (now() - created_at) / 10))`;
    await sql`update notices set due_at = now() + ${wait} where id = ${notice.id}`.execute(context.db);
    return false;
  }
  await context.db.deleteFrom('notices').where('id', '=', notice.id).execute();
  return true;
}

async function drain(context: Context): Promise<void> {
  while (!context.stopping.aborted) {
    const sent = await Promise.all((await claimBatch(context.db)).map((notice) => send(context, notice)));
    if (!sent.includes(true)) return;
  }
}

const lastRuns = new WeakMap<Context, Promise<void>>();

/** Sends all that is due. Runs in one process follow each other, so nothing is still in flight at the end. */
export function sendNotices(context: Context): Promise<void> {
  const next = (): Promise<void> => drain(context);
  const run = lastRuns.get(context)?.then(next, next) ?? next();
  lastRuns.set(context, run);
  return run;
}
