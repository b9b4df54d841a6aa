/** An organizer's words on a no. */
export interface Decision {
  reason: string;
}
