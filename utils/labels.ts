import {
  formatMiles,
  formatSpan,
  withCommas,
  type AreaReach,
  type CampaignType,
  type VolunteerRole,
} from '@goodround/contract';

export function formatPoints(points: number): string {
  return withCommas(points < 1000 ? points : Math.floor(points));
}

/** Why a result is in the list, or how narrowly circles miss a place. */
export function describeReach({
  milesOutside,
  areaLabel,
}: Pick<AreaReach, 'milesOutside' | 'areaLabel'>): string {
  return milesOutside === 0
    ? `Serves your area · ${areaLabel}`
    : `Area ends ${formatMiles(milesOutside)} away`;
}

export function describeShift(role: VolunteerRole, timeZone: string): string {
  return formatSpan(role.shiftStart, role.shiftEnd, timeZone);
}

export function describeWhere({ mode, location }: VolunteerRole): string {
  if (mode === 'in_person') return location || 'In person';
  return location === null ? 'Virtual. You see how to join once approved.' : `Virtual. ${location}`.trim();
}

export const CAMPAIGN_TYPE_LABELS: Record<CampaignType, string> = {
  fundraising: 'Fundraising',
  coupon_night: 'Coupon night',
  volunteering: 'Volunteering',
};

export function deviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
