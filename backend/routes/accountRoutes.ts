import { signInProofSchema, signInRequestSchema, userChangesSchema } from '@goodround/contract/schemas';
import { Router } from 'express';
import { deleteAccount } from '../controllers/account/deleteAccount';
import { editUser, readUser } from '../controllers/account/me';
import { signOut } from '../controllers/account/sessions';
import { requestSignIn, signIn } from '../controllers/account/signIn';
import { bearerToken, forAnyone, forUser } from '../middlewares/guards';

export const accountRoutes = Router()
  .post(
    '/auth/link',
    forAnyone({ body: signInRequestSchema }, (c) => requestSignIn(c.context, c.body.email)),
  )
  .post(
    '/auth/verify',
    forAnyone({ body: signInProofSchema }, (c) => signIn(c.context, c.body)),
  )
  .post(
    '/auth/sign-out',
    forUser({}, (c) => signOut(c.context, c.userId, bearerToken(c.req))),
  )
  .get(
    '/me',
    forUser({}, (c) => readUser(c.context.db, c.userId)),
  )
  .patch(
    '/me',
    forUser({ body: userChangesSchema }, (c) => editUser(c.context, c.userId, c.body)),
  )
  .delete(
    '/me',
    forUser({}, (c) => deleteAccount(c.context, c.userId)),
  );
