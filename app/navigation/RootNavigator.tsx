import { APP_NAME } from '@goodround/contract';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackHeaderProps } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactElement } from 'react';
import { SignedInOnly } from '@/components/account/SignedInOnly';
import { Header } from '@/components/ui/Header';
import { usePush } from '@/hooks/usePush';
import { useSessionUpkeep } from '@/hooks/useSessionUpkeep';
import type { StackParams } from '@/types/navigation';
import { navigationRef } from '@/utils/navigationRef';
import { colors } from '@/utils/theme';
import { linking } from './linking';
import { stackScreens } from './stackScreens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

const theme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent.DEFAULT,
    background: colors.canvas,
    text: colors.ink,
    border: colors.line,
  },
};

function header({ options, back, navigation }: NativeStackHeaderProps): ReactElement {
  const canGoBack = Boolean(back) && options.headerBackVisible !== false;
  return (
    <Header
      title={options.title ?? ''}
      onBack={canGoBack ? navigation.goBack : undefined}
      right={options.headerRight?.({ canGoBack })}
    />
  );
}

function signedInOnly({ children }: { children: ReactElement }): ReactElement {
  return <SignedInOnly>{children}</SignedInOnly>;
}

/** `startsAtHome` passes over the link that opened the app, whose screen may be the one that crashed. */
export function RootNavigator({ startsAtHome }: { startsAtHome: boolean }): ReactElement {
  const [ready, setReady] = useState(false);
  useSessionUpkeep(ready);
  usePush();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={startsAtHome ? { routes: [{ name: 'Tabs' }] } : undefined}
      documentTitle={{
        formatter: (options) => (options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME),
      }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ header }}>
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
        {stackScreens.map(({ name, component, title, needsSignIn }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={{ title }}
            layout={needsSignIn ? signedInOnly : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
