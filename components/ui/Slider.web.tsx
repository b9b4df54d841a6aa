import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { colors } from '@/utils/theme';
import type { SliderProps } from './Slider';

/** The browser's own, since the library's takes a scroll that begins on it for a slide, and ignores the keyboard. */
export function Slider({ label, position, valueText, onSlide, onRelease }: SliderProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  const startedAt = useRef(position);
  useEffect(() => void (input.current!.valueAsNumber = position), [position]);

  // React's `onChange` comes on every move, and only the browser's own event on release.
  const release = useEffectEvent(onRelease);
  useEffect(() => {
    const range = input.current!;
    range.onchange = () => release(range.valueAsNumber);
  }, []);

  // The browser cancels a touch that turns out to be a scroll, after it has moved the thumb.
  function putBack(): void {
    input.current!.valueAsNumber = startedAt.current;
    onRelease(startedAt.current);
  }

  return (
    <input
      ref={input}
      type="range"
      max={1}
      step="any"
      aria-label={label}
      aria-valuetext={valueText}
      onInput={(event) => onSlide(event.currentTarget.valueAsNumber)}
      onPointerDown={() => (startedAt.current = position)}
      onPointerCancel={putBack}
      className="h-11 min-w-0 flex-1"
      style={{ accentColor: colors.accent.DEFAULT }}
    />
  );
}
