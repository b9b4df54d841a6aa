import type { StateStorage } from 'zustand/middleware';

export const secureStorage: StateStorage = window.localStorage;

/** Hears of what another of the browser's tabs stores under that key. Gives the way to stop. */
export function watchSecureStorage(key: string, onChange: () => void): () => void {
  const hear = (event: StorageEvent): void => void (event.key === key && onChange());
  window.addEventListener('storage', hear);
  return () => window.removeEventListener('storage', hear);
}
