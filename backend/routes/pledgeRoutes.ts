import { completionReportSchema, decisionSchema, newPledgeSchema, pageQuerySchema } from '@goodround/contract/schemas';
import { Router } from 'express';
import { listOwnPledges, readPledge } from '../controllers/pledges/readPledges';
import { approvePledge, cancelPledge, confirmPledge, createPledge, declinePledge, disputePledge, reportPledge } from '../controllers/pledges/writePledges';
import { forUser } from '../middlewares/guards';

export const pledgeRoutes = Router()
  .get(
    '/me/pledges',
    forUser({ query: pageQuerySchema }, (c) => listOwnPledges(c.context, c.userId, c.query)),
  )
  .post(
    '/pledges',
    forUser({ body: newPledgeSchema, creates: true }, (c) => createPledge(c.context, c.userId, c.body)),
  )
  .get(
    '/pledges/:id',
    forUser({}, (c) => readPledge(c.context.db, c.userId, c.id)),
  )
  .post(
    '/pledges/:id/approve',
    forUser({}, (c) => approvePledge(c.context, c.userId, c.id)),
  )
  .post(
    '/pledges/:id/decline',
    forUser({ body: decisionSchema }, (c) => declinePledge(c.context, c.userId, c.id, c.body.reason)),
  )
  .post(
    '/pledges/:id/cancel',
    forUser({}, (c) => cancelPledge(c.context, c.userId, c.id)),
  )
  .post(
    '/pledges/:id/report',
    forUser({ body: completionReportSchema }, (c) => reportPledge(c.context, c.userId, c.id, c.body)),
  )
  .post(
    '/pledges/:id/confirm',
    forUser({}, (c) => confirmPledge(c.context, c.userId, c.id)),
  )
  .post(
    '/pledges/:id/dispute',
    forUser({ body: decisionSchema }, (c) => disputePledge(c.context, c.userId, c.id, c.body.reason)),
  );
