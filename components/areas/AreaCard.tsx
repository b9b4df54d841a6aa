import { MAX_RADIUS_MILES, MIN_RADIUS_MILES } from '@goodround/contract';
import Slider from '@react-native-community/slider';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { drawableArea, faultIn, type AreaDraft } from '@/utils/areaDrafts';
import { colors } from '@/utils/theme';

// The slider runs on the logarithm, so that the small radii that most groups want get most of its length.
const SLIDER = { minimumValue: Math.log(MIN_RADIUS_MILES), maximumValue: Math.log(MAX_RADIUS_MILES) };
const milesAt = (position: number): number => Math.round(Math.exp(position));

interface AreaCardProps {
  area: AreaDraft;
  /** The radius under the finger, while the slider is held. */
  slidingMiles?: number;
  onSlide: (miles: number) => void;
  onChange: (changes: Partial<AreaDraft>) => void;
  onRemove?: () => void;
}

/** The radius and name of the circle being edited. */
export function AreaCard({ area, slidingMiles, onSlide, onChange, onRemove }: AreaCardProps): ReactElement {
  const miles = slidingMiles ?? area.radiusMiles;
  const isHeld = useRef(false);

  function commit(position: number): void {
    isHeld.current = false;
    onChange({ radiusMiles: milesAt(position) });
  }

  return (
    <View className="gap-2 rounded-xl border border-line p-3 pt-1">
      <View className="flex-row items-center gap-2">
        <Slider
          {...SLIDER}
          accessibilityLabel="Radius"
          aria-valuenow={Number(miles) || MIN_RADIUS_MILES}
          aria-valuemin={MIN_RADIUS_MILES}
          aria-valuemax={MAX_RADIUS_MILES}
          value={Math.log(drawableArea(area)?.radiusMiles ?? MIN_RADIUS_MILES)}
          onSlidingStart={() => (isHeld.current = true)}
          // A screen reader changes the value with no slide to complete.
          onValueChange={(position) => (isHeld.current ? onSlide(milesAt(position)) : commit(position))}
          onSlidingComplete={commit}
          minimumTrackTintColor={colors.accent.DEFAULT}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.accent.DEFAULT}
          style={{ height: 44, flex: 1 }}
        />
        {onRemove && (
          <IconButton
            icon="trash-outline"
            label={`Remove ${area.label}`}
            color={colors.muted}
            onPress={onRemove}
            className="-mr-2"
          />
        )}
      </View>
      <View className="flex-row items-end gap-3">
        <TextField
          label="Area name"
          value={area.label}
          onChangeText={(label) => onChange({ label })}
          className="flex-[7]"
        />
        <TextField
          label="Radius (mi)"
          inputMode="numeric"
          value={String(miles)}
          onChangeText={(radiusMiles) => onChange({ radiusMiles })}
          className="flex-[3]"
        />
      </View>
      <FieldError error={faultIn(area)} />
    </View>
  );
}
