import { deleteAccount, signOut } from '@/api/account';
import { forgetSignIn } from '@/stores/pendingSignIn';
import { endSession } from '@/stores/session';
import { useAction, type Action } from './useAction';

function leave(): void {
  forgetSignIn();
  endSession();
}

/** The device forgets the session even where the server cannot be told. */
export function useSignOut(): Action<void> {
  return useAction(() => signOut().then(leave, leave));
}

export function useDeleteAccount(): Action<void> {
  return useAction(() => deleteAccount().then(leave));
}
