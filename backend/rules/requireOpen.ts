import { isOpen } from '@goodround/contract';
import { conflict } from '../config/refusal';
import { stateOf } from '../models/campaigns';
import type { LockedCampaign } from './transaction';

/** Pledges and sponsorships are taken while a published nonprofit's campaign is scheduled or active. */
export function requireOpen({ campaign, org }: LockedCampaign, things: 'pledges' | 'sponsorships'): void {
  const state = stateOf(campaign);
  if (!isOpen(state)) {
    throw conflict(
      `This campaign is ${state === 'draft' ? 'not published' : state}, so it takes no ${things}`,
    );
  }
  if (org.status !== 'published') throw conflict(`This nonprofit is not taking ${things}`);
}
