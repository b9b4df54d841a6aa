import '@/utils/timeZonePolyfill';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { watchConnection } from '@/api/connection';
import { persistOptions, queryClient } from '@/api/queryCache';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { RootNavigator } from './navigation/RootNavigator';

export function App(): ReactElement {
  const [hasCrashed, setHasCrashed] = useState(false);
  useEffect(() => watchConnection(), []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <StatusBar style="dark" />
          {/* One for the whole window, so that no screen needs to know the height of what is above it. */}
          <KeyboardAvoidingView testID="window" behavior="padding" style={{ flex: 1 }}>
            <View className="w-full max-w-2xl flex-1 self-center">
              <OfflineBanner>
                <ErrorBoundary onReset={() => setHasCrashed(true)}>
                  <RootNavigator startsAtHome={hasCrashed} />
                </ErrorBoundary>
              </OfflineBanner>
            </View>
          </KeyboardAvoidingView>
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
