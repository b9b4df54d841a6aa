import { formatCentsShort, SIGN_UP_CREDIT_CENTS, type ProfileKind } from '@goodround/contract';
import type { ReactElement } from 'react';
import { MenuRow } from '@/components/ui/MenuRow';
import { openSignedIn } from '@/hooks/signInGate';
import { useOwnProfileId } from '@/stores/session';
import { CONSOLE_SCREENS, EDITOR_SCREENS } from '@/utils/screenNames';

const ROWS = {
  org: {
    icon: 'people-outline',
    owned: { label: 'Nonprofit console', hint: 'Profile, campaigns and volunteers' },
    offered: {
      label: 'List a nonprofit',
      hint: `Free, with a ${formatCentsShort(SIGN_UP_CREDIT_CENTS)} credit toward fees`,
    },
  },
  sponsor: {
    icon: 'storefront-outline',
    owned: { label: 'Sponsor console', hint: 'Profile, offers and redeeming' },
    offered: { label: 'Become a sponsor', hint: 'Back local causes with coupons' },
  },
} as const;

/** Leads to the console of the account's profile, or to making that profile. */
export function ProfileRow({ kind }: { kind: ProfileKind }): ReactElement {
  const isOwned = useOwnProfileId(kind) !== undefined;
  const { icon, owned, offered } = ROWS[kind];
  const name = (isOwned ? CONSOLE_SCREENS : EDITOR_SCREENS)[kind];
  return <MenuRow icon={icon} {...(isOwned ? owned : offered)} onPress={() => openSignedIn({ name })} />;
}
