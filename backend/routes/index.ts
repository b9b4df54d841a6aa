import express, { Router, type Express, type RequestHandler } from 'express';
import { noSuchAddress } from '../config/refusal';
import { answerErrors, MAX_BODY_KB } from '../middlewares/errors';
import { limitByAddress } from '../middlewares/rateLimit';
import { apiHeaders, securityHeaders } from '../middlewares/securityHeaders';
import type { Context } from '../services/context';
import { MEDIA_PATH } from '../services/imageLinks';
import { accountRoutes } from './accountRoutes';
import { appLinkFiles } from './appLinkFiles';
import { campaignRoutes } from './campaignRoutes';
import { consoleRoutes } from './consoleRoutes';
import { couponRoutes } from './couponRoutes';
import { discoveryRoutes } from './discoveryRoutes';
import { donationRoutes } from './donationRoutes';
import { favoriteRoutes } from './favoriteRoutes';
import { healthRoutes } from './healthRoutes';
import { payPages } from './payPages';
import { pledgeRoutes } from './pledgeRoutes';
import { profileRoutes } from './profileRoutes';
import { sponsorshipRoutes } from './sponsorshipRoutes';
import { webApp } from './webApp';

// Each sign-in request mails a stranger, so it gets a twentieth of the general allowance.
const SIGN_IN_MAIL_SHARE = 1 / 20;

export const apiRoutes = Router().use(
  healthRoutes,
  discoveryRoutes,
  accountRoutes,
  favoriteRoutes,
  profileRoutes,
  campaignRoutes,
  donationRoutes,
  pledgeRoutes,
  sponsorshipRoutes,
  couponRoutes,
  consoleRoutes,
);

const noSuchRoute: RequestHandler = () => {
  throw noSuchAddress();
};

export function createApp(context: Context, demoRoutes?: Router): Express {
  const { RATE_LIMIT_PER_MINUTE, TRUSTED_PROXIES } = context.settings;
  const limit = limitByAddress(RATE_LIMIT_PER_MINUTE);
  const app = express().disable('x-powered-by').disable('etag');
  app.locals.context = context;
  app.set('trust proxy', TRUSTED_PROXIES || false);

  app.use('/api', apiHeaders, limit);
  app.use('/api/auth/link', limitByAddress(RATE_LIMIT_PER_MINUTE * SIGN_IN_MAIL_SHARE));
  // PayPal signs an event's exact bytes.
  app.use('/api/paypal/webhook', express.raw({ type: () => true, limit: `${MAX_BODY_KB}kb` }));
  app.use('/api', express.json({ limit: `${MAX_BODY_KB}kb` }), apiRoutes, noSuchRoute);

  app.use(securityHeaders(context.publicUrl));
  app.use(
    MEDIA_PATH,
    express.static(context.uploadsDir, { immutable: true, maxAge: '7d', fallthrough: false }),
  );
  if (demoRoutes) app.use('/demo', demoRoutes);
  app.use(limit, payPages, appLinkFiles, webApp, noSuchRoute);
  return app.use(answerErrors);
}
