import {
  approvedOffer,
  approvedPledge,
  BARRE,
  campaignInput,
  newEmail,
  newOrganizer,
  newSponsorManager,
  offerInput,
  orgInput,
  publishCampaign,
  publishVolunteering,
  requestSignInMail,
  roleInput,
  signUp,
  sponsorInput,
  startedRoleInput,
} from './builders';
import { give } from './gifts';
import { plainPng } from './pictures';

/** One of everything, each ready for its next move, and a stranger with profiles of their own. */
export async function setScene(url) {
  const [organizer, manager, person, stranger] = await Promise.all([
    newOrganizer(url),
    newSponsorManager(url),
    signUp(url),
    newOrganizer(url),
  ]);
  await stranger.post(`/sponsors/${(await stranger.post('/sponsors', sponsorInput())).id}/publish`);
  const [campaign, shifts] = [
    await publishCampaign(organizer),
    await publishVolunteering(
      organizer,
      [1, 2, 3, 4].map(() => startedRoleInput()),
    ),
  ];
  const draft = await organizer.post('/campaigns', campaignInput());
  await approvedOffer(manager, organizer, campaign);
  const offer = await manager.post('/sponsorships', { campaignId: campaign.id, offer: offerInput() });
  const gift = await give(person, campaign);
  const pending = await person.post('/pledges', { roleId: shifts.roles[0].id });
  const approved = await approvedPledge(person, organizer, shifts.roles[1]);
  const reported = await person.post(
    `/pledges/${(await approvedPledge(person, organizer, shifts.roles[2])).id}/report`,
    { hours: 1 },
  );
  await person.put(`/me/favorites/campaign/${campaign.id}`);
  const image = new FormData();
  image.append('file', new Blob([await plainPng()]), 'a.png');
  const secrets = await requestSignInMail(url, newEmail());
  return {
    organizer,
    manager,
    person,
    stranger,
    campaign,
    draft,
    offer,
    gift,
    pending,
    approved,
    reported,
    image,
    secrets,
    org: organizer.org,
    sponsor: manager.sponsor,
    coupon: gift.coupons[0],
    role: shifts.roles[3],
  };
}

const reason = () => ({ reason: 'No' });

// Route, its owner, the thing its id names, what guest, stranger and owner get, and the body.
// A stranger's 200 on a list is the stranger's own list, which the test checks holds nothing of the owner's.
// prettier-ignore
export const RULES = [
  ['GET /health', 'person', null, [200, 200, 200]],
  ['GET /discover?kind=campaigns&lat=1&lng=1', 'person', null, [200, 200, 200]],
  ['GET /places?q=barre', 'person', null, [200, 200, 200]],
  ['POST /places/nearest', 'person', null, [200, 200, 200], () => ({ lat: 44, lng: -72 })],
  ['POST /areas/coverage', 'person', null, [200, 200, 200], () => ({ areas: [BARRE] })],
  ['POST /auth/link', 'person', null, [200, 200, 200], () => ({ email: newEmail() })],
  ['POST /auth/verify', 'person', null, [200, 400, 400], (s) => ({ token: s.secrets.token })],
  ['POST /auth/sign-out', 'person', null, [401, 204, 204]],
  ['GET /me', 'person', null, [401, 200, 200]],
  ['PATCH /me', 'person', null, [401, 200, 200], () => ({ displayName: 'A', homeZip: '10001', pushToken: 'a', notifyPush: true })],
  ['DELETE /me', 'person', null, [401, 204, 204]],
  ...['favorites', 'donations', 'pledges', 'coupons'].map((list) => [`GET /me/${list}`, 'person', null, [401, 200, 200]]),
  ...['campaigns', 'pledges', 'sponsorships', 'ledger', 'waiting'].map((list) => [`GET /me/org/${list}`, 'organizer', null, [401, 200, 200]]),
  ...['upcoming', 'sponsorships', 'ledger'].map((list) => [`GET /me/sponsor/${list}`, 'manager', null, [401, 200, 200]]),
  ['PUT /me/favorites/:targetType/:targetId', 'person', 'campaign', [401, 200, 200]],
  ['DELETE /me/favorites/:targetType/:targetId', 'person', 'campaign', [401, 204, 204]],
  ['POST /orgs', 'person', null, [401, 409, 201], () => orgInput({ story: 'a', videoUrls: [], imageUrls: [] })],
  ['GET /orgs/:id', 'organizer', 'org', [200, 200, 200]],
  ['PATCH /orgs/:id', 'organizer', 'org', [401, 403, 200], () => orgInput({ story: 'a', contact: 'b', videoUrls: ['youtu.be/aqz-KE-bpKQ'], imageUrls: [] })],
  ['POST /orgs/:id/publish', 'organizer', 'org', [401, 403, 200]],
  ['GET /orgs/:id/campaigns', 'organizer', 'org', [200, 200, 200]],
  ['POST /sponsors', 'person', null, [401, 409, 201], () => sponsorInput()],
  ['GET /sponsors/:id', 'manager', 'sponsor', [200, 200, 200]],
  ['PATCH /sponsors/:id', 'manager', 'sponsor', [401, 403, 200], () => sponsorInput({ offerings: 'a' })],
  ['POST /sponsors/:id/publish', 'manager', 'sponsor', [401, 403, 200]],
  ['GET /sponsors/:id/campaigns', 'manager', 'sponsor', [200, 200, 200]],
  ['POST /media', 'person', null, [401, 201, 201], (s) => s.image],
  ['POST /campaigns', 'organizer', null, [401, 201, 201], () => campaignInput({ type: 'volunteering', area: BARRE, roles: [roleInput()] })],
  ['GET /campaigns/:id', 'organizer', 'draft', [404, 404, 200]],
  ['PATCH /campaigns/:id', 'organizer', 'campaign', [401, 403, 200], () => campaignInput({ goalCents: 500, description: 'a', area: BARRE })],
  ['POST /campaigns/:id/publish', 'organizer', 'draft', [401, 403, 200]],
  ['POST /campaigns/:id/cancel', 'organizer', 'draft', [401, 403, 200]],
  ['POST /donations', 'person', null, [401, 201, 201], (s) => ({ campaignId: s.campaign.id, amountCents: 500, method: 'paypal' })],
  ['GET /donations/:id', 'person', 'gift', [401, 404, 200]],
  ['POST /paypal/webhook', 'person', null, [400, 400, 400], () => ({ event_type: 'PAYMENT.CAPTURE.REFUNDED', resource: { id: 'a' } })],
  ['POST /pledges', 'person', null, [401, 201, 201], (s) => ({ roleId: s.role.id, note: 'a' })],
  ['GET /pledges/:id', 'person', 'pending', [401, 404, 200]],
  ['POST /pledges/:id/approve', 'organizer', 'pending', [401, 404, 200]],
  ['POST /pledges/:id/decline', 'organizer', 'pending', [401, 404, 200], reason],
  ['POST /pledges/:id/cancel', 'person', 'pending', [401, 404, 200]],
  ['POST /pledges/:id/report', 'person', 'approved', [401, 404, 200], () => ({ hours: 1, note: 'a' })],
  ['POST /pledges/:id/confirm', 'organizer', 'reported', [401, 404, 200]],
  ['POST /pledges/:id/dispute', 'organizer', 'reported', [401, 404, 200], reason],
  ['POST /sponsorships', 'manager', null, [401, 201, 201], (s) => ({ campaignId: s.campaign.id, offer: offerInput() })],
  ['POST /sponsorships/:id/approve', 'organizer', 'offer', [401, 403, 200]],
  ['POST /sponsorships/:id/decline', 'organizer', 'offer', [401, 403, 200], reason],
  ['POST /sponsorships/:id/withdraw', 'manager', 'offer', [401, 403, 200]],
  ['GET /coupons/:id', 'person', 'coupon', [401, 404, 200]],
  ['POST /coupons/redeem', 'manager', null, [401, 403, 200], (s) => ({ code: s.coupon.code })],
];

export const pathFor = (route, id) =>
  route
    .split(' ')[1]
    .replace(':targetType', 'campaign')
    .replace(/:\w+/, () => id);
export const methodOf = (route) => route.split(' ')[0];
