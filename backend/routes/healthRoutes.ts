import { Router } from 'express';
import { sql } from 'kysely';
import { forAnyone } from '../middlewares/guards';

export const healthRoutes = Router().get(
  '/health',
  forAnyone({}, async ({ context }) => {
    await sql`select 1`.execute(context.db);
    return { status: 'ok' };
  }),
);
