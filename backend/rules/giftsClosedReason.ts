import { formatDate, raisesMoney } from '@goodround/contract';
import { paymentsAreLive, type Settings } from '../config/settings';
import { stateOf } from '../models/campaigns';
import type { Row } from '../models/tables';

/** Anyone can type a real charity's tax ID, so real money goes only where the operator has checked. */
export function isAwaitingVerification(settings: Settings, org: { verified: boolean }): boolean {
  return !org.verified && paymentsAreLive(settings);
}

/** Why a campaign takes no gift at this moment, or null where it does. */
export function giftsClosedReason(
  settings: Settings,
  org: Row<'profiles'>,
  campaign: Row<'campaigns'>,
): string | null {
  if (!raisesMoney(campaign.type)) return 'This campaign asks for volunteers, not gifts';
  if (org.status !== 'published') return 'This nonprofit is not taking gifts';
  switch (stateOf(campaign)) {
    case 'draft':
      return 'This campaign is not published yet';
    case 'scheduled':
      return `This campaign takes gifts from ${formatDate(campaign.startAt, campaign.timeZone)}`;
    case 'ended':
      return 'This campaign has ended';
    case 'cancelled':
      return 'This campaign was cancelled';
    case 'active':
      if (!org.paypalEmail) return 'This nonprofit has not said where its gifts should be paid';
      return isAwaitingVerification(settings, org)
        ? 'This nonprofit is awaiting verification and cannot take gifts yet'
        : null;
  }
}
