import { formatCents } from '@goodround/contract';
import helmet from 'helmet';
import { paymentsAreLive, type Settings } from '../../config/settings';
import type { Row } from '../../models/tables';
import { payPagePath } from '../../services/payLinks';
import { toMoney } from '../../services/paypal/money';
import { html, page } from '../html';

export const WALLET_SCRIPT_PATH = '/pay/offerWallets.js';

const WALLET_HOSTS = [
  'https://*.paypal.com',
  'https://*.paypalobjects.com',
  'https://pay.google.com',
  'https://google.com',
  'https://www.google.com',
  'https://*.gstatic.com',
];

/** This is the one page that loads other hosts' scripts, and their sheets open as pop-ups that must reach it. */
export const walletHeaders = [
  helmet.crossOriginOpenerPolicy({ policy: 'same-origin-allow-popups' }),
  helmet.contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'", ...WALLET_HOSTS],
      imgSrc: ["'self'", 'data:', ...WALLET_HOSTS],
      styleSrc: ["'unsafe-inline'", ...WALLET_HOSTS],
      frameAncestors: ["'none'"],
    },
  }),
];

/** What the page's script is told. */
export interface WalletCheckout {
  clientId: string;
  orderId: string;
  payeeName: string;
  amount: string;
  isLive: boolean;
  returnUrl: string;
}

export function walletPage(settings: Settings, gift: Row<'donations'>): string {
  const checkout: WalletCheckout = {
    clientId: settings.PAYPAL_CLIENT_ID,
    orderId: gift.orderId!,
    payeeName: gift.orgName,
    amount: toMoney(gift.amountCents).value,
    isLive: paymentsAreLive(settings),
    returnUrl: payPagePath(gift.id, 'return'),
  };
  return page(
    `Give ${formatCents(gift.amountCents)} to ${gift.orgName}`,
    html`<p id="status" role="status">Looking for Apple Pay or Google Pay…</p>
      <div id="wallets" data-checkout="${JSON.stringify(checkout)}"></div>
      <a class="button" href="${gift.approveUrl!}">Pay with PayPal</a>
      <a class="button quiet" href="${payPagePath(gift.id, 'cancel')}">Cancel</a>`,
    html`<script
        defer
        src="https://www.${checkout.isLive ? '' : 'sandbox.'}paypal.com/web-sdk/v6/core"
      ></script>
      <script defer src="https://pay.google.com/gp/p/js/pay.js"></script>
      <script type="module" src="${WALLET_SCRIPT_PATH}"></script>`,
  );
}
