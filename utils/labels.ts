import {
  describeDiscount,
  formatCentsShort,
  formatDate,
  formatMiles,
  formatSpan,
  GIFT_RANGE,
  raisesMoney,
  withCommas,
  type Area,
  type CampaignSummary,
  type CampaignType,
  type CouponOffer,
  type DiscoverItem,
  type ListedCampaign,
  type Org,
  type Pledge,
  type Sponsor,
  type VolunteerRole,
} from '@goodround/contract';

export function formatPoints(points: number): string {
  return withCommas(points < 1000 ? points : Math.floor(points));
}

export function describeScore(points: number): string {
  return points > 0 ? `${formatPoints(points)} pts` : 'New';
}

/** Why a result is in the list. */
export function describeReach({ milesOutside, areaLabel }: DiscoverItem): string {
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

/** Its start while that is to come, and then its end. */
export function describeDates({ startAt, endAt, timeZone }: ListedCampaign): string {
  return new Date(startAt) > new Date()
    ? `From ${formatDate(startAt, timeZone)}`
    : `Until ${formatDate(endAt, timeZone)}`;
}

export function describeFee({ feeBasisPoints = 0 }: Org): string {
  return `Our fee is ${feeBasisPoints / 100}% of each gift, apart from PayPal's own. It comes from your credit first, and the rest is owed.`;
}

export function describeEarning({ minDonationCents }: CouponOffer, type: CampaignType): string {
  if (!raisesMoney(type)) return 'For completing a shift';
  return minDonationCents > GIFT_RANGE.min
    ? `For a gift of ${formatCentsShort(minDonationCents)} or more`
    : 'For any gift';
}

export function describeDeal(offer: CouponOffer): string {
  return `${describeDiscount(offer)} at ${offer.sponsorName}`;
}

export function describeRaised({ raisedCents, goalCents }: CampaignSummary): string {
  return `${formatCentsShort(raisedCents)} raised${goalCents ? ` of ${formatCentsShort(goalCents)}` : ''}`;
}

export function volunteerName({ volunteer }: Pledge): string {
  return volunteer ? (volunteer.displayName ?? volunteer.email) : 'A former member';
}

export function nameOf(profile: Org | Sponsor): string {
  return 'name' in profile ? profile.name : profile.businessName;
}

export function describeArea({ label, radiusMiles }: Area): string {
  return `${label} · ${radiusMiles} mi radius`;
}
