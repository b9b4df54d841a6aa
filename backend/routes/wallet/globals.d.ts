import type {
  GooglePayButtonOptions,
  GooglePayIsReadyToPayRequest,
  GooglePayPaymentDataRequest,
  GooglePayPaymentMethodData,
  PayPalV6Namespace,
} from '@paypal/paypal-js/sdk-v6';

interface GooglePaymentsClient {
  isReadyToPay(request: GooglePayIsReadyToPayRequest): Promise<{ result: boolean }>;
  createButton(options: GooglePayButtonOptions): HTMLElement;
  loadPaymentData(
    request: Omit<GooglePayPaymentDataRequest, 'callbackIntents'>,
  ): Promise<{ paymentMethodData: GooglePayPaymentMethodData }>;
}

/** What PayPal's and Google's scripts put on the wallet page, where they load. */
declare global {
  interface Window {
    paypal?: PayPalV6Namespace;
    google?: {
      payments: {
        api: {
          PaymentsClient: new (options: { environment: 'PRODUCTION' | 'TEST' }) => GooglePaymentsClient;
        };
      };
    };
  }
}
