import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

export interface IdempotencyKeys {
  /** The same key for as long as the request is the same, so that a retry is not carried out twice. */
  keyFor: (request: unknown) => string;
  /** Call once the outcome is known: the next request is a new one, even if it reads the same. */
  renew: () => void;
}

export function useIdempotencyKey(): IdempotencyKeys {
  const last = useRef<{ request: string; key: string }>(undefined);
  return {
    keyFor(input) {
      const request = JSON.stringify(input);
      if (last.current?.request !== request) last.current = { request, key: randomUUID() };
      return last.current.key;
    },
    renew() {
      last.current = undefined;
    },
  };
}
