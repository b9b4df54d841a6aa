import {
  PLEDGE_MOVES,
  type CompletionReport,
  type Pledge,
  type PledgeInput,
  type PledgeMove,
} from '@goodround/contract';
import { isFuture, isPast } from 'date-fns';
import type { Updateable } from 'kysely';
import { conflict, forbidden, notFound } from '../../config/refusal';
import { isOwner } from '../../models/profiles';
import { newId, type Row, type Tables, type Trx } from '../../models/tables';
import { addImpact } from '../../rules/impact';
import { issueCoupons } from '../../rules/issueCoupons';
import { notify } from '../../rules/notices';
import * as texts from '../../rules/noticeTexts';
import { requireOpen } from '../../rules/requireOpen';
import { recountSlots } from '../../rules/slots';
import { lockCampaign, write, type LockedCampaign } from '../../rules/transaction';
import type { Context } from '../../services/context';
import { readPledge } from './readPledges';

type LockedShift = LockedCampaign & { role: Row<'roles'> };

async function lockShift(trx: Trx, roleId: string): Promise<LockedShift> {
  const roleRow = trx.selectFrom('roles').selectAll().where('id', '=', roleId);
  const { campaignId } = await roleRow.executeTakeFirstOrThrow(() => notFound('role'));
  return { ...(await lockCampaign(trx, campaignId)), role: await roleRow.executeTakeFirstOrThrow() };
}

function volunteerName(pledge: Pledge): string {
  return pledge.volunteer?.displayName ?? 'A volunteer';
}

/** A full role still takes pledges, as a waiting list: only the approval is refused. */
export function createPledge(
  { db }: Context,
  userId: string,
  { roleId, note }: PledgeInput,
): Promise<Pledge> {
  return write(db, async (trx) => {
    const shift = await lockShift(trx, roleId);
    if (shift.role.removed) throw notFound('role');
    requireOpen(shift, 'pledges');
    if (isOwner(shift.org, userId)) throw forbidden('You cannot pledge to your own nonprofit');
    if (isPast(shift.role.shiftEnd)) throw conflict('That shift has ended');
    const { id } = await trx
      .insertInto('pledges')
      .values({ id: newId(), userId, roleId, orgId: shift.org.id, note })
      .onConflict((clash) => clash.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => conflict('You have already pledged to this shift'));
    const pledge = await readPledge(trx, userId, id);
    await notify(trx, shift.org.ownerUserId, texts.pledgeSubmitted(shift, volunteerName(pledge)));
    return pledge;
  });
}

type Effects = (
  trx: Trx,
  shift: LockedShift,
  pledge: Pledge,
) => Promise<Updateable<Tables['pledges']> | void>;

/** Makes one move of the contract's table. `effects` may refuse it, and gives any other columns to set. */
function movePledge(
  { db }: Context,
  userId: string,
  id: string,
  move: PledgeMove,
  effects?: Effects,
): Promise<Pledge> {
  return write(db, async (trx) => {
    const shift = await lockShift(trx, (await readPledge(trx, userId, id)).roleId);
    const pledge = await readPledge(trx, userId, id);
    const { by, from, to } = PLEDGE_MOVES[move];
    const mover = by === 'organizer' ? shift.org.ownerUserId : pledge.userId;
    if (userId !== mover) throw forbidden(`Only the ${by} can ${move} this pledge`);
    if (!from.includes(pledge.state))
      throw conflict(`This pledge is ${pledge.state}, so you cannot ${move} it`);
    const columns = await effects?.(trx, shift, pledge);
    await trx
      .updateTable('pledges')
      .set({ ...columns, state: to })
      .where('id', '=', id)
      .execute();
    await recountSlots(trx, [pledge.roleId]);
    return readPledge(trx, userId, id);
  });
}

export function approvePledge(context: Context, userId: string, id: string): Promise<Pledge> {
  return movePledge(context, userId, id, 'approve', async (trx, shift, pledge) => {
    if (shift.role.filled >= shift.role.slots) throw conflict('Role is full');
    await notify(trx, pledge.userId, texts.pledgeApproved(shift));
  });
}

export function declinePledge(context: Context, userId: string, id: string, reason: string): Promise<Pledge> {
  return movePledge(context, userId, id, 'decline', async (trx, shift, pledge) => {
    await notify(trx, pledge.userId, texts.pledgeDeclined(shift, reason));
    return { decisionReason: reason };
  });
}

export function cancelPledge(context: Context, userId: string, id: string): Promise<Pledge> {
  return movePledge(context, userId, id, 'cancel');
}

export function reportPledge(
  context: Context,
  userId: string,
  id: string,
  { hours, note }: CompletionReport,
): Promise<Pledge> {
  return movePledge(context, userId, id, 'report', async (trx, shift, pledge) => {
    if (isFuture(shift.role.shiftStart)) throw conflict('You can report once the shift has started');
    await notify(trx, shift.org.ownerUserId, texts.pledgeReported(shift, volunteerName(pledge), hours));
    return { reportedHours: hours, reportNote: note || null, decisionReason: null };
  });
}

export function confirmPledge(context: Context, userId: string, id: string): Promise<Pledge> {
  return movePledge(context, userId, id, 'confirm', async (trx, shift, pledge) => {
    await addImpact(trx, [{ profileId: shift.org.id, volunteerHours: pledge.reportedHours ?? 0 }]);
    await notify(trx, pledge.userId, texts.pledgeConfirmed(shift));
    await issueCoupons(trx, shift.campaign, { userId: pledge.userId, pledgeId: id });
  });
}

export function disputePledge(context: Context, userId: string, id: string, reason: string): Promise<Pledge> {
  return movePledge(context, userId, id, 'dispute', async (trx, shift, pledge) => {
    await notify(trx, pledge.userId, texts.pledgeDisputed(shift, reason));
    return { decisionReason: reason };
  });
}
