import {
  dayHasPassed,
  formatDate,
  WITHDRAWABLE_STATES,
  type CampaignRef,
  type CouponOffer,
  type Page,
  type ProfileKind,
  type Sponsorship,
  type SponsorshipInput,
  type SponsorshipsQuery,
  type SponsorshipState,
} from '@goodround/contract';
import type { SelectQueryBuilder } from 'kysely';
import { conflict, invalid, notFound } from '../config/refusal';
import { campaignRef } from '../models/campaigns';
import { offerRef } from '../models/offers';
import { pageOf } from '../models/paging';
import { ownProfile, requireOwner } from '../models/profiles';
import { newId, type Db, type Row, type Tables, type Trx } from '../models/tables';
import { once } from '../rules/idempotency';
import { notify } from '../rules/notices';
import { sponsorshipApproved, sponsorshipDeclined, sponsorshipRequested } from '../rules/noticeTexts';
import { requireOpen } from '../rules/requireOpen';
import { lockCampaign, write, type LockedCampaign } from '../rules/transaction';
import type { Context } from '../services/context';

const MAX_STANDING_OFFERS = 20;

type SponsorshipRow = Row<'sponsorships'> & { offer: CouponOffer; campaign: CampaignRef };

function selectSponsorships(db: Db): SelectQueryBuilder<Tables, 'sponsorships', SponsorshipRow> {
  return db
    .selectFrom('sponsorships')
    .selectAll()
    .select([offerRef('sponsorships.id').as('offer'), campaignRef('sponsorships.campaignId').as('campaign')]);
}

function toSponsorship(row: SponsorshipRow): Sponsorship {
  const { id, campaignId, sponsorId, state, decisionReason, offer, campaign } = row;
  const createdAt = row.createdAt.toISOString();
  return {
    id,
    campaignId,
    sponsorId,
    state,
    couponOfferId: offer.id,
    decisionReason,
    createdAt,
    offer,
    campaign,
  };
}

async function readSponsorship(db: Db, id: string): Promise<Sponsorship> {
  const query = selectSponsorships(db).where('id', '=', id);
  return toSponsorship(await query.executeTakeFirstOrThrow(() => notFound('sponsorship')));
}

/** Those offered to the account's nonprofit, or those made by its sponsor. */
export async function listSponsorships(
  { db }: Context,
  userId: string,
  kind: ProfileKind,
  { state, ...page }: SponsorshipsQuery,
): Promise<Page<Sponsorship>> {
  const profile = await ownProfile(db, userId, kind);
  const all = selectSponsorships(db).where(kind === 'org' ? 'orgId' : 'sponsorId', '=', profile.id);
  return pageOf(
    state ? all.where('state', '=', state) : all,
    { ...page, table: 'sponsorships' },
    toSponsorship,
  );
}

/** Why nobody could earn an offer with that last day, if that is so. */
function expiryFault(expiresAt: string, { timeZone, startAt }: Row<'campaigns'>): string | undefined {
  if (dayHasPassed(expiresAt, timeZone)) return 'Expiry date has already passed';
  if (!dayHasPassed(expiresAt, timeZone, startAt)) return undefined;
  return `Expiry date is before the campaign starts, on ${formatDate(startAt, timeZone)}`;
}

async function insertRequest(
  trx: Trx,
  userId: string,
  { campaignId, offer }: SponsorshipInput,
): Promise<string> {
  const sponsor = await ownProfile(trx, userId, 'sponsor');
  if (sponsor.status === 'suspended') throw conflict('Your sponsor profile is suspended');
  if (sponsor.status === 'draft') throw conflict('Publish your sponsor profile first');
  const locked = await lockCampaign(trx, campaignId, sponsor.id);
  requireOpen(locked, 'sponsorships');
  const fault = expiryFault(offer.expiresAt, locked.campaign);
  if (fault) throw invalid({ 'offer.expiresAt': fault });
  const standing = await trx
    .selectFrom('sponsorships')
    .select('id')
    .where((eb) => eb.and({ campaignId, sponsorId: sponsor.id }))
    .where('state', 'in', WITHDRAWABLE_STATES)
    .execute();
  if (standing.length >= MAX_STANDING_OFFERS) {
    throw conflict(`A sponsor can have ${MAX_STANDING_OFFERS} offers on one campaign. Withdraw one first.`);
  }
  const id = newId();
  await trx
    .insertInto('sponsorships')
    .values({ ...offer, id, campaignId, orgId: locked.org.id, sponsorId: sponsor.id })
    .execute();
  const sponsorship = await readSponsorship(trx, id);
  await notify(trx, locked.org.ownerUserId, sponsorshipRequested(locked.campaign, sponsorship.offer));
  return id;
}

export function offerCoupon(
  { db }: Context,
  userId: string,
  input: SponsorshipInput,
  key?: string,
): Promise<Sponsorship> {
  const attempt = { userId, key, request: ['offer coupon', input] };
  return write(db, async (trx) =>
    readSponsorship(trx, await once(trx, attempt, () => insertRequest(trx, userId, input))),
  );
}

type LockedOffer = LockedCampaign & { offer: CouponOffer; sponsor: Row<'profiles'> };

interface Move {
  by: 'org' | 'sponsor';
  from: readonly SponsorshipState[];
  to: SponsorshipState;
  reason?: string;
  effects?: (trx: Trx, locked: LockedOffer) => Promise<void>;
}

function moveSponsorship({ db }: Context, userId: string, id: string, move: Move): Promise<Sponsorship> {
  return write(db, async (trx) => {
    const campaignLock = await lockCampaign(trx, (await readSponsorship(trx, id)).campaignId);
    const { state, offer } = await readSponsorship(trx, id);
    const sponsor = campaignLock.sponsors.find((profile) => profile.id === offer.sponsorId)!;
    const locked = { ...campaignLock, offer, sponsor };
    requireOwner(locked[move.by], userId);
    if (!move.from.includes(state)) throw conflict(`This sponsorship is already ${state}`);
    await move.effects?.(trx, locked);
    await trx
      .updateTable('sponsorships')
      .set({ state: move.to, decisionReason: move.reason })
      .where('id', '=', id)
      .execute();
    return readSponsorship(trx, id);
  });
}

export function approveSponsorship(context: Context, userId: string, id: string): Promise<Sponsorship> {
  return moveSponsorship(context, userId, id, {
    by: 'org',
    from: ['requested'],
    to: 'approved',
    async effects(trx, locked) {
      const { campaign, offer, sponsor } = locked;
      requireOpen(locked, 'sponsorships');
      const fault = expiryFault(offer.expiresAt, campaign);
      if (fault) throw conflict(fault);
      await notify(trx, sponsor.ownerUserId, sponsorshipApproved(campaign, offer));
    },
  });
}

export function declineSponsorship(
  context: Context,
  userId: string,
  id: string,
  reason?: string,
): Promise<Sponsorship> {
  return moveSponsorship(context, userId, id, {
    by: 'org',
    from: ['requested'],
    to: 'declined',
    reason,
    effects: (trx, { campaign, offer, sponsor }) =>
      notify(trx, sponsor.ownerUserId, sponsorshipDeclined(campaign, offer, reason)),
  });
}

/** Stops new coupons. Those already issued stay good. */
export function withdrawSponsorship(context: Context, userId: string, id: string): Promise<Sponsorship> {
  return moveSponsorship(context, userId, id, { by: 'sponsor', from: WITHDRAWABLE_STATES, to: 'withdrawn' });
}
