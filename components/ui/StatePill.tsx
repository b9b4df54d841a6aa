import type {
  CampaignState,
  CouponState,
  DonationState,
  PledgeState,
  ProfileStatus,
  SponsorshipState,
} from '@goodround/contract';
import type { ReactElement } from 'react';
import type { Tone } from '@/utils/theme';
import { Pill } from './Pill';

type State = ProfileStatus | CampaignState | DonationState | PledgeState | SponsorshipState | CouponState;

const STATE_TONES: Record<State, Tone> = {
  draft: 'neutral',
  published: 'good',
  suspended: 'danger',
  scheduled: 'info',
  active: 'good',
  ended: 'neutral',
  cancelled: 'neutral',
  pending: 'caution',
  succeeded: 'good',
  failed: 'danger',
  refunded: 'neutral',
  approved: 'good',
  declined: 'danger',
  reported: 'info',
  completed: 'good',
  disputed: 'danger',
  requested: 'caution',
  withdrawn: 'neutral',
  issued: 'good',
  redeemed: 'neutral',
  expired: 'neutral',
};

export function StatePill({ state }: { state: State }): ReactElement {
  return <Pill tone={STATE_TONES[state]} label={state.charAt(0).toUpperCase() + state.slice(1)} />;
}
