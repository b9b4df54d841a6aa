// Runs in the browser as written, so it is JavaScript, which tsc checks against PayPal's own types.
/** @typedef {import('@paypal/paypal-js/sdk-v6').SdkInstance<['applepay-payments', 'googlepay-payments']>} Sdk */
/** @typedef {import('@paypal/paypal-js/sdk-v6').EligiblePaymentMethodsOutput} Methods */

const wallets = /** @type {HTMLElement} */ (document.getElementById('wallets'));
const statusLine = /** @type {HTMLElement} */ (document.getElementById('status'));
/** @type {import('./walletPage').WalletCheckout} */
const checkout = JSON.parse(wallets.dataset.checkout ?? '');
const { orderId } = checkout;

// The server asks PayPal whether the order is approved, and captures it.
const finish = () => location.assign(checkout.returnUrl);

function showFailure() {
  statusLine.textContent = 'That payment did not go through. Try again, or pay with PayPal.';
}

/** @type {(sdk: Sdk, methods: Methods) => void} */
function offerApplePay(sdk, methods) {
  const Sheet = window.ApplePaySession;
  if (!methods.isEligible('applepay') || !Sheet?.canMakePayments()) return;
  const bridge = sdk.createApplePayOneTimePaymentSession();
  const button = document.createElement('button');
  button.ariaLabel = 'Donate with Apple Pay';
  button.style.cssText =
    'height: 48px; -webkit-appearance: -apple-pay-button; -apple-pay-button-type: donate';
  button.onclick = () => {
    const sheet = new Sheet(4, {
      ...bridge.formatConfigForPaymentRequest(methods.getDetails('applepay').config),
      countryCode: 'US',
      currencyCode: 'USD',
      requiredBillingContactFields: ['postalAddress'],
      total: { label: checkout.payeeName, amount: checkout.amount, type: 'final' },
    });
    sheet.onvalidatemerchant = ({ validationURL }) =>
      bridge.validateMerchant({ validationUrl: validationURL }).then(
        ({ merchantSession }) => sheet.completeMerchantValidation(merchantSession),
        () => {
          sheet.abort();
          showFailure();
        },
      );
    sheet.onpaymentauthorized = ({ payment: { token, billingContact } }) =>
      bridge.confirmOrder({ orderId, token, billingContact }).then(
        () => {
          sheet.completePayment({ status: Sheet.STATUS_SUCCESS });
          finish();
        },
        () => {
          sheet.completePayment({ status: Sheet.STATUS_FAILURE });
          showFailure();
        },
      );
    sheet.begin();
  };
  wallets.append(button);
}

/** @type {(sdk: Sdk, methods: Methods) => Promise<void>} */
async function offerGooglePay(sdk, methods) {
  if (!methods.isEligible('googlepay') || !window.google) return;
  const bridge = sdk.createGooglePayOneTimePaymentSession();
  const config = bridge.formatConfigForPaymentRequest(methods.getDetails('googlepay').config);
  const { apiVersion, apiVersionMinor, allowedPaymentMethods, merchantInfo, countryCode } = config;
  const request = { apiVersion, apiVersionMinor, allowedPaymentMethods };
  const google = new window.google.payments.api.PaymentsClient({
    environment: checkout.isLive ? 'PRODUCTION' : 'TEST',
  });
  if (!(await google.isReadyToPay(request)).result) return;

  async function pay() {
    const { paymentMethodData } = await google.loadPaymentData({
      ...request,
      merchantInfo,
      transactionInfo: {
        countryCode,
        currencyCode: 'USD',
        totalPriceStatus: 'FINAL',
        totalPrice: checkout.amount,
      },
    });
    const { status } = await bridge.confirmOrder({ orderId, paymentMethodData });
    if (status === 'APPROVED') finish();
    else showFailure();
  }
  const onClick = () => pay().catch((error) => error?.statusCode === 'CANCELED' || showFailure());
  wallets.append(google.createButton({ onClick, buttonType: 'donate', buttonSizeMode: 'fill' }));
}

try {
  const components = /** @type {['applepay-payments', 'googlepay-payments']} */ ([
    'applepay-payments',
    'googlepay-payments',
  ]);
  const sdk = await window.paypal?.createInstance({
    clientId: checkout.clientId,
    components,
    pageType: 'checkout',
  });
  const methods = await sdk?.findEligibleMethods({ currencyCode: 'USD', amount: checkout.amount });
  if (sdk && methods) {
    offerApplePay(sdk, methods);
    await offerGooglePay(sdk, methods);
  }
} catch {
  // A wallet that cannot load is one that this device does not have, and PayPal is still offered.
}
statusLine.textContent =
  wallets.childElementCount > 0
    ? 'Choose how to pay.'
    : 'This device has no wallet that we can use, but PayPal works.';

export {};
