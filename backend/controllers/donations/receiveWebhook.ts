import { isId } from '@goodround/contract';
import { invalid, Refusal } from '../../config/refusal';
import type { Db } from '../../models/tables';
import type { Context } from '../../services/context';
import type { Refund, WebhookEvent } from '../../services/paypal/types';
import { settleDonation } from './settle';

const REFUND_EVENTS = ['PAYMENT.CAPTURE.REFUNDED', 'PAYMENT.CAPTURE.REVERSED'];

function parseEvent(rawEvent: string): WebhookEvent {
  try {
    return { ...(JSON.parse(rawEvent) as WebhookEvent) };
  } catch {
    throw invalid({ body: 'The body must be a PayPal event' });
  }
}

/** An event's resource is an order, a capture or a refund, and each names its donation in its own way. */
async function donationNamedBy(
  db: Db,
  resource: NonNullable<WebhookEvent['resource']>,
): Promise<string | undefined> {
  // A refund's `up` link ends in its capture's id. It is read as text, and never fetched.
  const parentId = resource.links
    ?.find(({ rel }) => rel === 'up')
    ?.href.split('/')
    .pop();
  const refs = [resource.id, parentId, resource.supplementary_data?.related_ids?.order_id].map(
    (ref) => ref ?? '',
  );
  const ownId = resource.custom_id && isId(resource.custom_id) ? resource.custom_id : null;
  const gift = await db
    .selectFrom('donations')
    .select('id')
    .where((eb) => eb('orderId', 'in', refs).or('providerRef', 'in', refs).or('id', '=', ownId!))
    .executeTakeFirst();
  return gift?.id;
}

/** Events come twice, late, out of order or never, so each is only a prompt to settle. A 503 asks for it again. */
export async function receiveWebhook(
  context: Context,
  header: (name: string) => string | undefined,
  rawEvent: string,
): Promise<{ received: true }> {
  const { event_type: type = '', resource } = parseEvent(rawEvent);
  const tryAgain = new Refusal(503, 'PayPal could not be asked about this event. Please send it again.');
  const isAuthentic = await context.paypal
    .isAuthentic(header, rawEvent)
    .catch(() => Promise.reject(tryAgain));
  if (!isAuthentic) throw invalid({ signature: 'PayPal did not sign this event' });
  const id = resource && (await donationNamedBy(context.db, resource));
  const refund = REFUND_EVENTS.includes(type) ? (resource as Refund) : undefined;
  if (id && !(await settleDonation(context, id, { refund }))) throw tryAgain;
  return { received: true };
}
