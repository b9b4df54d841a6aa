import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { messageOf } from '@/api/apiError';
import { refreshQueries } from '@/api/queryCache';

export interface Action<Input> {
  /** Does nothing while an earlier run awaits its answer. */
  run: (input: Input) => void;
  /** Stays true after a success until the screen shows the change. */
  busy: boolean;
  /** What a busy run was given, for showing its outcome early. */
  pendingInput: Input | undefined;
  /** Why the last run failed, in words to show. */
  error: string | undefined;
  /** The same failure, as it was thrown. */
  failure: Error | null;
  reset: () => void;
}

/** Changes something on the server, then refreshes what is on screen. */
export function useAction<Input = void, Result = unknown>(
  act: (input: Input) => Promise<Result>,
  onDone?: (result: Result) => void,
): Action<Input> {
  const running = useRef(false);
  const { mutate, isPending, variables, error, reset } = useMutation({
    mutationFn: async (input: Input) => {
      try {
        return await act(input);
      } finally {
        running.current = false;
      }
    },
    onSuccess(result) {
      onDone?.(result);
      return refreshQueries();
    },
    // A refusal often means that the screen was out of date.
    onError: () => void refreshQueries(),
  });

  function run(input: Input): void {
    if (running.current) return;
    running.current = true;
    mutate(input);
  }

  return {
    run,
    busy: isPending,
    pendingInput: isPending ? variables : undefined,
    error: error ? messageOf(error) : undefined,
    failure: error,
    reset,
  };
}
