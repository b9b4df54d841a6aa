import { offerRef } from '../models/offers';
import type { Row, Trx } from '../models/tables';
import { notifyAll } from './notices';
import { sponsorshipLapsed } from './noticeTexts';

/** For a locked campaign that is over, whose waiting offers can no longer be approved. */
export async function declineWaitingOffers(trx: Trx, campaign: Row<'campaigns'>): Promise<void> {
  const declined = await trx
    .updateTable('sponsorships')
    .set({ state: 'declined', decisionReason: 'The campaign closed' })
    .where((eb) => eb.and({ campaignId: campaign.id, state: 'requested' }))
    .returning(offerRef('sponsorships.id').as('offer'))
    .execute();
  for (const { offer } of declined) {
    const manager = trx.selectFrom('profiles').select('ownerUserId').where('id', '=', offer.sponsorId);
    await notifyAll(trx, manager, sponsorshipLapsed(campaign, offer));
  }
}
