import { formatCents, type Org, type ProfileKind, type Sponsor } from '@goodround/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';
import { DraftNotice } from '@/components/account/DraftNotice';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { DETAIL_SCREENS, EDITOR_SCREENS } from '@/utils/screenNames';
import { ProfileHeading } from './ProfileHeading';

interface ConsoleProps {
  kind: ProfileKind;
  profile: Org | Sponsor;
  /** What needs attention, above the menu. */
  notices?: ReactNode;
  children: ReactNode;
}

/** What the two consoles share: the profile's standing, its own rows, and its credit. */
export function Console({ kind, profile, notices, children }: ConsoleProps): ReactElement {
  const navigation = useNavigation();
  const owedCents = 'feesOwedCents' in profile ? profile.feesOwedCents : 0;
  return (
    <Screen canvas flush>
      <View className="gap-3 p-4">
        <ProfileHeading kind={kind} profile={profile} />
        <Notice
          tone="danger"
          message={
            profile.status === 'suspended'
              ? 'This profile is suspended, so nobody can find it. Contact the people who run this service.'
              : null
          }
        />
        <DraftNotice kind={kind} profile={profile} />
        {notices}
      </View>
      {children}
      <MenuRow
        icon="wallet-outline"
        label="Credit balance"
        hint={owedCents ? `Fees owed: ${formatCents(owedCents)}` : 'Toward platform fees'}
        trailing={
          <Text className="text-base font-semibold text-ink">{formatCents(profile.creditCents ?? 0)}</Text>
        }
        onPress={() => navigation.navigate('Ledger', { kind })}
      />
      <MenuRow
        icon="create-outline"
        label="Edit profile and areas"
        onPress={() => navigation.navigate(EDITOR_SCREENS[kind])}
      />
      <MenuRow
        icon="eye-outline"
        label="View profile"
        onPress={() => navigation.navigate(DETAIL_SCREENS[kind], { id: profile.id })}
      />
    </Screen>
  );
}
