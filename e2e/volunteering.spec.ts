import { mailTo } from '../backend/tests/support/apiClient';
import {
  approvedPledge,
  completedPledge,
  hoursFromNow,
  newOrganizer,
  publishVolunteering,
  roleInput,
  signUp,
  sponsoredCampaign,
  startedRoleInput,
} from '../backend/tests/support/builders';
import { expect, test } from './support/fixtures';
import { button, fill, openAs, openTab, sees, tap, text } from './support/steps';

test('check 4: a second approval for a role with one slot is refused with "Role is full"', async ({
  page,
  server,
}) => {
  const organizer = await newOrganizer(server.url);
  const campaign = await publishVolunteering(organizer, [roleInput({ slots: 1 })]);
  const people = [];
  for (const displayName of ['Ana', 'Ben']) {
    people.push(await signUp(server.url, { displayName }));
    await openAs(page, people.at(-1), `/campaigns/${campaign.id}`);
    await page.getByRole('button', { name: /^Pledge:/ }).click();
    await tap(page, 'Submit pledge');
    await sees(page, 'Pending');
    await openAs(page, organizer, '/console/nonprofit');
    await text(page, '1 waiting').click();
    await tap(page, `Approve ${displayName}`);
    await sees(page, displayName === 'Ana' ? 'No pledges are waiting' : 'Role is full');
  }

  await tap(page, 'Decline Ben');
  await fill(page, { Reason: 'Full this week' });
  await tap(page, 'Decline');
  await sees(page, 'No pledges are waiting');
  await openAs(page, people[1], '/activity?tab=pledges');
  await sees(page, 'Reason: Full this week');
  await openAs(page, people[0], '/activity?tab=pledges');
  await tap(page, 'Cancel pledge');
  await tap(page, 'Yes, cancel it');
  await sees(page, 'Cancelled');
});

test('check 5: "Report completion" opens when the shift starts, and a report notifies the organizer', async ({
  page,
  server,
}) => {
  const [organizer, volunteer] = [await newOrganizer(server.url), await signUp(server.url)];
  const {
    id,
    roles: [role],
  } = await publishVolunteering(organizer);
  await approvedPledge(volunteer, organizer, role);
  await openAs(page, volunteer, '/activity?tab=pledges');
  await expect(button(page, 'Report completion')).toBeDisabled();

  await organizer.patch(`/campaigns/${id}`, { roles: [{ ...role, shiftStart: hoursFromNow(3 / 3600) }] });
  await page.reload();
  await tap(page, 'Report completion');
  await fill(page, { Hours: '25' });
  await tap(page, 'Submit report');
  await sees(page, 'Hours must be from 0.5 to 24');
  await fill(page, { Hours: '3' });
  await tap(page, 'Submit report');
  await sees(page, /^Reported$/);
  expect((await mailTo(server.url, organizer.email))[0].text).toContain('Pat Lee reported 3 hours');

  await openAs(page, organizer, '/console/nonprofit/reports');
  await tap(page, 'Confirm hours from Pat Lee');
  await sees(page, 'No reports are waiting');
  await page.goto(`/orgs/${organizer.org.id}`);
  await sees(page, 'Impact score: 75');
});

test('a double tap on Approve approves one person', async ({ page, server }) => {
  const organizer = await newOrganizer(server.url);
  const { roles } = await publishVolunteering(organizer);
  for (const displayName of ['Ana', 'Ben'])
    await (await signUp(server.url, { displayName })).post('/pledges', { roleId: roles[0].id });
  await openAs(page, organizer, '/console/nonprofit/pledges');
  // Both taps are timed inside the page, so that a slow machine cannot stretch the gap.
  await button(page, 'Approve Ana').evaluate(async (approve) => {
    const { x, y } = approve.getBoundingClientRect();
    approve.click();
    await new Promise((resolve) => setTimeout(resolve, 350));
    document.elementFromPoint(x + 20, y + 20).click();
  });
  await expect(button(page, 'Approve Ana')).toBeHidden();
  await expect(button(page, 'Approve Ben')).toBeEnabled();
  expect((await organizer.get('/me/org/waiting')).pledges).toBe(1);
});

test('a shift that has pledges can be put back after Save refuses its removal, with other edits kept', async ({
  page,
  server,
}) => {
  const organizer = await newOrganizer(server.url);
  const { id, roles } = await publishVolunteering(organizer);
  await approvedPledge(await signUp(server.url), organizer, roles[0]);
  await openAs(page, organizer, `/console/nonprofit/campaign?id=${id}`);
  await fill(page, { Title: 'Renamed' });
  await tap(page, 'Remove this shift');
  await tap(page, 'Save changes');
  await sees(page, 'cannot be removed');
  const asking = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asking).dismiss();
  await page.getByRole('button', { name: /^Put back Sorter/ }).click();
  await tap(page, 'Save changes');
  await sees(page, '4 of 5 slots open');
  expect((await organizer.get(`/campaigns/${id}`)).title).toBe('Renamed');
});

test('opening the Coupons tab shows a coupon earned meanwhile', async ({ page, server }) => {
  const { organizer, campaign } = await sponsoredCampaign(server.url, {}, (owner) =>
    publishVolunteering(owner, [startedRoleInput()]),
  );
  const volunteer = await signUp(server.url);
  await openAs(page, volunteer, '/activity?tab=coupons');
  await sees(page, 'No coupons yet');
  await openTab(page, 'Pledges');
  await completedPledge(volunteer, organizer, campaign.roles[0]);
  await openTab(page, 'Coupons');
  await sees(page, '20% off at Granite Pizza');
});
