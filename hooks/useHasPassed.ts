import { useEffect, useState } from 'react';

const LONGEST_TIMER_MS = 2 ** 31 - 1;

/** Turns true at that instant, while the screen is open. */
export function useHasPassed(instant: string): boolean {
  const [now, setNow] = useState(Date.now);
  const at = new Date(instant).getTime();
  useEffect(() => {
    if (now >= at) return;
    const timer = setTimeout(() => setNow(Date.now()), Math.min(at - Date.now(), LONGEST_TIMER_MS));
    return () => clearTimeout(timer);
  }, [at, now]);
  return now >= at;
}
