// The polyfill that replaces it on phones would always answer UTC.
const SystemDateTimeFormat = Intl.DateTimeFormat;

export function deviceTimeZone(): string {
  return new SystemDateTimeFormat().resolvedOptions().timeZone;
}
