import type { CampaignRef, VolunteerRole } from './campaigns';
import type { PageQuery } from './paging';

export const PLEDGE_STATES = [
  'pending',
  'approved',
  'declined',
  'cancelled',
  'reported',
  'completed',
  'disputed',
] as const;
export type PledgeState = (typeof PLEDGE_STATES)[number];

/** The states in which a pledge counts towards its role's `filled`. */
export const SLOT_HOLDING_STATES: readonly PledgeState[] = ['approved', 'reported', 'completed', 'disputed'];
export const LIVE_PLEDGE_STATES: readonly PledgeState[] = ['pending', ...SLOT_HOLDING_STATES];

export type PledgeMove = 'approve' | 'decline' | 'cancel' | 'report' | 'confirm' | 'dispute';

interface MoveRule {
  by: 'organizer' | 'volunteer';
  from: readonly PledgeState[];
  to: PledgeState;
}

export const PLEDGE_MOVES: Record<PledgeMove, MoveRule> = {
  approve: { by: 'organizer', from: ['pending'], to: 'approved' },
  decline: { by: 'organizer', from: ['pending'], to: 'declined' },
  cancel: { by: 'volunteer', from: ['pending', 'approved'], to: 'cancelled' },
  report: { by: 'volunteer', from: ['approved', 'disputed'], to: 'reported' },
  confirm: { by: 'organizer', from: ['reported'], to: 'completed' },
  dispute: { by: 'organizer', from: ['reported'], to: 'disputed' },
};

export interface Pledge {
  id: string;
  userId: string | null;
  roleId: string;
  note: string;
  state: PledgeState;
  reportedHours: number | null;
  reportNote: string | null;
  decisionReason: string | null;
  createdAt: string;
  role: VolunteerRole;
  campaign: CampaignRef;
  /** Null once the volunteer has deleted their account. */
  volunteer: { displayName: string | null; email: string } | null;
}

export interface PledgeInput {
  roleId: string;
  note?: string;
}

export interface CompletionReport {
  hours: number;
  note?: string;
}

export const HOURS_RANGE = { min: 0.5, max: 24 };

export interface PledgeQueueQuery extends PageQuery {
  state: PledgeState;
}
