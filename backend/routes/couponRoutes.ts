import { pageQuerySchema, redemptionSchema } from '@goodround/contract/schemas';
import { Router } from 'express';
import { listOwnCoupons, readOwnCoupon, redeemCoupon } from '../controllers/coupons';
import { forUser, idempotencyKey } from '../middlewares/guards';

export const couponRoutes = Router()
  .get(
    '/me/coupons',
    forUser({ query: pageQuerySchema }, (c) => listOwnCoupons(c.context, c.userId, c.query)),
  )
  .get(
    '/coupons/:id',
    forUser({}, (c) => readOwnCoupon(c.context, c.userId, c.id)),
  )
  .post(
    '/coupons/redeem',
    forUser({ body: redemptionSchema }, (c) => redeemCoupon(c.context, c.userId, c.body.code, idempotencyKey(c.req))),
  );
