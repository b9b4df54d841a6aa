import { isDeepStrictEqual } from 'node:util';
import { LIVE_PLEDGE_STATES, PLEDGE_MOVES, raisesMoney, type RoleInput } from '@goodround/contract';
import { conflict, invalid } from '../config/refusal';
import { currentRoles } from '../models/campaigns';
import { newId, type Row, type Trx } from '../models/tables';
import { notifyAll } from './notices';
import { shiftMoved } from './noticeTexts';

type RoleFields = Required<Omit<RoleInput, 'id'>> & { position: number };

const WHEN_AND_WHERE = ['shiftStart', 'shiftEnd', 'mode', 'location'] as const;

async function updateRole(
  trx: Trx,
  campaign: Row<'campaigns'>,
  before: Row<'roles'>,
  fields: RoleFields,
): Promise<void> {
  if (fields.slots < before.filled) {
    throw conflict(`${before.title} has ${before.filled} approved, so it needs at least that many slots`);
  }
  const role = await trx
    .updateTable('roles')
    .set(fields)
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (WHEN_AND_WHERE.every((fact) => isDeepStrictEqual(role[fact], before[fact]))) return;
  const volunteers = trx
    .selectFrom('pledges')
    .select('userId')
    .where('roleId', '=', role.id)
    .where('state', 'in', PLEDGE_MOVES.cancel.from);
  await notifyAll(trx, volunteers, shiftMoved({ campaign, role }));
}

async function removeRole(trx: Trx, role: Row<'roles'>): Promise<void> {
  const pledge = await trx
    .selectFrom('pledges')
    .select('id')
    .where('roleId', '=', role.id)
    .where('state', 'in', LIVE_PLEDGE_STATES)
    .limit(1)
    .executeTakeFirst();
  if (pledge) throw conflict(`${role.title} has pledges, so it cannot be removed`);
  await trx.updateTable('roles').set({ removed: true }).where('id', '=', role.id).execute();
}

/** Makes `inputs` the roles of a locked campaign. One with an `id` keeps its pledges. */
export async function replaceRoles(trx: Trx, campaign: Row<'campaigns'>, inputs: RoleInput[]): Promise<void> {
  if (inputs.length > 0 && raisesMoney(campaign.type)) {
    throw invalid({ roles: 'Only a volunteering campaign has roles' });
  }
  const unclaimed = new Map((await currentRoles(trx, campaign.id)).map((role) => [role.id, role]));
  for (const [position, { id, location = '', ...input }] of inputs.entries()) {
    const fields = { ...input, location, position };
    if (id === undefined) {
      await trx
        .insertInto('roles')
        .values({ ...fields, id: newId(), campaignId: campaign.id })
        .execute();
      continue;
    }
    const before = unclaimed.get(id);
    if (!before)
      throw invalid({
        [`roles.${position}.id`]: 'That role is given twice, or is not part of this campaign',
      });
    unclaimed.delete(id);
    await updateRole(trx, campaign, before, fields);
  }
  for (const role of unclaimed.values()) await removeRole(trx, role);
}
