import type { SignedIn, SignInProof, SignInRequested, User, UserChanges } from '@goodround/contract';
import { updateUser } from '@/stores/session';
import { api } from './client';

export function requestSignIn(email: string): Promise<SignInRequested> {
  return api.post('/auth/link', { email });
}

export function verifySignIn(proof: SignInProof): Promise<SignedIn> {
  return api.post('/auth/verify', proof);
}

export function signOut(): Promise<void> {
  return api.post('/auth/sign-out');
}

export async function refreshUser(signal?: AbortSignal): Promise<User> {
  const user = await api.get<User>('/me', undefined, { signal });
  updateUser(user);
  return user;
}

export async function editUser(changes: UserChanges): Promise<User> {
  const user = await api.patch<User>('/me', changes);
  updateUser(user);
  return user;
}

export function deleteAccount(): Promise<void> {
  return api.delete('/me');
}
