import { parsedField } from './fields';

// Intl gives these older names even when it is sent the present ones.
const RENAMED_ZONES = new Map([
  ['America/Indianapolis', 'America/Indiana/Indianapolis'],
  ['America/Louisville', 'America/Kentucky/Louisville'],
]);

function knownZone(name: string): string | null {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions();
    return RENAMED_ZONES.get(timeZone) ?? timeZone;
  } catch {
    return null;
  }
}

export const timeZoneField = parsedField('Time zone', 'must be a name like America/New_York', knownZone);
