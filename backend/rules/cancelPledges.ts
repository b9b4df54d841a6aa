import type { PledgeState } from '@goodround/contract';
import type { Trx } from '../models/tables';
import { notifyAll } from './notices';
import { pledgeCancelled, type Shift } from './noticeTexts';
import { recountSlots } from './slots';

/** Cancels a locked campaign's pledges to one role that are in those states, and tells their volunteers why. */
export async function cancelPledges(
  trx: Trx,
  shift: Shift,
  states: readonly PledgeState[],
  reason: string,
): Promise<void> {
  const pledges = trx.selectFrom('pledges').where('roleId', '=', shift.role.id).where('state', 'in', states);
  await notifyAll(trx, pledges.select('userId'), pledgeCancelled(shift, reason));
  await trx
    .updateTable('pledges')
    .set({ state: 'cancelled', decisionReason: reason })
    .where('id', 'in', pledges.select('id'))
    .execute();
  await recountSlots(trx, [shift.role.id]);
}
