import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOffline } from '@/stores/offline';
import { colors } from '@/utils/theme';
import { Icon } from './Icon';

const MESSAGE = 'You are offline. Showing saved data.';

/** Sits above every screen. While it shows, it is what clears the status bar. */
export function OfflineBanner({ children }: { children: ReactNode }): ReactElement {
  const offline = useOffline();
  useAnnouncement(offline && MESSAGE);
  const insets = useSafeAreaInsets();
  return (
    <>
      {offline && (
        <View
          className="flex-row items-center justify-center gap-2 bg-caution-tint px-4 pb-2"
          style={{ paddingTop: insets.top + 8 }}
        >
          <Icon name="cloud-offline-outline" size={18} color={colors.caution.DEFAULT} />
          <Text role="alert" aria-live="polite" className="shrink text-sm font-medium text-caution">
            {MESSAGE}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={offline ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}
