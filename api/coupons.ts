import { MAX_PAGE_SIZE, type Coupon, type Page } from '@goodround/contract';
import { api, idempotent } from './client';

export function listCoupons(cursor?: string): Promise<Page<Coupon>> {
  return api.get('/me/coupons', { cursor, limit: MAX_PAGE_SIZE });
}

export function getCoupon(id: string): Promise<Coupon> {
  return api.get(`/coupons/${encodeURIComponent(id)}`);
}

export function redeemCoupon(code: string, key: string): Promise<Coupon> {
  return api.post('/coupons/redeem', { code }, idempotent(key));
}
