import { TZDate, tzName } from '@date-fns/tz';
import { format } from 'date-fns/format';

/** A reading of a wall clock: `YYYY-MM-DD` and `HH:mm`. */
export interface WallTime {
  day: string;
  time: string;
}

function inZone(instant: Date | string, timeZone: string): TZDate {
  return new TZDate(new Date(instant).getTime(), timeZone);
}

export function toWallTime(instant: Date | string, timeZone: string): WallTime {
  const local = inZone(instant, timeZone);
  return { day: format(local, 'yyyy-MM-dd'), time: format(local, 'HH:mm') };
}

export function fromWallTime({ day, time }: WallTime, timeZone: string): string {
  const [year = NaN, month = NaN, date = NaN] = day.split('-').map(Number);
  const [hours = NaN, minutes = NaN] = time.split(':').map(Number);
  return new Date(new TZDate(year, month - 1, date, hours, minutes, timeZone).getTime()).toISOString();
}

/** Whether the whole of a `YYYY-MM-DD` day is over in that zone. */
export function dayHasPassed(day: string, timeZone: string, now = new Date()): boolean {
  return toWallTime(now, timeZone).day > day;
}

/** `Mar 20, 2030`. */
export function formatDate(instant: Date | string, timeZone: string): string {
  return format(inZone(instant, timeZone), 'MMM d, yyyy');
}

/** `Mar 20, 2030`, from `2030-03-20`. */
export function formatDay(day: string): string {
  return formatDate(`${day}T00:00:00Z`, 'UTC');
}

/** `Mar 2030`, from `2030-03`. */
export function formatMonth(month: string): string {
  return format(inZone(`${month}-01T00:00:00Z`, 'UTC'), 'MMM yyyy');
}

const TIME = 'h:mm a';
const DAY_AND_TIME = `EEE, MMM d, yyyy, ${TIME}`;

/** `Wed, Mar 20, 2030, 10:00 AM EDT`. */
export function formatMoment(instant: Date | string, timeZone: string, pattern = DAY_AND_TIME): string {
  return `${format(inZone(instant, timeZone), pattern)} ${tzName(timeZone, new Date(instant), 'short')}`;
}

/** `Wed, Mar 20, 2030, 10:00 AM – 1:00 PM EDT`, naming the second day only where it differs. */
export function formatSpan(start: Date | string, end: Date | string, timeZone: string): string {
  const sameDay = toWallTime(start, timeZone).day === toWallTime(end, timeZone).day;
  const from = format(inZone(start, timeZone), DAY_AND_TIME);
  return `${from} – ${formatMoment(end, timeZone, sameDay ? TIME : DAY_AND_TIME)}`;
}
