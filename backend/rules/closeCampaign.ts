import { PLEDGE_MOVES } from '@goodround/contract';
import { isFuture, min } from 'date-fns';
import { currentRoles } from '../models/campaigns';
import type { Row, Trx } from '../models/tables';
import { cancelPledges } from './cancelPledges';
import { declineWaitingOffers } from './declineWaitingOffers';

async function mayHoldMoney(trx: Trx, campaignId: string): Promise<boolean> {
  const gift = await trx
    .selectFrom('donations')
    .select('id')
    .where('campaignId', '=', campaignId)
    .where((eb) => eb('state', '=', 'succeeded').or('captureUnsettled', '=', true))
    .limit(1)
    .executeTakeFirst();
  return gift !== undefined;
}

export async function callOffFutureShifts(trx: Trx, campaign: Row<'campaigns'>): Promise<void> {
  for (const role of await currentRoles(trx, campaign.id)) {
    if (isFuture(role.shiftStart))
      await cancelPledges(
        trx,
        { campaign, role },
        PLEDGE_MOVES.cancel.from,
        'The organizer closed the campaign',
      );
  }
}

/** Cancels a locked campaign, or ends it now where it has taken money or may yet. The caller relists. */
export async function closeCampaign(trx: Trx, campaign: Row<'campaigns'>): Promise<void> {
  const now = new Date();
  const ending = (await mayHoldMoney(trx, campaign.id))
    ? { startAt: min([campaign.startAt, now]), endAt: now }
    : { status: 'cancelled' as const };
  await trx.updateTable('campaigns').set(ending).where('id', '=', campaign.id).execute();
  await callOffFutureShifts(trx, campaign);
  await declineWaitingOffers(trx, campaign);
}
