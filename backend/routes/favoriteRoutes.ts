import { pageQuerySchema, targetSchema } from '@goodround/contract/schemas';
import { Router } from 'express';
import { validated } from '../config/refusal';
import { addFavorite, listFavorites, removeFavorite } from '../controllers/favorites';
import { forUser } from '../middlewares/guards';

const FAVORITE = '/me/favorites/:targetType/:targetId';

export const favoriteRoutes = Router()
  .get(
    '/me/favorites',
    forUser({ query: pageQuerySchema }, (c) => listFavorites(c.context, c.userId, c.query)),
  )
  .put(
    FAVORITE,
    forUser({}, (c) => addFavorite(c.context, c.userId, validated(targetSchema, c.req.params))),
  )
  .delete(
    FAVORITE,
    forUser({}, (c) => removeFavorite(c.context, c.userId, validated(targetSchema, c.req.params))),
  );
