import type { Target } from '@goodround/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Destination } from '@/types/navigation';
import { secureStorage } from '@/utils/secureStorage';

/** What a guest was about to do. */
export type Intent = { open: Destination } | { favorite: Target };

export type SavedRoute = Destination & { key?: string };

export interface PendingSignIn {
  /** The stack of screens that led to sign-in. */
  returnTo?: SavedRoute[];
  intent?: Intent;
  /** Set once the e-mail has been asked for. */
  mail?: { email: string; mailboxUrl?: string };
  updatedAt?: number;
}

const KEPT_FOR_MS = 60 * 60 * 1000;

/** Persisted, as a phone may close the app while its owner reads the e-mail. */
export const usePendingSignIn = create<PendingSignIn>()(
  persist((): PendingSignIn => ({}), {
    name: 'pending-sign-in',
    storage: createJSONStorage(() => secureStorage),
    merge(stored) {
      const pending = (stored ?? {}) as PendingSignIn;
      return Date.now() - (pending.updatedAt ?? 0) < KEPT_FOR_MS ? pending : {};
    },
  }),
);

export function rememberSignIn(changes: PendingSignIn): void {
  usePendingSignIn.setState({ ...changes, updatedAt: Date.now() });
}

export function forgetSignIn(): void {
  usePendingSignIn.setState({}, true);
}
