import { dayHasPassed, isOver, LIVE_PLEDGE_STATES, WITHDRAWABLE_STATES } from '@goodround/contract';
import { campaignRef, stateOf } from '../../models/campaigns';
import { relist } from '../../models/listings';
import { offerRef } from '../../models/offers';
import type { Row, Trx } from '../../models/tables';
import { cancelPledges } from '../../rules/cancelPledges';
import { closeCampaign } from '../../rules/closeCampaign';
import { notifyAll } from '../../rules/notices';
import { couponsRevoked } from '../../rules/noticeTexts';
import { recountSlots } from '../../rules/slots';
import { writeAlone } from '../../rules/transaction';
import type { Context } from '../../services/context';
import { deleteImages } from '../../services/images';

async function forgetVolunteer(trx: Trx, userId: string): Promise<void> {
  const futureRoles = trx.selectFrom('roles').select('id').where('shiftStart', '>', new Date());
  const cancelled = await trx
    .updateTable('pledges')
    .set({ state: 'cancelled' })
    .where('userId', '=', userId)
    .where((eb) =>
      eb('state', '=', 'pending').or(eb('state', '=', 'approved').and('roleId', 'in', futureRoles)),
    )
    .returning('roleId')
    .execute();
  await recountSlots(
    trx,
    cancelled.map(({ roleId }) => roleId),
  );
  await trx
    .updateTable('pledges')
    .set({ note: '', reportNote: null, decisionReason: null })
    .where('userId', '=', userId)
    .execute();
}

async function closeOrg(trx: Trx, orgId: string): Promise<void> {
  const campaigns = trx.selectFrom('campaigns').where('orgId', '=', orgId);
  // The organizer's own words go, as they often hold an address or a phone number.
  const ids = campaigns.select('id');
  await trx.updateTable('campaigns').set({ description: '' }).where('orgId', '=', orgId).execute();
  await trx.updateTable('roles').set({ location: '' }).where('campaignId', 'in', ids).execute();
  await trx.updateTable('pledges').set({ decisionReason: null }).where('orgId', '=', orgId).execute();
  await trx.updateTable('sponsorships').set({ decisionReason: null }).where('orgId', '=', orgId).execute();
  await trx.updateTable('donations').set({ payeeEmail: null }).where('campaignId', 'in', ids).execute();

  // Nobody is left to run a shift or to confirm its hours.
  const unfinished = LIVE_PLEDGE_STATES.filter((state) => state !== 'completed');
  const pledged = trx
    .selectFrom('pledges')
    .select('roleId')
    .where('orgId', '=', orgId)
    .where('state', 'in', unfinished);
  const roles = await trx.selectFrom('roles').selectAll().where('id', 'in', pledged).execute();
  for (const campaign of await campaigns.selectAll().execute()) {
    for (const role of roles.filter(({ campaignId }) => campaignId === campaign.id))
      await cancelPledges(trx, { campaign, role }, unfinished, 'The nonprofit closed its account');
    if (!isOver(stateOf(campaign))) await closeCampaign(trx, campaign);
  }
}

async function closeSponsor(trx: Trx, sponsorId: string): Promise<void> {
  const sponsorships = await trx
    .selectFrom('sponsorships')
    .select([offerRef('sponsorships.id').as('offer'), campaignRef('sponsorships.campaignId').as('campaign')])
    .where('sponsorId', '=', sponsorId)
    .execute();
  for (const { offer, campaign } of sponsorships) {
    if (dayHasPassed(offer.expiresAt, campaign.timeZone)) continue;
    const unused = trx.selectFrom('coupons').where('offerId', '=', offer.id).where('state', '=', 'issued');
    await notifyAll(trx, unused.select('userId'), couponsRevoked(offer));
    await trx
      .updateTable('coupons')
      .set({ state: 'expired' })
      .where('id', 'in', unused.select('id'))
      .execute();
  }
  await trx
    .updateTable('sponsorships')
    .set({ state: 'withdrawn' })
    .where('sponsorId', '=', sponsorId)
    .where('state', 'in', WITHDRAWABLE_STATES)
    .execute();
}

async function deleteProfile(trx: Trx, { id, kind }: Row<'profiles'>): Promise<void> {
  await (kind === 'org' ? closeOrg(trx, id) : closeSponsor(trx, id));
  const campaignIds = trx.selectFrom('campaigns').select('id').where('orgId', '=', id);
  await trx.deleteFrom('favorites').where('targetId', '=', id).execute();
  await trx.deleteFrom('favorites').where('targetId', 'in', campaignIds).execute();
  await trx
    .updateTable('profiles')
    .set({
      status: 'deleted',
      description: '',
      contact: '',
      areas: '[]',
      imageIds: [],
      videoUrls: [],
      paypalEmail: null,
    })
    .where('id', '=', id)
    .execute();
  await relist(trx, [id]);
}

/** Gifts, hours and redemptions stay, without their person, so that no total or score moves. */
export async function deleteAccount({ db, uploadsDir }: Context, userId: string): Promise<void> {
  const images = await writeAlone(db, async (trx) => {
    await forgetVolunteer(trx, userId);
    await trx
      .updateTable('coupons')
      .set({ state: 'expired' })
      .where((eb) => eb.and({ userId, state: 'issued' }))
      .execute();
    const profiles = await trx.selectFrom('profiles').selectAll().where('ownerUserId', '=', userId).execute();
    for (const profile of profiles) await deleteProfile(trx, profile);
    const email = trx.selectFrom('users').select('email').where('id', '=', userId);
    await trx.deleteFrom('signInRequests').where('email', '=', email).execute();
    const uploads = await trx
      .deleteFrom('images')
      .where('ownerUserId', '=', userId)
      .returning('id')
      .execute();
    // The foreign keys remove sessions, favorites and queued notices, and unlink all that stays.
    await trx.deleteFrom('users').where('id', '=', userId).execute();
    return uploads;
  });
  await deleteImages(uploadsDir, images);
}
