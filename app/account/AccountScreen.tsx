import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { ProfileRow } from '@/components/account/ProfileRow';
import { SignOutRow } from '@/components/account/SignOutRow';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { openSignIn } from '@/hooks/signInGate';
import { useUser } from '@/stores/session';
import type { TabProps } from '@/types/navigation';

export function AccountScreen({ navigation }: TabProps<'Account'>): ReactElement {
  const user = useUser();
  const name = user?.displayName;
  return (
    <Screen canvas flush>
      <View className="mx-4 mb-2 items-center gap-1 border-b border-line py-7">
        <Avatar name={name ?? ''} icon={name ? undefined : 'person'} size={80} />
        <Text className="mt-2 max-w-full text-center text-xl font-bold text-ink">
          {name ?? 'Welcome, neighbor'}
        </Text>
        <Text className="max-w-full text-center text-sm text-muted">
          {user?.email ?? 'Sign in to donate, volunteer and keep favorites.'}
        </Text>
        {!name && (
          <Button
            label={user ? 'Finish signing up' : 'Sign in'}
            onPress={openSignIn}
            className="mt-3 w-full max-w-64"
          />
        )}
      </View>
      <ProfileRow kind="org" />
      <ProfileRow kind="sponsor" />
      {user && (
        <>
          <MenuRow icon="settings-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
          <SignOutRow />
        </>
      )}
    </Screen>
  );
}
