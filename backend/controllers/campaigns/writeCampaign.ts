import {
  hasVolunteersToCome,
  isOver,
  raisesMoney,
  type Campaign,
  type CampaignInput,
} from '@goodround/contract';
import { campaignChangesSchema } from '@goodround/contract/schemas';
import { isPast } from 'date-fns';
import { conflict, invalid, validated } from '../../config/refusal';
import { currentRoles, stateOf } from '../../models/campaigns';
import { relist } from '../../models/listings';
import { ownProfile, requireOwner } from '../../models/profiles';
import { newId, type Row, type Trx } from '../../models/tables';
import { callOffFutureShifts, closeCampaign } from '../../rules/closeCampaign';
import { once } from '../../rules/idempotency';
import { replaceRoles } from '../../rules/replaceRoles';
import { lockCampaign, lockProfiles, write, type LockedCampaign } from '../../rules/transaction';
import type { Context } from '../../services/context';
import { readCampaign } from './readCampaign';

async function insertDraft(
  trx: Trx,
  userId: string,
  { area, roles = [], ...input }: CampaignInput,
): Promise<string> {
  const org = await ownProfile(trx, userId, 'org');
  await lockProfiles(trx, [org.id]);
  const campaign = await trx
    .insertInto('campaigns')
    .values({ ...input, id: newId(), orgId: org.id, area: JSON.stringify(area ?? org.areas[0]) })
    .returningAll()
    .executeTakeFirstOrThrow();
  await replaceRoles(trx, campaign, roles);
  return campaign.id;
}

export async function createCampaign(
  context: Context,
  userId: string,
  input: CampaignInput,
  key?: string,
): Promise<Campaign> {
  const attempt = { userId, key, request: ['create campaign', input] };
  const id = await write(context.db, (trx) => once(trx, attempt, () => insertDraft(trx, userId, input)));
  return readCampaign(context, id, userId);
}

/** Runs an organizer's change on a campaign, and shows it in the next search. */
async function changeCampaign(
  context: Context,
  userId: string,
  id: string,
  change: (trx: Trx, locked: LockedCampaign) => Promise<void>,
): Promise<Campaign> {
  await write(context.db, async (trx) => {
    const locked = await lockCampaign(trx, id);
    requireOwner(locked.org, userId);
    await change(trx, locked);
    await relist(trx, [locked.org.id]);
  });
  return readCampaign(context, id, userId);
}

function requireNotOver(campaign: Row<'campaigns'>): void {
  const state = stateOf(campaign);
  if (isOver(state)) throw conflict(`This campaign is already ${state}`);
}

function checkEdit(campaign: Row<'campaigns'>, changes: Partial<CampaignInput>): void {
  // One of the two may be sent alone, so they are checked again as they will stand.
  const { startAt = campaign.startAt.toISOString(), endAt = campaign.endAt.toISOString() } = changes;
  validated(campaignChangesSchema, { startAt, endAt });
  if (campaign.status !== 'published') return;
  if (isPast(endAt))
    throw invalid({ endAt: 'End must be in the future. To stop now, cancel or end the campaign.' });
  if (campaign.raisedCents > 0 && changes.startAt && !isPast(changes.startAt)) {
    throw invalid({ startAt: 'This campaign has taken gifts, so its start cannot move into the future' });
  }
  if (changes.type && changes.type !== campaign.type)
    throw conflict('A published campaign cannot change its type');
}

export function editCampaign(
  context: Context,
  userId: string,
  id: string,
  changes: Partial<CampaignInput>,
): Promise<Campaign> {
  return changeCampaign(context, userId, id, async (trx, { campaign }) => {
    requireNotOver(campaign);
    checkEdit(campaign, changes);
    const { area = campaign.area, roles, ...columns } = changes;
    const isPostponed = columns.startAt !== undefined && !isPast(columns.startAt);
    const edited = await trx
      .updateTable('campaigns')
      .set({ ...columns, area: JSON.stringify(area), ...(isPostponed && { announced: 'nothing' }) })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (roles) await replaceRoles(trx, edited, roles);
    else if (raisesMoney(edited.type) && (await currentRoles(trx, id)).length > 0) {
      throw invalid({ roles: 'Remove the roles before changing the type' });
    }
  });
}

export function publishCampaign(context: Context, userId: string, id: string): Promise<Campaign> {
  return changeCampaign(context, userId, id, async (trx, { campaign, org }) => {
    requireNotOver(campaign);
    if (campaign.status !== 'draft') throw conflict('This campaign is already published');
    if (org.status === 'suspended') throw conflict('Your nonprofit is suspended, so it cannot publish');
    if (org.status === 'draft') throw conflict("Publish your nonprofit's profile first");
    if (isPast(campaign.endAt)) throw conflict("This campaign's end has passed. Choose a later one.");
    if (raisesMoney(campaign.type) && !org.paypalEmail) {
      throw conflict("Add a PayPal e-mail to your nonprofit's profile first, so that gifts can reach you");
    }
    await trx
      .updateTable('campaigns')
      .set({ status: 'published', publishedAt: new Date() })
      .where('id', '=', id)
      .execute();
  });
}

export function cancelCampaign(context: Context, userId: string, id: string): Promise<Campaign> {
  return changeCampaign(context, userId, id, async (trx, { campaign }) => {
    if (isOver(stateOf(campaign)) && hasVolunteersToCome(await currentRoles(trx, id)))
      return callOffFutureShifts(trx, campaign);
    requireNotOver(campaign);
    await closeCampaign(trx, campaign);
  });
}
