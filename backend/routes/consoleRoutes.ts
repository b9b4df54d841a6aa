import { pageQuerySchema, pledgeQueueQuerySchema, sponsorshipsQuerySchema, upcomingQuerySchema } from '@goodround/contract/schemas';
import { Router } from 'express';
import { listOwnCampaigns } from '../controllers/campaigns/readCampaign';
import { listPledgeQueue } from '../controllers/pledges/readPledges';
import { countWaiting, listLedger, listUpcomingCampaigns } from '../controllers/profiles/console';
import { listSponsorships } from '../controllers/sponsorships';
import { forUser } from '../middlewares/guards';

export const consoleRoutes = Router()
  .get(
    '/me/org/waiting',
    forUser({}, (c) => countWaiting(c.context, c.userId)),
  )
  .get(
    '/me/org/campaigns',
    forUser({ query: pageQuerySchema }, (c) => listOwnCampaigns(c.context, c.userId, c.query)),
  )
  .get(
    '/me/org/pledges',
    forUser({ query: pledgeQueueQuerySchema }, (c) => listPledgeQueue(c.context, c.userId, c.query)),
  )
  .get(
    '/me/org/sponsorships',
    forUser({ query: sponsorshipsQuerySchema }, (c) => listSponsorships(c.context, c.userId, 'org', c.query)),
  )
  .get(
    '/me/org/ledger',
    forUser({ query: pageQuerySchema }, (c) => listLedger(c.context, c.userId, 'org', c.query)),
  )

  .get(
    '/me/sponsor/upcoming',
    forUser({ query: upcomingQuerySchema }, (c) => listUpcomingCampaigns(c.context, c.userId, c.query)),
  )
  .get(
    '/me/sponsor/sponsorships',
    forUser({ query: sponsorshipsQuerySchema }, (c) => listSponsorships(c.context, c.userId, 'sponsor', c.query)),
  )
  .get(
    '/me/sponsor/ledger',
    forUser({ query: pageQuerySchema }, (c) => listLedger(c.context, c.userId, 'sponsor', c.query)),
  );
