import type { SignInProof } from '@goodround/contract';
import { CommonActions, type NavigationState, type PartialState } from '@react-navigation/native';
import { requestSignIn, verifySignIn } from '@/api/account';
import { addFavorite } from '@/api/favorites';
import { refreshQueries } from '@/api/queryCache';
import {
  forgetSignIn,
  rememberSignIn,
  usePendingSignIn,
  type Intent,
  type SavedRoute,
} from '@/stores/pendingSignIn';
import { beginSession, endSession, isLive, useSession } from '@/stores/session';
import type { Destination } from '@/types/navigation';
import { navigationRef, openRoutes } from '@/utils/navigationRef';

const SIGN_IN_SCREENS: readonly string[] = ['SignIn', 'SignInLink', 'Welcome'];

export function isSigningIn(): boolean {
  return SIGN_IN_SCREENS.includes(navigationRef.getCurrentRoute()?.name ?? '');
}

function currentStack(): SavedRoute[] {
  return openRoutes()
    .filter(({ name }) => !SIGN_IN_SCREENS.includes(name))
    .map(({ key, name, params, state }) => {
      const tab = state?.routes[state.index ?? 0];
      return { key, name, params: tab ? { screen: tab.name, params: tab.params } : params } as SavedRoute;
    });
}

/** Screens that are still open are kept as they are, with whatever was typed in them. */
function showStack(stack: SavedRoute[]): void {
  const routes = stack.map((saved) => openRoutes().find(({ key }) => key === saved.key) ?? saved);
  navigationRef.dispatch(
    CommonActions.reset({ index: routes.length - 1, routes } as PartialState<NavigationState>),
  );
}

/** Opens sign-in, to come back to this screen afterwards and carry out the intent. */
export function openSignIn(intent?: Intent): void {
  forgetSignIn();
  rememberSignIn({ returnTo: currentStack(), intent });
  navigationRef.navigate(isLive() ? 'Welcome' : 'SignIn');
}

/** True for someone signed in. For a guest it opens sign-in, which carries out the intent afterwards. */
export function requireSignIn(intent?: Intent): boolean {
  const signedIn = Boolean(useSession.getState().user?.displayName);
  if (!signedIn) openSignIn(intent);
  return signedIn;
}

/** Opens a screen, by way of sign-in for a guest. */
export function openSignedIn(destination: Destination): void {
  if (requireSignIn({ open: destination }))
    navigationRef.dispatch(CommonActions.navigate(destination.name, destination.params));
}

/** Takes someone who has just signed in to their next step: Welcome if they are new, or else back to their task. */
export function continueSignIn(): void {
  const { returnTo = currentStack(), intent } = usePendingSignIn.getState();
  if (!useSession.getState().user?.displayName) return showStack([...returnTo, { name: 'Welcome' }]);
  forgetSignIn();
  showStack(intent && 'open' in intent ? [...returnTo, intent.open] : returnTo);
  // Should this fail, the screen shows the item unfavorited, with its button at hand.
  if (intent && 'favorite' in intent) addFavorite(intent.favorite).then(refreshQueries, refreshQueries);
}

export function continueIfSignedIn(): void {
  if (isSigningIn() && isLive()) continueSignIn();
}

export async function sendSignInMail(email: string): Promise<void> {
  const { mailboxUrl } = await requestSignIn(email);
  rememberSignIn({ mail: { email, mailboxUrl } });
}

export async function completeSignIn(proof: SignInProof): Promise<void> {
  beginSession(await verifySignIn(proof));
  continueSignIn();
}

/** Someone who backs out of sign-in goes on as a guest. */
export function abandonSignIn(): void {
  if (isLive()) return;
  forgetSignIn();
  endSession();
}
