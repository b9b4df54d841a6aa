import { addMilliseconds, addSeconds, differenceInDays, min } from 'date-fns';
import type { Settings } from '../../config/settings';
import type { Row } from '../../models/tables';

const SECOND = 1000;
const HOUR = 3600 * SECOND;
const WEEK = 7 * 24 * HOUR;

/** PayPal allows refunds for this long. */
const REFUND_DAYS = 180;

type Timed = Pick<Row<'donations'>, 'createdAt' | 'state' | 'captureUnsettled'>;

export function deadlineOf(settings: Settings, { createdAt }: Timed): Date {
  return addSeconds(createdAt, settings.DONATION_TIMEOUT_SECONDS);
}

export function isUnsettled({ state, captureUnsettled }: Timed): boolean {
  return state === 'pending' || captureUnsettled;
}

/** When to ask PayPal again, ever less often. A succeeded gift is watched too, as a refund's webhook may never come. */
export function nextCheck(settings: Settings, gift: Timed): Date | null {
  const now = new Date();
  const age = now.getTime() - gift.createdAt.getTime();
  if (differenceInDays(now, gift.createdAt) > REFUND_DAYS || gift.state === 'refunded') return null;
  if (gift.state === 'succeeded') return addMilliseconds(now, Math.min(WEEK, Math.max(10 * SECOND, age)));
  const soon = addMilliseconds(now, Math.min(HOUR, Math.max(2 * SECOND, age / 10)));
  return gift.state === 'pending' ? min([soon, deadlineOf(settings, gift)]) : soon;
}
