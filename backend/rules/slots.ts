import { SLOT_HOLDING_STATES } from '@goodround/contract';
import type { Trx } from '../models/tables';

/** Sets `filled` on roles of a locked campaign from their pledges, after any of those has changed state. */
export async function recountSlots(trx: Trx, roleIds: string[]): Promise<void> {
  if (roleIds.length === 0) return;
  await trx
    .updateTable('roles')
    .set((eb) => ({
      filled: eb
        .selectFrom('pledges')
        .select(({ fn }) => fn.countAll<number>().as('holders'))
        .whereRef('roleId', '=', 'roles.id')
        .where('state', 'in', SLOT_HOLDING_STATES),
    }))
    .where('id', 'in', roleIds)
    .execute();
}
