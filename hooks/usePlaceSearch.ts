import type { Place, PlaceAnswer } from '@goodround/contract';
import { keepPreviousData, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { messageOf } from '@/api/apiError';
import { findPlace } from '@/api/discovery';
import { queryClient } from '@/api/queryCache';

export interface PlaceSearch {
  /** Null while nothing is being typed. */
  text: string | null;
  suggestions: Place[];
  /** Why the text is not a place, once that is worth saying. */
  problem: string | undefined;
  type: (text: string) => void;
  submit: () => void;
  pick: (place: Place) => void;
  cancel: () => void;
}

function lookUp(text: string): UseQueryOptions<PlaceAnswer> {
  return {
    queryKey: ['places', text.trim()],
    queryFn: () => findPlace(text.trim()),
    staleTime: Infinity,
    gcTime: 60_000,
    retry: false,
    networkMode: 'always',
    refetchOnReconnect: true,
    meta: { persist: false },
  };
}

/** Suggests as someone types, and takes the text itself only where the server is certain of it. */
export function usePlaceSearch(onPick: (place: Place) => void): PlaceSearch {
  const [text, setText] = useState<string | null>(null);
  const [submitted, setSubmitted] = useState(false);
  const edits = useRef(0);
  const hasText = Boolean(text?.trim());
  const { data, error, isPlaceholderData } = useQuery({
    ...lookUp(text ?? ''),
    enabled: hasText,
    placeholderData: hasText ? keepPreviousData : undefined,
  });

  function type(next: string | null): void {
    edits.current++;
    setText(next);
    setSubmitted(false);
  }

  function pick(place: Place): void {
    type(null);
    Keyboard.dismiss();
    onPick(place);
  }

  async function submit(): Promise<void> {
    if (!text?.trim()) return;
    const edit = edits.current;
    const answer = await queryClient.fetchQuery(lookUp(text)).catch(() => undefined);
    if (edit !== edits.current) return;
    if (answer?.match) pick(answer.match);
    else setSubmitted(true);
  }

  const suggestions = hasText && data ? [...(data.match ? [data.match] : []), ...data.choices] : [];
  const isWorthSaying = !isPlaceholderData && (submitted || suggestions.length === 0);
  const problem = error ? messageOf(error) : hasText && isWorthSaying ? data?.message : undefined;
  return { text, suggestions, problem, type, submit, pick, cancel: () => type(null) };
}
