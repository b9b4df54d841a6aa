import type { AxiosResponse } from 'axios';
import { toMoney } from './money';
import { createTransport, type PayPalAccount } from './transport';
import type { Order, OrderRequest } from './types';

const MAX_TEXT_BYTES = 127;

export interface NewOrder {
  donationId: string;
  amountCents: number;
  payeeEmail: string;
  description: string;
  returnUrl: string;
  cancelUrl: string;
  /** Leaves the payment source open, for a wallet to fill. */
  forWallet: boolean;
}

export type CaptureAnswer = Order | 'already captured' | 'not approved' | 'refused';

/** Each call throws where its outcome is unknown. It is then safe to make again. */
export interface PayPalClient {
  createOrder(order: NewOrder): Promise<{ orderId: string; approveUrl: string } | 'refused'>;
  readOrder(orderId: string): Promise<Order | 'gone'>;
  capture(orderId: string): Promise<CaptureAnswer>;
  /** `rawEvent` must be one whole JSON value. */
  isAuthentic(header: (name: string) => string | undefined, rawEvent: string): Promise<boolean>;
}

function clip(text: string): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(MAX_TEXT_BYTES));
  return text.slice(0, read);
}

function orderRequest(order: NewOrder): OrderRequest {
  const experience = {
    return_url: order.returnUrl,
    cancel_url: order.cancelUrl,
    shipping_preference: 'NO_SHIPPING',
    user_action: 'PAY_NOW',
  };
  return {
    intent: 'CAPTURE',
    // No item of the DONATION category is listed, as that can fail at capture.
    purchase_units: [
      {
        amount: toMoney(order.amountCents),
        payee: { email_address: order.payeeEmail },
        description: clip(order.description),
        custom_id: order.donationId,
        invoice_id: order.donationId,
      },
    ],
    ...(order.forWallet
      ? { application_context: experience }
      : { payment_source: { paypal: { experience_context: experience } } }),
  };
}

const succeeded = ({ status }: AxiosResponse): boolean => status === 200 || status === 201;
const issueOf = ({ data }: AxiosResponse): string => String(data?.details?.[0]?.issue ?? '');

function unknownOutcome(response: AxiosResponse): never {
  throw new Error(
    `PayPal answered ${response.status} ${issueOf(response)} (debug id ${response.data?.debug_id})`,
  );
}

function orderIn(response: AxiosResponse): Order {
  return succeeded(response) && response.data?.id ? (response.data as Order) : unknownOutcome(response);
}

const SIGNATURE_HEADERS = [
  'auth_algo',
  'cert_url',
  'transmission_id',
  'transmission_sig',
  'transmission_time',
];

export function createPayPalClient(account: PayPalAccount): PayPalClient {
  const send = createTransport(account);
  const orderPath = (orderId: string): string => `/v2/checkout/orders/${encodeURIComponent(orderId)}`;
  return {
    async createOrder(order) {
      const headers = { 'PayPal-Request-Id': `order-${order.donationId}` };
      const response = await send({
        method: 'POST',
        url: '/v2/checkout/orders',
        headers,
        data: orderRequest(order),
      });
      if (response.status === 422) return 'refused';
      const { id, links } = orderIn(response);
      const approval = links?.find(({ rel }) => rel === 'payer-action' || rel === 'approve');
      return approval ? { orderId: id, approveUrl: approval.href } : unknownOutcome(response);
    },

    async readOrder(orderId) {
      const response = await send({ url: orderPath(orderId) });
      return response.status === 404 && response.data?.name === 'RESOURCE_NOT_FOUND'
        ? 'gone'
        : orderIn(response);
    },

    async capture(orderId) {
      const headers = { 'PayPal-Request-Id': `capture-${orderId}`, Prefer: 'return=representation' };
      const response = await send({
        method: 'POST',
        url: `${orderPath(orderId)}/capture`,
        headers,
        data: {},
      });
      const issue = issueOf(response);
      if (issue === 'ORDER_ALREADY_CAPTURED') return 'already captured';
      if (issue === 'ORDER_NOT_APPROVED') return 'not approved';
      if ([403, 422].includes(response.status) && issue !== 'ORDER_COMPLETION_IN_PROGRESS') return 'refused';
      return orderIn(response);
    },

    async isAuthentic(header, rawEvent) {
      const signature = SIGNATURE_HEADERS.map((name) => [name, header(`paypal-${name.replace('_', '-')}`)]);
      if (signature.some(([, value]) => !value)) return false;
      // The event is spliced in as it came, since writing it afresh would change the bytes that were signed.
      const envelope = JSON.stringify({ ...Object.fromEntries(signature), webhook_id: account.webhookId });
      const data = Buffer.from(`${envelope.slice(0, -1)},"webhook_event":${rawEvent}}`);
      const response = await send({
        method: 'POST',
        url: '/v1/notifications/verify-webhook-signature',
        data,
      });
      if (response.status === 400) return false;
      return succeeded(response) ? response.data.verification_status === 'SUCCESS' : unknownOutcome(response);
    },
  };
}
