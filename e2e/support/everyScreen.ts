import {
  approvedOffer,
  approvedPledge,
  dayFromNow,
  newOrganizer,
  newSponsorManager,
  offerInput,
  orgInput,
  publishCampaign,
  publishVolunteering,
  roleInput,
  signUp,
  startedRoleInput,
} from '../../backend/tests/support/builders';
import { give, startGift } from '../../backend/tests/support/gifts';
import { plainPng, upload } from '../../backend/tests/support/pictures';
import { askForMail, field, searchAt, sees, tap, typePlace } from './steps';

const LONG_NAME = 'Greater Washington County Neighbors Helping Neighbors Pantry';

const UNBROKEN_TITLE = 'SaturdaySortAndPackAtTheOldGraniteShedsWarehouse';

/** People whose lists and consoles all have something in them. */
export async function populate(url) {
  const story = 'We share good food with anyone in central Vermont who asks.';
  const organizer = await newOrganizer(url, {
    name: LONG_NAME,
    story,
    contact: '12 Main St, Barre',
    videoUrls: ['youtu.be/aqz-KE-bpKQ'],
  });
  const picture = await plainPng(900, 600);
  await organizer.patch(`/orgs/${organizer.org.id}`, {
    imageUrls: [(await upload(organizer, picture)).body.url],
  });
  const manager = await newSponsorManager(url, { offerings: 'Wood-fired pizza.' });
  const [person, drafter] = [await signUp(url), await signUp(url)];
  await drafter.post('/orgs', orgInput());
  const campaign = await publishCampaign(organizer, { goalCents: 50_000, description: story });
  const roles = [
    startedRoleInput(),
    roleInput(),
    roleInput({ title: 'Caller', mode: 'virtual' }),
    startedRoleInput({ title: 'Driver' }),
  ];
  const shifts = await publishVolunteering(organizer, roles, { title: UNBROKEN_TITLE });
  await approvedOffer(manager, organizer, campaign);
  await manager.post('/sponsorships', {
    campaignId: shifts.id,
    offer: offerInput({ kind: 'fixed', value: 500 }),
  });
  const pending = await startGift(person, campaign, 1000);
  const gift = await give(person, campaign, 3741);
  const pledge = await approvedPledge(person, organizer, shifts.roles[0]);
  await person.post('/pledges', { roleId: shifts.roles[1].id, note: 'I can lift boxes.' });
  await person.post(`/pledges/${(await approvedPledge(person, organizer, shifts.roles[3])).id}/report`, {
    hours: 3,
  });
  for (const target of [
    `org/${organizer.org.id}`,
    `sponsor/${manager.sponsor.id}`,
    `campaign/${campaign.id}`,
  ])
    await person.put(`/me/favorites/${target}`);
  return { organizer, manager, person, drafter, campaign, shifts, gift, pending, pledge };
}

/** Each screen: its name, its path, words that show it has loaded, and any steps to get there. */
export function screensOf({ organizer, manager, person, drafter, campaign, shifts, gift, pending, pledge }) {
  const search = (place) => (page) => searchAt(page, place);
  const showMap = async (page) => {
    await searchAt(page, '10001');
    await tap(page, 'Map');
    await page.getByRole('img', { name: 'Map of the results' }).waitFor();
  };
  const drawAreas = async (page) => {
    await typePlace(page, 'Add a place you serve', 'Schuyler County NY');
    for (const county of ['Steuben', 'Tioga', 'Broome', 'Chemung']) {
      await typePlace(page, 'Add another place', `${county} County NY`);
      await sees(page, `${county} County, NY ·`);
    }
    await typePlace(page, 'Would someone in ___ find us?', 'Ithaca NY');
    await sees(page, 'Reaches');
    await page.getByRole('img', { name: 'Map of your areas' }).evaluate((map) => map.scrollIntoView());
  };
  const moveAndRemoveShifts = async (page) => {
    await tap(page, 'Remove this shift');
    await field(page, 'Shift start date').last().fill(dayFromNow(90));
    await field(page, 'Shift start date')
      .last()
      .evaluate((input) => input.scrollIntoView());
  };
  return {
    guest: [
      null,
      ['discover-start', '/', 'Who serves your neighborhood?'],
      ['discover', '/', 'Serves your area', search('10001')],
      ['discover-map', '/', 'Rank 1 of', showMap],
      ['discover-empty', '/', 'No activity here yet', search('Ely NV')],
      ['discover-choices', '/', 'more than one Springfield', search('Springfield')],
      ['nonprofit', `/orgs/${organizer.org.id}`, 'Winter shelves'],
      ['sponsor', `/sponsors/${manager.sponsor.id}`, 'Winter shelves'],
      ['campaign', `/campaigns/${campaign.id}`, 'Sponsor coupons'],
      ['volunteering', `/campaigns/${shifts.id}`, 'Roles'],
      ['not-found', `/campaigns/${manager.sponsor.id}`, 'We could not find that campaign'],
      ['account-guest', '/account', 'Welcome, neighbor'],
      ['favorites-guest', '/favorites', 'Keep your causes close'],
      ['sign-in', '/sign-in', 'one-time link'],
      ['sign-in-link', '/sign-in/link?token=abc', 'One tap to go'],
      ['sign-in-code', '/sign-in', 'Check your e-mail', (page) => askForMail(page, person)],
    ],
    supporter: [
      person,
      ['welcome', '/welcome', 'Nice to meet you'],
      ['donate', `/campaigns/${campaign.id}/donate`, 'This gift earns it'],
      ['receipt', `/donations/${gift.id}`, 'Transaction ID'],
      ['gift-pending', `/donations/${pending.id}`, 'Waiting for your payment'],
      ['simulator', pending.approveUrl, 'This is a simulator'],
      ['pledge', `/campaigns/${shifts.id}/pledge/${shifts.roles[2].id}`, 'Role and shift'],
      ['pledged', `/campaigns/${shifts.id}`, 'Pledged'],
      ['report', `/pledges/${pledge.id}/report`, 'From 0.5 to 24'],
      ['donations', '/activity', 'Succeeded'],
      ['pledges', '/activity?tab=pledges', 'Report completion'],
      ['coupons', '/activity?tab=coupons', 'Show coupon'],
      ['coupon', `/coupons/${gift.coupons[0].id}`, 'Show this at the register'],
      ['favorites', '/favorites', 'Swipe left'],
      ['account', '/account', 'Sign out'],
      ['settings', '/settings', 'Notifications'],
      ['delete-account', '/settings', 'This cannot be undone', (page) => tap(page, 'Delete account')],
      [
        'new-nonprofit',
        '/console/nonprofit/profile',
        'Check the fields above',
        (page) => tap(page, 'Publish'),
      ],
      ['area-editor', '/console/nonprofit/profile', 'outside', drawAreas],
    ],
    organizer: [
      organizer,
      ['nonprofit-console', '/console/nonprofit', '1 waiting'],
      ['nonprofit-editor', '/console/nonprofit/profile', 'Reaches'],
      ['ledger', '/console/credit/org', 'Sign-up credit'],
      ['campaigns', '/console/nonprofit/campaigns', 'Winter shelves'],
      ['own-campaign', `/campaigns/${campaign.id}`, 'End early'],
      ['new-campaign', '/console/nonprofit/campaign', 'Reaches'],
      ['campaign-editor', `/console/nonprofit/campaign?id=${shifts.id}`, 'Roles and shifts'],
      [
        'late-shift',
        `/console/nonprofit/campaign?id=${shifts.id}`,
        'after the campaign ends',
        moveAndRemoveShifts,
      ],
      ['pledge-queue', '/console/nonprofit/pledges', 'I can lift boxes'],
      [
        'decline',
        '/console/nonprofit/pledges',
        'They will read this',
        (page) => tap(page, 'Decline Pat Lee'),
      ],
      ['completion-reports', '/console/nonprofit/reports', '3 hours'],
      ['sponsorship-requests', '/console/nonprofit/sponsorships', '$5 off'],
    ],
    newcomer: [
      drafter,
      ['draft-console', '/console/nonprofit', 'is a draft'],
      ['draft-campaign', '/console/nonprofit/campaign', 'Reaches'],
    ],
    sponsor: [
      manager,
      ['sponsor-console', '/console/sponsor', 'Redeem a coupon'],
      ['sponsor-editor', '/console/sponsor/profile', 'Reaches'],
      ['upcoming', '/console/sponsor/campaigns', 'Offer coupon'],
      ['offer', `/campaigns/${campaign.id}/offer`, 'Discount text'],
      ['offers', '/console/sponsor/offers', '1 issued'],
      ['redeem', '/console/sponsor/redeem', 'eight characters'],
      [
        'refused',
        '/console/sponsor/redeem',
        'AAAA-AAAA',
        (page) => typePlace(page, 'Coupon code', 'AAAA-AAAA'),
      ],
      [
        'redeemed',
        '/console/sponsor/redeem',
        'Redeemed',
        (page) => typePlace(page, 'Coupon code', gift.coupons[0].code),
      ],
    ],
  };
}
