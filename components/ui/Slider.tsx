import NativeSlider from '@react-native-community/slider';
import { useRef, type ReactElement } from 'react';
import { colors } from '@/utils/theme';

export interface SliderProps {
  label: string;
  /** From 0 to 1. */
  position: number;
  /** What the position stands for, for a screen reader. */
  valueText: string;
  onSlide: (position: number) => void;
  onRelease: (position: number) => void;
}

export function Slider({ label, position, valueText, onSlide, onRelease }: SliderProps): ReactElement {
  const isHeld = useRef(false);

  function release(at: number): void {
    isHeld.current = false;
    onRelease(at);
  }

  return (
    <NativeSlider
      accessibilityLabel={label}
      aria-valuetext={valueText}
      value={position}
      onSlidingStart={() => (isHeld.current = true)}
      // A screen reader changes the value with no slide to complete.
      onValueChange={(at) => (isHeld.current ? onSlide(at) : release(at))}
      onSlidingComplete={release}
      minimumTrackTintColor={colors.accent.DEFAULT}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent.DEFAULT}
      style={{ height: 44, flex: 1 }}
    />
  );
}
