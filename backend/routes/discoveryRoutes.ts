import { coverageRequestSchema, discoverQuerySchema, placeQuerySchema, pointSchema } from '@goodround/contract/schemas';
import { Router } from 'express';
import { discover } from '../controllers/discovery';
import { forAnyone } from '../middlewares/guards';
import { coverageOf, findPlace, nearestPlace } from '../services/places';

export const discoveryRoutes = Router()
  .get(
    '/discover',
    forAnyone({ query: discoverQuerySchema }, (c) => discover(c.context, c.query)),
  )
  .get(
    '/places',
    forAnyone({ query: placeQuerySchema }, (c) => findPlace(c.query.q)),
  )
  .post(
    '/places/nearest',
    forAnyone({ body: pointSchema }, (c) => ({ place: nearestPlace(c.body) ?? null })),
  )
  .post(
    '/areas/coverage',
    forAnyone({ body: coverageRequestSchema }, (c) => coverageOf(c.body.areas)),
  );
