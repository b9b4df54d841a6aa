import type { ProfileKind, SignedIn, User } from '@goodround/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secureStorage, watchSecureStorage } from '@/utils/secureStorage';

interface SessionState {
  token: string | null;
  user: User | null;
  /** The server has refused the token. The user is kept meanwhile, and with them any half-typed form. */
  expired: boolean;
}

const STORAGE_KEY = 'session';
const GUEST: SessionState = { token: null, user: null, expired: false };

export const useSession = create<SessionState>()(
  persist(() => GUEST, {
    name: STORAGE_KEY,
    storage: createJSONStorage(() => secureStorage),
    partialize: ({ token, user }) => ({ token, user }),
    merge(stored, current) {
      const session = { ...current, ...(stored as Partial<SessionState>) };
      return { ...session, expired: current.expired && session.token === current.token };
    },
  }),
);

/** Takes on a session begun or ended in another tab, as by the e-mail's link. Gives the way to stop. */
export function followOtherTabs(onChange: () => void): () => void {
  return watchSecureStorage(STORAGE_KEY, async () => {
    await useSession.persist.rehydrate();
    onChange();
  });
}

export function beginSession({ sessionToken, user }: SignedIn): void {
  useSession.setState({ token: sessionToken, user, expired: false });
}

export function endSession(): void {
  useSession.setState(GUEST);
}

/** Ignores an answer that arrives after its user has gone. */
export function updateUser(user: User): void {
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
}

/** Whether someone is signed in, with a token that the server has not refused. */
export function isLive({ user, expired } = useSession.getState()): boolean {
  return user !== null && !expired;
}

/** Null for a guest. */
export function useUser(): User | null {
  return useSession((session) => session.user);
}

export function useOwnProfileId(kind: ProfileKind): string | undefined {
  return useUser()?.[`${kind}Id`] ?? undefined;
}
