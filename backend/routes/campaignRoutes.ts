import { campaignChangesSchema, newCampaignSchema, pageQuerySchema } from '@goodround/contract/schemas';
import { Router } from 'express';
import { listOpenCampaigns, listSponsoredCampaigns, readCampaign } from '../controllers/campaigns/readCampaign';
import { cancelCampaign, createCampaign, editCampaign, publishCampaign } from '../controllers/campaigns/writeCampaign';
import { forUser, forViewer, idempotencyKey } from '../middlewares/guards';

export const campaignRoutes = Router()
  .post(
    '/campaigns',
    forUser({ body: newCampaignSchema, creates: true }, (c) => createCampaign(c.context, c.userId, c.body, idempotencyKey(c.req))),
  )
  .get(
    '/campaigns/:id',
    forViewer({}, (c) => readCampaign(c.context, c.id, c.viewerId)),
  )
  .patch(
    '/campaigns/:id',
    forUser({ body: campaignChangesSchema }, (c) => editCampaign(c.context, c.userId, c.id, c.body)),
  )
  .post(
    '/campaigns/:id/publish',
    forUser({}, (c) => publishCampaign(c.context, c.userId, c.id)),
  )
  .post(
    '/campaigns/:id/cancel',
    forUser({}, (c) => cancelCampaign(c.context, c.userId, c.id)),
  )
  .get(
    '/orgs/:id/campaigns',
    forViewer({ query: pageQuerySchema }, (c) => listOpenCampaigns(c.context, c.id, c.query, c.viewerId)),
  )
  .get(
    '/sponsors/:id/campaigns',
    forViewer({ query: pageQuerySchema }, (c) => listSponsoredCampaigns(c.context, c.id, c.query, c.viewerId)),
  );
