import type {
  Decision,
  Page,
  ProfileKind,
  Sponsorship,
  SponsorshipInput,
  SponsorshipState,
} from '@goodround/contract';
import { api, idempotent } from './client';

export function offerCoupon(input: SponsorshipInput, key: string): Promise<Sponsorship> {
  return api.post('/sponsorships', input, idempotent(key));
}

export function moveSponsorship(
  id: string,
  move: 'approve' | 'decline' | 'withdraw',
  decision?: Partial<Decision>,
): Promise<Sponsorship> {
  return api.post(`/sponsorships/${id}/${move}`, decision);
}

export function listSponsorships(
  kind: ProfileKind,
  state?: SponsorshipState,
  cursor?: string,
): Promise<Page<Sponsorship>> {
  return api.get(`/me/${kind}/sponsorships`, { state, cursor });
}
