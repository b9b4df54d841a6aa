import type { Target } from './favorites';

export const APP_NAME = 'Goodround';
export const APP_SCHEME = 'goodround';
/** The iOS bundle identifier and the Android package. */
export const APP_ID = 'org.goodround.app';

/** The paths that the server puts in links and that the app opens. */
export const LINK_PATHS = {
  org: 'orgs/:id',
  sponsor: 'sponsors/:id',
  campaign: 'campaigns/:id',
  donation: 'donations/:id',
  /** Takes `?token=`. */
  signInLink: 'sign-in/link',
  activity: 'activity',
  orgConsole: 'console/nonprofit',
  sponsorConsole: 'console/sponsor',
} as const;

export function linkPath(name: keyof typeof LINK_PATHS, id = ''): string {
  return `/${LINK_PATHS[name].replace(':id', id)}`;
}

export function targetPath({ targetType, targetId }: Target): string {
  return linkPath(targetType, targetId);
}
