import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/** Sends a request under a key that it keeps until it succeeds, so that a retry after a lost reply is not done twice. */
export function useIdempotencyKey(): <Result>(
  request: unknown,
  send: (key: string) => Promise<Result>,
) => Promise<Result> {
  const unanswered = useRef(new Map<string, string>());
  return async (input, send) => {
    const request = JSON.stringify(input);
    const key = unanswered.current.get(request) ?? randomUUID();
    unanswered.current.set(request, key);
    const result = await send(key);
    unanswered.current.delete(request);
    return result;
  };
}
