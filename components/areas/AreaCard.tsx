import { MAX_RADIUS_MILES, MIN_RADIUS_MILES } from '@goodround/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Slider } from '@/components/ui/Slider';
import { TextField } from '@/components/ui/TextField';
import { drawableArea, faultIn, type AreaDraft } from '@/utils/areaDrafts';
import { colors } from '@/utils/theme';

// The slider runs on the logarithm, so that the small radii that most groups want get most of its length.
const RANGE = MAX_RADIUS_MILES / MIN_RADIUS_MILES;
const positionOf = (miles: number): number => Math.log(miles / MIN_RADIUS_MILES) / Math.log(RANGE);
const milesAt = (position: number): number => Math.round(MIN_RADIUS_MILES * RANGE ** position);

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
  return (
    <View className="gap-2 rounded-xl border border-line p-3 pt-1">
      <View className="flex-row items-center gap-2">
        <Slider
          label="Radius"
          position={positionOf(drawableArea(area)?.radiusMiles ?? MIN_RADIUS_MILES)}
          valueText={`${miles} miles`}
          onSlide={(position) => onSlide(milesAt(position))}
          onRelease={(position) => onChange({ radiusMiles: milesAt(position) })}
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
