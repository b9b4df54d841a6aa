/** What a score is made of. A sponsor has no hours. */
export interface Impact {
  /** A nonprofit's gifts of the last 12 months, or the gifts that earned a sponsor's coupon; less refunds. */
  giftCents: number;
  volunteerHours: number;
  redemptions: number;
}

export const POINTS_PER_HOUR = 25;
export const POINTS_PER_REDEMPTION = 10;
export const SCORE_WINDOW_MONTHS = 12;

const CENTS_PER_POINT = 100;

/** Both score formulas. They are linear, so this also gives the worth of a change or of one part. */
export function scoreCents({ giftCents = 0, volunteerHours = 0, redemptions = 0 }: Partial<Impact>): number {
  const points = volunteerHours * POINTS_PER_HOUR + redemptions * POINTS_PER_REDEMPTION;
  return giftCents + Math.round(points * CENTS_PER_POINT);
}

export function toPoints(cents: number): number {
  return cents / CENTS_PER_POINT;
}
