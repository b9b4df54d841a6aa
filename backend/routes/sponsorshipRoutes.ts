import { newSponsorshipSchema, optionalDecisionSchema } from '@goodround/contract/schemas';
import { Router } from 'express';
import { approveSponsorship, declineSponsorship, offerCoupon, withdrawSponsorship } from '../controllers/sponsorships';
import { forUser, idempotencyKey } from '../middlewares/guards';

export const sponsorshipRoutes = Router()
  .post(
    '/sponsorships',
    forUser({ body: newSponsorshipSchema, creates: true }, (c) => offerCoupon(c.context, c.userId, c.body, idempotencyKey(c.req))),
  )
  .post(
    '/sponsorships/:id/approve',
    forUser({}, (c) => approveSponsorship(c.context, c.userId, c.id)),
  )
  .post(
    '/sponsorships/:id/decline',
    forUser({ body: optionalDecisionSchema }, (c) => declineSponsorship(c.context, c.userId, c.id, c.body.reason)),
  )
  .post(
    '/sponsorships/:id/withdraw',
    forUser({}, (c) => withdrawSponsorship(c.context, c.userId, c.id)),
  );
