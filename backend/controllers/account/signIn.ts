import type { SignedIn, SignInProof, SignInRequested } from '@goodround/contract';
import { subHours } from 'date-fns';
import type { SelectQueryBuilder } from 'kysely';
import { invalid, Refusal, tooMany } from '../../config/refusal';
import { newId, type Row, type Tables, type Trx } from '../../models/tables';
import { hashOf } from '../../rules/secrets';
import { hashOfCode, queueSignInMail } from '../../rules/signInMail';
import { takeTurn, write } from '../../rules/transaction';
import { isOutOfGuesses, recordWrongGuess, type GuessLimit } from '../../rules/wrongGuesses';
import type { Context } from '../../services/context';
import { readUser } from './me';
import { startSession } from './sessions';

const MAILS_PER_HOUR = 5;
const WRONG_CODES_PER_MAIL = 5;
const WRONG_CODES_PER_DAY: GuessLimit = { guesses: 10, minutes: 24 * 60 };

type SignInRequest = Row<'signInRequests'>;

/** Never looks at the accounts, so neither its answer nor its timing tells whether the address has one. */
export async function requestSignIn({ db, mailer }: Context, email: string): Promise<SignInRequested> {
  await write(db, async (trx) => {
    await takeTurn(trx, email);
    const recent = await trx
      .selectFrom('signInRequests')
      .select('id')
      .where('email', '=', email)
      .where('createdAt', '>', subHours(new Date(), 1))
      .execute();
    if (recent.length >= MAILS_PER_HOUR) {
      throw tooMany(
        `We have sent that address ${MAILS_PER_HOUR} e-mails this hour. Use one of those, or try later.`,
      );
    }
    const id = newId();
    await trx.insertInto('signInRequests').values({ id, email }).execute();
    await queueSignInMail(trx, id);
  });
  return { message: 'Check your e-mail for a link and a code.', mailboxUrl: mailer.mailboxUrl };
}

function usableRequests(trx: Trx): SelectQueryBuilder<Tables, 'signInRequests', SignInRequest> {
  return trx
    .selectFrom('signInRequests')
    .selectAll()
    .where('spent', '=', false)
    .where('wrongCodes', '<', WRONG_CODES_PER_MAIL)
    .where('expiresAt', '>', new Date())
    .forNoKeyUpdate();
}

async function requestOfToken(trx: Trx, token: string): Promise<SignInRequest | Refusal> {
  const request = await usableRequests(trx).where('tokenHash', '=', hashOf(token)).executeTakeFirst();
  return request ?? invalid({ token: 'That link was already used or has expired. Ask for a new e-mail.' });
}

async function requestOfCode(trx: Trx, email: string, code: string): Promise<SignInRequest | Refusal> {
  await takeTurn(trx, email);
  if (await isOutOfGuesses(trx, email, WRONG_CODES_PER_DAY)) {
    return tooMany('Too many wrong codes today. Ask for a new e-mail, and use its link.');
  }
  const requests = await usableRequests(trx).where('email', '=', email).execute();
  const request = requests.find(({ id, codeHash }) => codeHash === hashOfCode(id, code));
  if (request) return request;
  if (requests.length === 0)
    return invalid({ code: 'That code can no longer be used. Ask for a new e-mail.' });
  await recordWrongGuess(trx, email);
  await trx
    .updateTable('signInRequests')
    .set((eb) => ({ wrongCodes: eb('wrongCodes', '+', 1) }))
    .where('email', '=', email)
    .execute();
  return invalid({ code: 'That code is not right. Check the e-mail and try again.' });
}

export async function signIn({ db }: Context, proof: SignInProof): Promise<SignedIn> {
  const outcome = await write(db, async (trx) => {
    const request =
      'token' in proof
        ? await requestOfToken(trx, proof.token)
        : await requestOfCode(trx, proof.email, proof.code);
    if (request instanceof Refusal) return request;
    const { email } = request;
    await trx.updateTable('signInRequests').set({ spent: true }).where('id', '=', request.id).execute();
    await trx
      .insertInto('users')
      .values({ id: newId(), email })
      .onConflict((clash) => clash.column('email').doNothing())
      .execute();
    const { id } = await trx
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    return { sessionToken: await startSession(trx, id), user: await readUser(trx, id) };
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
