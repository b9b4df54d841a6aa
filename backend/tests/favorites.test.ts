import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allItems } from './support/apiClient';
import { campaignInput, newOrganizer, publishCampaign, signUp } from './support/builders';
import { assertRefused, startTestServer } from './support/testServer';

const { url } = await startTestServer();

test('favorites are added once, removed, and refused for what is not public', async () => {
  const [organizer, fan] = [await newOrganizer(url), await signUp(url)];
  const [campaign, draft] = [
    await publishCampaign(organizer),
    await organizer.post('/campaigns', campaignInput()),
  ];
  for (const target of [`org/${organizer.org.id}`, `campaign/${campaign.id}`, `campaign/${campaign.id}`])
    await fan.put(`/me/favorites/${target}`);
  for (const target of [`campaign/${draft.id}`, `sponsor/${organizer.org.id}`, `org/${fan.id}`])
    await assertRefused(fan.attempt('PUT', `/me/favorites/${target}`), 404);
  assert.deepEqual(
    (await allItems(fan, '/me/favorites?limit=1')).map(({ name }) => name),
    ['Winter shelves', 'Maple Pantry'],
  );
  await fan.delete(`/me/favorites/campaign/${campaign.id}`);
  assert.deepEqual(
    [
      (await fan.get(`/campaigns/${campaign.id}`)).favorited,
      (await fan.get(`/orgs/${organizer.org.id}`)).favorited,
    ],
    [false, true],
  );
});
