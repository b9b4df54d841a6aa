import { check, MAX_RADIUS_MILES, MIN_RADIUS_MILES } from '@goodround/contract';
import { areaSchema } from '@goodround/contract/schemas';
import Slider from '@react-native-community/slider';
import { useRef, type ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import { FieldError } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { drawableArea, type AreaDraft } from '@/utils/areaDrafts';
import { colors } from '@/utils/theme';

// The slider runs on the logarithm, so that the small radii that most groups want get most of its length.
const SLIDER = { minimumValue: Math.log(MIN_RADIUS_MILES), maximumValue: Math.log(MAX_RADIUS_MILES) };
const milesAt = (position: number): number => Math.round(Math.exp(position));

interface AreaCardProps {
  area: AreaDraft;
  isOpen: boolean;
  /** The radius under the finger, while the slider is held. */
  slidingMiles?: number;
  warning?: string;
  onOpen: () => void;
  onSlide: (miles: number) => void;
  onChange: (changes: Partial<AreaDraft>) => void;
  onRemove?: () => void;
}

export function AreaCard({
  area,
  isOpen,
  slidingMiles,
  warning,
  onOpen,
  onSlide,
  onChange,
  onRemove,
}: AreaCardProps): ReactElement {
  const faults = check(areaSchema, area).fields ?? {};
  const miles = slidingMiles ?? area.radiusMiles;
  const isHeld = useRef(false);

  function commit(position: number): void {
    isHeld.current = false;
    onChange({ radiusMiles: milesAt(position) });
  }

  return (
    <View className={`rounded-xl border ${isOpen ? 'border-accent' : 'border-line bg-card'}`}>
      <View className="flex-row items-center pr-1">
        <Pressable
          role="button"
          aria-expanded={isOpen}
          onPress={onOpen}
          className="min-h-12 flex-1 flex-row items-center gap-2 py-2 pl-3 active:opacity-70"
        >
          <Icon name={isOpen ? 'radio-button-on' : 'ellipse-outline'} color={colors.accent.DEFAULT} />
          <Text className="flex-1 text-base font-semibold text-ink">{area.label}</Text>
          <Text className="pr-2 text-sm text-muted">{miles} mi</Text>
        </Pressable>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            label={`Remove ${area.label}`}
            color={colors.muted}
            onPress={onRemove}
          />
        )}
      </View>
      <Notice tone="caution" message={warning} className="mx-3 mb-3" />
      {(isOpen || Object.keys(faults).length > 0) && (
        <View className="gap-2 px-3 pb-3">
          {isOpen && (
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
              style={{ height: 44 }}
            />
          )}
          <View className="flex-row gap-3">
            <TextField
              label="Area name"
              value={area.label}
              onChangeText={(label) => onChange({ label })}
              className="flex-[3]"
            />
            <TextField
              label="Radius (mi)"
              inputMode="numeric"
              value={String(miles)}
              onChangeText={(radiusMiles) => onChange({ radiusMiles })}
              className="flex-[2]"
            />
          </View>
          <FieldError error={faults.radiusMiles ?? faults.label} />
        </View>
      )}
    </View>
  );
}
