import {
  countOf,
  describeDiscount,
  describeTerms,
  formatSpan,
  linkPath,
  type CouponOffer,
} from '@goodround/contract';
import type { Row } from '../models/tables';
import type { Notice } from './notices';

type Titled = Pick<Row<'campaigns'>, 'id' | 'title' | 'timeZone'>;

export interface Shift {
  campaign: Titled;
  role: Row<'roles'>;
}

const activityPath = (tab: 'pledges' | 'coupons'): string => `${linkPath('activity')}?tab=${tab}`;

const quote = (reason: string): string => `The organizer wrote: "${reason}"`;

function describeShift({ campaign, role }: Shift): string {
  return `${role.title} for ${campaign.title}, ${formatSpan(role.shiftStart, role.shiftEnd, campaign.timeZone)}`;
}

function toVolunteer(subject: string, shift: Shift, more: string): Notice {
  const body = `${describeShift(shift)}\n\n${more}`.trim();
  return { subject: `${subject}: ${shift.role.title}`, body, path: activityPath('pledges') };
}

function toOrganizer(subject: string, campaign: Titled, body: string): Notice {
  return { subject: `${subject}: ${campaign.title}`, body, path: linkPath('orgConsole') };
}

export const pledgeSubmitted = (shift: Shift, volunteer: string): Notice =>
  toOrganizer('New pledge', shift.campaign, `${volunteer} pledged: ${describeShift(shift)}.`);

export const pledgeApproved = (shift: Shift): Notice =>
  toVolunteer('Pledge approved', shift, shift.role.location);

export const pledgeDeclined = (shift: Shift, reason: string): Notice =>
  toVolunteer('Pledge declined', shift, quote(reason));

export const pledgeReported = (shift: Shift, volunteer: string, hours: number): Notice =>
  toOrganizer(
    'Hours reported',
    shift.campaign,
    `${volunteer} reported ${countOf(hours, 'hour')}: ${describeShift(shift)}.`,
  );

export const pledgeConfirmed = (shift: Shift): Notice =>
  toVolunteer('Hours confirmed', shift, 'Thank you for volunteering.');

export const pledgeDisputed = (shift: Shift, reason: string): Notice =>
  toVolunteer('Hours disputed', shift, `${quote(reason)}\nYou can report your hours again.`);

// It also goes to those not yet approved, who may not see a virtual role's way in.
export function shiftMoved(shift: Shift): Notice {
  const { mode, location } = shift.role;
  const where =
    mode === 'virtual' ? 'Virtual. Once approved, see My activity for how to join.' : location || 'In person';
  return toVolunteer(
    'Shift moved',
    shift,
    `${where}\n\nThe time or place has changed. If you cannot make it, please cancel your pledge.`,
  );
}

export const pledgeCancelled = (shift: Shift, reason: string): Notice =>
  toVolunteer('Pledge cancelled', shift, `${reason}, so your pledge is cancelled.`);

function describeOffer(offer: CouponOffer): string {
  return `${offer.text} (${describeDiscount(offer)})`;
}

export const sponsorshipRequested = (campaign: Titled, offer: CouponOffer): Notice =>
  toOrganizer('Sponsorship requested', campaign, `${offer.sponsorName} offers ${describeOffer(offer)}.`);

export const sponsorshipApproved = (campaign: Titled, offer: CouponOffer): Notice => ({
  subject: `Sponsorship approved: ${campaign.title}`,
  body: `Supporters can now earn your coupon: ${describeOffer(offer)}.`,
  path: linkPath('sponsorConsole'),
});

export const sponsorshipDeclined = (campaign: Titled, offer: CouponOffer, reason?: string): Notice => ({
  subject: `Sponsorship declined: ${campaign.title}`,
  body: `You offered ${describeOffer(offer)}.\n\n${reason ? quote(reason) : 'The organizer gave no reason.'}`,
  path: linkPath('sponsorConsole'),
});

export const sponsorshipLapsed = (campaign: Titled, offer: CouponOffer): Notice => ({
  subject: `Sponsorship declined: ${campaign.title}`,
  body: `You offered ${describeOffer(offer)}. The campaign closed before your offer was approved.`,
  path: linkPath('sponsorConsole'),
});

export const couponIssued = (offer: CouponOffer, code: string): Notice => ({
  subject: `You earned a coupon from ${offer.sponsorName}`,
  body: `${describeOffer(offer)}\nCode: ${code}\n${describeTerms(offer)}`,
  path: activityPath('coupons'),
});

export const couponsRevoked = (offer: CouponOffer): Notice => ({
  subject: `Your coupon from ${offer.sponsorName} has expired`,
  body: `${offer.sponsorName} closed its account, so this coupon can no longer be used: ${describeOffer(offer)}.`,
  path: activityPath('coupons'),
});

export const campaignStarted = (campaign: Titled, orgName: string): Notice => ({
  subject: `${campaign.title} has started`,
  body: `${campaign.title}, run by ${orgName}, has started. You hear of it because of your favorites.`,
  path: linkPath('campaign', campaign.id),
});

export const campaignEnded = (campaign: Titled, orgName: string): Notice => ({
  subject: `${campaign.title} has ended`,
  body: `${campaign.title}, run by ${orgName}, has ended. You hear of it because of your favorites.`,
  path: linkPath('campaign', campaign.id),
});
