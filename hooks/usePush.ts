import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { pushService } from '@/api/pushService';
import { useOffline } from '@/stores/offline';
import { isLive, useSession } from '@/stores/session';
import { catchUp } from './ownLists';

/** Registers a signed-in phone, and refreshes what is on screen when a push says that something changed. */
export function usePush(): void {
  const needsToken = useSession(
    (session) => Platform.OS !== 'web' && isLive(session) && session.user?.pushToken === null,
  );
  const offline = useOffline();
  useEffect(() => {
    // A failure leaves the token unset, so the next start or reconnection tries again.
    if (needsToken && !offline) pushService.register(`local-${randomUUID()}`).catch(() => undefined);
  }, [needsToken, offline]);
  useEffect(() => pushService.onReceive(catchUp), []);
}
