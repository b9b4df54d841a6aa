import type {
  ApplePayConfig,
  ApplePayOneTimePaymentSession,
  GooglePayConfig,
  GooglePayOneTimePaymentSession,
} from '@paypal/paypal-js/sdk-v6';

/** Runs in the page, in place of PayPal's, Apple's and Google's scripts. Confirming approves the simulator's order. */
export function installWalletStandIns(wallet: 'applepay' | 'googlepay' | 'none') {
  async function approve(orderId: string, token: string, total: string) {
    if (token !== `token for ${total}`) throw new Error('The wallet was shown another amount');
    await fetch(`/demo/paypal/checkoutnow?token=${orderId}`, {
      method: 'POST',
      body: new URLSearchParams({ decision: 'approve' }),
      redirect: 'manual',
    });
  }

  const appleConfig: ApplePayConfig = {
    merchantCapabilities: ['supports3DS'],
    supportedNetworks: ['visa'],
    tokenNotificationURL: '',
  };
  const googleConfig: GooglePayConfig = {
    allowedPaymentMethods: [],
    apiVersion: 2,
    apiVersionMinor: 0,
    countryCode: 'US',
    merchantInfo: { merchantId: 'M', merchantOrigin: location.origin },
  };
  let eligibleAmount = '';

  const apple = {
    formatConfigForPaymentRequest: (config) => config,
    validateMerchant: async () => ({ merchantSession: { nonce: 'valid' } }),
    async confirmOrder({ orderId, token }) {
      await approve(orderId, token as string, eligibleAmount);
      return { approveApplePayPayment: { id: orderId, status: 'APPROVED' } };
    },
  } as ApplePayOneTimePaymentSession;

  const google = {
    formatConfigForPaymentRequest: (_config) => googleConfig,
    async confirmOrder({ orderId, paymentMethodData }) {
      await approve(orderId, paymentMethodData.tokenizationData.token, eligibleAmount);
      return { id: orderId, status: 'APPROVED' };
    },
  } as GooglePayOneTimePaymentSession;

  window.paypal = {
    createInstance: async () => ({
      async findEligibleMethods({ amount }) {
        eligibleAmount = amount;
        return { isEligible: (source) => source === wallet, getDetails: () => ({ config: appleConfig }) };
      },
      createApplePayOneTimePaymentSession: () => apple,
      createGooglePayOneTimePaymentSession: () => google,
    }),
  };

  const PaymentsClient = () => ({
    isReadyToPay: async () => ({ result: true }),
    createButton: ({ onClick }) =>
      Object.assign(document.createElement('button'), {
        onclick: onClick,
        textContent: 'Donate with Google Pay',
      }),
    loadPaymentData: async ({ transactionInfo }) => ({
      paymentMethodData: { tokenizationData: { token: `token for ${transactionInfo.totalPrice}` } },
    }),
  });
  // A constructor that returns an object gives that object.
  window.google = {
    payments: {
      api: {
        PaymentsClient: function Client() {
          return PaymentsClient();
        },
      },
    },
  };

  if (wallet !== 'applepay') return;
  window.ApplePaySession = function Sheet(_version, { total }) {
    this.begin = () => this.onvalidatemerchant({ validationURL: 'https://apple.invalid' });
    this.completeMerchantValidation = ({ nonce }) =>
      nonce === 'valid' &&
      this.onpaymentauthorized({ payment: { token: `token for ${total.amount}`, billingContact: {} } });
    this.completePayment = () => {};
  };
  window.ApplePaySession.canMakePayments = () => true;
}
