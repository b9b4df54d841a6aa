import { TZDate, tzName } from '@date-fns/tz';
import { format } from 'date-fns/format';

/** A reading of a wall clock: `YYYY-MM-DD` and `HH:mm`. */
export interface WallTime {
  day: string;
  time: string;
}

const ISO_DAY = 'yyyy-MM-dd';
const TIME = 'h:mm a';
const DAY_AND_TIME = `EEE, MMM d, yyyy, ${TIME}`;

function inZone(instant: Date | string, timeZone: string): TZDate {
  return new TZDate(new Date(instant).getTime(), timeZone);
}

export function toWallTime(instant: Date | string, timeZone: string): WallTime {
  const local = inZone(instant, timeZone);
  return { day: format(local, ISO_DAY), time: format(local, 'HH:mm') };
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

// `tzName` builds a formatter on each call, which takes milliseconds on a phone.
const zoneNames = new Map<string, string>();

function zoneNameOf(local: TZDate, timeZone: string): string {
  const key = `${timeZone} ${local.getTimezoneOffset()}`;
  if (!zoneNames.has(key)) zoneNames.set(key, tzName(timeZone, local, 'short'));
  return zoneNames.get(key)!;
}

/** `Wed, Mar 20, 2030, 10:00 AM EDT`. */
export function formatMoment(instant: Date | string, timeZone: string): string {
  const local = inZone(instant, timeZone);
  return `${format(local, DAY_AND_TIME)} ${zoneNameOf(local, timeZone)}`;
}

/** `Wed, Mar 20, 2030, 10:00 AM – 1:00 PM EDT`, naming the second day only where it differs. */
export function formatSpan(start: Date | string, end: Date | string, timeZone: string): string {
  const [from, to] = [inZone(start, timeZone), inZone(end, timeZone)];
  const endPattern = format(from, ISO_DAY) === format(to, ISO_DAY) ? TIME : DAY_AND_TIME;
  return `${format(from, DAY_AND_TIME)} – ${format(to, endPattern)} ${zoneNameOf(to, timeZone)}`;
}
