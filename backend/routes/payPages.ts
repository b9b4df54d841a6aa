import { APP_SCHEME, isId, linkPath } from '@goodround/contract';
import { Router, type Request, type RequestHandler } from 'express';
import { notFound } from '../config/refusal';
import { settleDonation, type News } from '../controllers/donations/settle';
import { contextOf } from '../middlewares/guards';
import { readGift } from '../models/donations';
import type { Row } from '../models/tables';
import { payPagePath } from '../services/payLinks';
import { WALLET_SCRIPT_PATH, walletHeaders, walletPage } from './wallet/walletPage';

// A browser sheet holds no session, so the donation's unguessable id is all that these pages ask for.
function giftOf(req: Request): Promise<Row<'donations'>> {
  const id = String(req.params.id);
  if (!isId(id)) throw notFound('donation');
  return readGift(contextOf(req).db, id);
}

/** A visit proves nothing about money. It only prompts us to ask PayPal, and leads back to the app. */
function backToApp(news: News): RequestHandler {
  return async (req, res) => {
    const { id, returnTo } = await giftOf(req);
    await settleDonation(contextOf(req), id, news);
    const origin = returnTo === 'app' ? `${APP_SCHEME}:/` : contextOf(req).publicUrl;
    res.redirect(origin + linkPath('donation', id));
  };
}

export const payPages = Router()
  .get(payPagePath(':id', 'return'), backToApp({}))
  .get(payPagePath(':id', 'cancel'), backToApp({ payerCancelled: true }))
  .get(payPagePath(':id', 'wallet'), ...walletHeaders, async (req, res) => {
    const gift = await giftOf(req);
    if (gift.state === 'pending' && gift.method === 'wallet' && gift.orderId)
      res.send(walletPage(contextOf(req).settings, gift));
    else res.redirect(payPagePath(gift.id, 'return'));
  })
  .get(WALLET_SCRIPT_PATH, (_req, res) =>
    res.sendFile('wallet/offerWallets.js', { root: import.meta.dirname }),
  );
