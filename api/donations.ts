import type { Donation, DonationInput, Page } from '@goodround/contract';
import { api, idempotent } from './client';

export function createDonation(input: DonationInput, key: string): Promise<Donation> {
  return api.post('/donations', input, idempotent(key));
}

export function getDonation(id: string): Promise<Donation> {
  return api.get(`/donations/${encodeURIComponent(id)}`);
}

export function listDonations(cursor?: string): Promise<Page<Donation>> {
  return api.get('/me/donations', { cursor });
}
