import { PLEDGE_MOVES } from '@goodround/contract';
import { min } from 'date-fns';
import type { Row, Trx } from '../models/tables';
import { notifyAll } from './notices';
import { shiftCalledOff } from './noticeTexts';
import { recountSlots } from './slots';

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
  const roles = await trx
    .selectFrom('roles')
    .selectAll()
    .where('campaignId', '=', campaign.id)
    .where('shiftStart', '>', new Date())
    .execute();
  for (const role of roles) {
    const standing = trx
      .selectFrom('pledges')
      .where('roleId', '=', role.id)
      .where('state', 'in', PLEDGE_MOVES.cancel.from);
    await notifyAll(trx, standing.select('userId'), shiftCalledOff({ campaign, role }));
    await trx
      .updateTable('pledges')
      .set({ state: 'cancelled', decisionReason: 'The organizer closed the campaign' })
      .where('id', 'in', standing.select('id'))
      .execute();
  }
  await recountSlots(
    trx,
    roles.map((role) => role.id),
  );
}

/** Cancels a locked campaign, or ends it now where it has taken money or may yet. The caller relists. */
export async function closeCampaign(trx: Trx, campaign: Row<'campaigns'>): Promise<void> {
  const now = new Date();
  const ending = (await mayHoldMoney(trx, campaign.id))
    ? { startAt: min([campaign.startAt, now]), endAt: now }
    : { status: 'cancelled' as const };
  await trx.updateTable('campaigns').set(ending).where('id', '=', campaign.id).execute();
  await callOffFutureShifts(trx, campaign);
}
