import type { Capture, Order } from './types';

export function captureIn(order: Order | 'gone'): Capture | undefined {
  const unit = order === 'gone' ? undefined : order.purchase_units?.[0];
  const capture = unit?.payments?.captures?.at(-1);
  return capture && { custom_id: unit?.custom_id, ...capture };
}

/** Whether its money was taken, even if some or all has since gone back. A held capture is neither this nor declined. */
export function wasPaid({ status }: Capture): boolean {
  return ['COMPLETED', 'PARTIALLY_REFUNDED', 'REFUNDED'].includes(status);
}

export function wasDeclined({ status }: Capture): boolean {
  return ['DECLINED', 'FAILED'].includes(status);
}
