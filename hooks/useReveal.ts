import { createContext, use, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** Given by a scrolling screen: brings one of its parts to the top. */
export const RevealContext = createContext<(part: View) => void>(() => {});

/** For a part whose answer appears below it, where the keyboard or the screen's buttons would hide it. */
export function useReveal(): [part: RefObject<View | null>, reveal: () => void] {
  const part = useRef<View>(null);
  const scrollTo = use(RevealContext);
  return [part, () => void (part.current && scrollTo(part.current))];
}
