import { StackActions } from '@react-navigation/native';
import { focusManager, useIsRestoring, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { refreshUser } from '@/api/account';
import { forgetQueries, refreshQueries } from '@/api/queryCache';
import { useOffline } from '@/stores/offline';
import { usePendingSignIn } from '@/stores/pendingSignIn';
import { forgetPlaces } from '@/stores/places';
import { followOtherTabs, isLive, useSession } from '@/stores/session';
import { navigationRef, openRoutes } from '@/utils/navigationRef';
import { loadOwnLists } from './ownLists';
import { continueIfSignedIn, isSigningIn, openSignIn } from './signInGate';

/** Picks up a sign-in that a restart cut short, unless a link has asked for another screen. */
function resumeSignIn(): void {
  if (openRoutes().length > 1) return;
  const { user } = useSession.getState();
  if (user && !user.displayName) navigationRef.navigate('Welcome');
  else if (!user && usePendingSignIn.getState().mail) navigationRef.navigate('SignIn');
}

/** Keeps the user, the cache and the screens in step with the session. */
export function useSessionUpkeep(navigatorReady: boolean): void {
  const token = useSession((session) => session.token);
  const userId = useSession((session) => session.user?.id);
  const expired = useSession((session) => session.expired);

  const hasSession = useSession(isLive);
  const canLoad = !useOffline() && hasSession;
  const isRestoring = useIsRestoring();

  useQuery({
    queryKey: ['me'],
    queryFn: ({ signal }) => refreshUser(signal),
    enabled: hasSession,
    meta: { persist: false },
  });

  // As an effect this runs once the last person's screens are gone, so that none of them loads again.
  const last = useRef({ token, userId });
  useEffect(() => {
    const before = last.current;
    last.current = { token, userId };
    if (before.token === token) return;
    const someoneLeft = Boolean(before.userId) && before.userId !== userId;
    if (someoneLeft) forgetPlaces();
    void (someoneLeft ? forgetQueries() : refreshQueries());
    if (!token && openRoutes().length > 1) navigationRef.dispatch(StackActions.popToTop());
  }, [token, userId]);

  useEffect(() => {
    if (!canLoad || isRestoring) return;
    loadOwnLists();
    return focusManager.subscribe((isInFront) => isInFront && loadOwnLists());
  }, [token, canLoad, isRestoring]);

  useEffect(() => {
    if (!navigatorReady) return;
    resumeSignIn();
    return followOtherTabs(continueIfSignedIn);
  }, [navigatorReady]);

  useEffect(() => {
    if (navigatorReady && expired && !isSigningIn()) openSignIn();
  }, [navigatorReady, expired]);
}
