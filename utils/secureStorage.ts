import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

/** Reads are synchronous, so the first screen already knows who is signed in. */
export const secureStorage: StateStorage = {
  getItem: (key) => SecureStore.getItem(key),
  setItem: (key, value) => SecureStore.setItem(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};

/** Nothing but the app writes to a phone's store, so there is nothing to hear. */
export function watchSecureStorage(_key: string, _onChange: () => void): () => void {
  return () => {};
}
