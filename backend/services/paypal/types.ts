/** The parts of PayPal's Orders, Payments and Webhooks objects that we read. */

export interface Money {
  currency_code: string;
  value: string;
}

export interface Link {
  href: string;
  rel: string;
}

export type CaptureStatus =
  'COMPLETED' | 'PENDING' | 'DECLINED' | 'FAILED' | 'PARTIALLY_REFUNDED' | 'REFUNDED';

export interface Capture {
  id: string;
  status: CaptureStatus;
  amount?: Money;
  custom_id?: string;
}

export interface Refund {
  id: string;
  status?: 'COMPLETED' | 'PENDING' | 'CANCELLED' | 'FAILED';
  amount?: Money;
  custom_id?: string;
  links?: Link[];
}

export interface PurchaseUnit {
  amount?: Money;
  payee?: { email_address?: string };
  description?: string;
  custom_id?: string;
  invoice_id?: string;
  payments?: { captures?: Capture[]; refunds?: Refund[] };
}

export interface Order {
  id: string;
  status: 'CREATED' | 'SAVED' | 'PAYER_ACTION_REQUIRED' | 'APPROVED' | 'VOIDED' | 'COMPLETED';
  purchase_units?: PurchaseUnit[];
  links?: Link[];
}

export interface ReturnUrls {
  return_url: string;
  cancel_url: string;
}

export interface OrderRequest {
  intent: 'CAPTURE';
  purchase_units: PurchaseUnit[];
  payment_source?: { paypal: { experience_context: ReturnUrls } };
  application_context?: ReturnUrls;
}

export interface WebhookEvent {
  event_type?: string;
  resource?: Partial<Refund> & { supplementary_data?: { related_ids?: { order_id?: string } } };
}
