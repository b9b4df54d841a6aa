import { newDonationSchema, pageQuerySchema } from '@goodround/contract/schemas';
import { Router } from 'express';
import { createDonation } from '../controllers/donations/createDonation';
import { listOwnDonations, readDonation } from '../controllers/donations/readDonations';
import { receiveWebhook } from '../controllers/donations/receiveWebhook';
import { forAnyone, forUser, idempotencyKey } from '../middlewares/guards';

export const donationRoutes = Router()
  .get(
    '/me/donations',
    forUser({ query: pageQuerySchema }, (c) => listOwnDonations(c.context, c.userId, c.query)),
  )
  .post(
    '/donations',
    forUser({ body: newDonationSchema, creates: true }, (c) => createDonation(c.context, c.userId, c.body, idempotencyKey(c.req))),
  )
  .get(
    '/donations/:id',
    forUser({}, (c) => readDonation(c.context, c.userId, c.id)),
  )
  .post(
    '/paypal/webhook',
    forAnyone({}, (c) => receiveWebhook(c.context, (name) => c.req.get(name), String(c.req.body))),
  );
