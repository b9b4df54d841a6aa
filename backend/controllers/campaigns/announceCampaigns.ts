import { stateOf } from '../../models/campaigns';
import type { Trx } from '../../models/tables';
import { declineWaitingOffers } from '../../rules/declineWaitingOffers';
import { notifyAll } from '../../rules/notices';
import { campaignEnded, campaignStarted } from '../../rules/noticeTexts';
import { lockCampaign, write } from '../../rules/transaction';
import type { Context } from '../../services/context';

async function announce(trx: Trx, id: string): Promise<void> {
  const { campaign, org } = await lockCampaign(trx, id);
  const state = stateOf(campaign);
  if (state !== 'active' && state !== 'ended') return;
  const news = state === 'active' ? 'start' : 'end';
  // Another process may have announced it while this one waited for the lock.
  if (campaign.announced === news) return;
  await trx.updateTable('campaigns').set({ announced: news }).where('id', '=', id).execute();
  if (news === 'end') await declineWaitingOffers(trx, campaign);
  if (org.status !== 'published') return;
  const sponsors = await trx
    .selectFrom('sponsorships')
    .select('sponsorId')
    .where((eb) => eb.and({ campaignId: id, state: 'approved' }))
    .execute();
  const followed = [id, org.id, ...sponsors.map(({ sponsorId }) => sponsorId)];
  const followers = trx.selectFrom('favorites').select('userId').where('targetId', 'in', followed);
  await notifyAll(trx, followers, (news === 'start' ? campaignStarted : campaignEnded)(campaign, org.name));
}

/** Tells each person who favorited a campaign, its nonprofit or a sponsor of it, once, that it started or ended. */
export async function announceCampaigns({ db }: Context): Promise<void> {
  const now = new Date();
  const published = db.selectFrom('campaigns').select('id').where('status', '=', 'published');
  const due = await published
    .where('announced', '=', 'nothing')
    .where('startAt', '<=', now)
    .unionAll(published.where('announced', '=', 'start').where('endAt', '<=', now))
    .limit(200)
    .execute();
  for (const { id } of due) await write(db, (trx) => announce(trx, id));
}
