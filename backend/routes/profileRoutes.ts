import { newOrgSchema, newSponsorSchema, orgChangesSchema, sponsorChangesSchema } from '@goodround/contract/schemas';
import { Router } from 'express';
import { uploadImage } from '../controllers/images';
import { readOrg, readSponsor } from '../controllers/profiles/readProfile';
import { createProfile, editProfile, publishProfile } from '../controllers/profiles/writeProfile';
import { forUser, forViewer, requireUser } from '../middlewares/guards';
import { readUpload, uploadedBytes } from '../middlewares/upload';

export const profileRoutes = Router()
  .post(
    '/orgs',
    forUser({ body: newOrgSchema, creates: true }, (c) => createProfile(c.context, c.userId, 'org', c.body)),
  )
  .get(
    '/orgs/:id',
    forViewer({}, (c) => readOrg(c.context, c.id, c.viewerId)),
  )
  .patch(
    '/orgs/:id',
    forUser({ body: orgChangesSchema }, (c) => editProfile(c.context, c.userId, 'org', c.id, c.body)),
  )
  .post(
    '/orgs/:id/publish',
    forUser({}, (c) => publishProfile(c.context, c.userId, 'org', c.id)),
  )

  .post(
    '/sponsors',
    forUser({ body: newSponsorSchema, creates: true }, (c) => createProfile(c.context, c.userId, 'sponsor', c.body)),
  )
  .get(
    '/sponsors/:id',
    forViewer({}, (c) => readSponsor(c.context, c.id, c.viewerId)),
  )
  .patch(
    '/sponsors/:id',
    forUser({ body: sponsorChangesSchema }, (c) => editProfile(c.context, c.userId, 'sponsor', c.id, c.body)),
  )
  .post(
    '/sponsors/:id/publish',
    forUser({}, (c) => publishProfile(c.context, c.userId, 'sponsor', c.id)),
  )

  .post(
    '/media',
    requireUser,
    readUpload,
    forUser({ creates: true }, (c) => uploadImage(c.context, c.userId, uploadedBytes(c.req))),
  );
