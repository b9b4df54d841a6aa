import type { Area } from './areas';
import type { PaymentMethod } from './donations';
import type { CentsRange } from './money';
import type { CouponOffer } from './sponsorships';

export const CAMPAIGN_TYPES = ['fundraising', 'coupon_night', 'volunteering'] as const;
export type CampaignType = (typeof CAMPAIGN_TYPES)[number];
export type CampaignState = 'draft' | 'scheduled' | 'active' | 'ended' | 'cancelled';
export type RoleMode = 'in_person' | 'virtual';

export const GOAL_RANGE: CentsRange = { min: 100, max: 10_000_000_000 };
export const MAX_ROLES = 100;

export interface RoleInput {
  /** Names the role that an edit keeps, with its pledges. */
  id?: string;
  title: string;
  shiftStart: string;
  shiftEnd: string;
  mode: RoleMode;
  slots: number;
  location?: string;
}

export interface VolunteerRole extends Omit<RoleInput, 'location'> {
  id: string;
  campaignId: string;
  filled: number;
  /** Null where the role is virtual and the viewer is neither its organizer nor approved for it. */
  location: string | null;
}

export interface CampaignInput {
  type: CampaignType;
  title: string;
  description?: string;
  goalCents?: number | null;
  startAt: string;
  endAt: string;
  timeZone: string;
  area?: Area;
  roles?: RoleInput[];
}

/** A campaign as lists show it. */
export interface CampaignSummary {
  id: string;
  orgId: string;
  orgName: string;
  type: CampaignType;
  title: string;
  goalCents: number | null;
  raisedCents: number;
  startAt: string;
  endAt: string;
  timeZone: string;
  state: CampaignState;
}

export interface Campaign extends CampaignSummary {
  description: string;
  area: Area;
  orgVerified: boolean;
  thumbnailUrl: string | null;
  roles: VolunteerRole[];
  /** The roles to which the viewer has a live pledge. */
  pledgedRoleIds: string[];
  /** The offers that a gift or a completed pledge can earn now. */
  offers: CouponOffer[];
  /** Why Donate is disabled, or null while gifts are taken. */
  giftsClosedReason: string | null;
  paymentMethods: PaymentMethod[];
  favorited: boolean;
}

/** The campaign that a pledge, sponsorship or coupon belongs to. */
export type CampaignRef = Pick<CampaignSummary, 'id' | 'orgId' | 'orgName' | 'type' | 'title' | 'timeZone'>;

/** Open campaigns are listed, and take pledges and sponsorships. */
export function isOpen(state: CampaignState): boolean {
  return state === 'scheduled' || state === 'active';
}

export function isOver(state: CampaignState): boolean {
  return state === 'ended' || state === 'cancelled';
}

/** A shift may lie after its campaign's end, and the organizer can then still call it off by cancelling. */
export function hasVolunteersToCome(roles: { shiftStart: Date | string; filled: number }[]): boolean {
  return roles.some(({ shiftStart, filled }) => filled > 0 && new Date(shiftStart) > new Date());
}

export function raisesMoney(type: CampaignType): boolean {
  return type !== 'volunteering';
}
