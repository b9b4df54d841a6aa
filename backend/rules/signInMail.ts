import { APP_NAME, linkPath, SIGN_IN_MINUTES } from '@goodround/contract';
import { addMinutes } from 'date-fns';
import type { Trx } from '../models/tables';
import type { Context } from '../services/context';
import { PRIORITY } from './notices';
import { hashOf, newToken, randomCode } from './secrets';

export async function queueSignInMail(trx: Trx, signInRequestId: string): Promise<void> {
  await trx
    .insertInto('notices')
    .values({
      signInRequestId,
      channel: 'email',
      subject: `Sign in to ${APP_NAME}`,
      body: `The link or the code works once, for ${SIGN_IN_MINUTES} minutes. If you did not ask for this, ignore it.`,
      path: linkPath('signInLink'),
      priority: PRIORITY.signIn,
    })
    .execute();
}

export function hashOfCode(requestId: string, code: string): string {
  return hashOf(`${requestId} ${code}`);
}

/** Makes the link and code at the moment of sending, so that only their hashes are ever stored. */
export async function composeSignInText(
  { db, publicUrl }: Context,
  requestId: string,
  { body, path }: { body: string; path: string },
): Promise<string> {
  const token = newToken();
  const code = randomCode('0123456789', 6);
  await db
    .updateTable('signInRequests')
    .set({
      tokenHash: hashOf(token),
      codeHash: hashOfCode(requestId, code),
      expiresAt: addMinutes(new Date(), SIGN_IN_MINUTES),
    })
    .where('id', '=', requestId)
    .execute();
  return `Your sign-in code is ${code}\n\nOr open this link:\n${publicUrl}${path}?token=${token}\n\n${body}`;
}
