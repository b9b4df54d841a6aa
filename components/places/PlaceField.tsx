import { MAX_PLACE_TEXT_LENGTH, type Place } from '@goodround/contract';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { Platform, Pressable, ScrollView, Text, TextInput, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { usePlaceSearch, type PlaceSearch } from '@/hooks/usePlaceSearch';
import { useReveal } from '@/hooks/useReveal';
import { colors } from '@/utils/theme';

interface PlaceFieldProps {
  label: string;
  placeholder?: string;
  /** The place that was understood, shown whenever nothing is being typed. */
  value?: string;
  onPick: (place: Place) => void;
  /** Told when there comes to be, or ceases to be, text that is not yet a place. */
  onUnfinished?: (isUnfinished: boolean) => void;
  /** Beside the box, while nothing is being typed. */
  right?: ReactNode;
  /** Makes it a screen's search bar. These fill the screen below, and give way to the suggestions. */
  children?: ReactNode;
}

function Suggestions({ search }: { search: PlaceSearch }): ReactElement {
  return (
    <>
      <Notice tone="caution" message={search.problem} className="mx-4 my-2" />
      {search.suggestions.map((place) => (
        <Pressable
          key={place.label}
          role="button"
          aria-label={place.label}
          onPress={() => search.pick(place)}
          className="min-h-12 flex-row items-center gap-3 border-b border-line px-4 py-2 active:bg-line"
        >
          <Icon name="location-outline" />
          <Text className="flex-1 text-base text-ink">{place.label}</Text>
        </Pressable>
      ))}
    </>
  );
}

export function PlaceField({
  label,
  placeholder = 'ZIP code, city or county',
  value = '',
  onPick,
  onUnfinished,
  right,
  children,
}: PlaceFieldProps): ReactElement {
  const search = usePlaceSearch(onPick);
  const isTyping = search.text !== null;
  const isSuggesting = Boolean(search.text?.trim());
  const tell = useEffectEvent((isUnfinished: boolean) => onUnfinished?.(isUnfinished));
  useEffect(() => {
    if (!isSuggesting) return;
    tell(true);
    return () => tell(false);
  }, [isSuggesting]);

  const [field, reveal] = useReveal();
  const makeRoom = useEffectEvent(reveal);
  useEffect(() => {
    if (isSuggesting || value) makeRoom();
  }, [isSuggesting, search.suggestions.length, search.problem, value]);

  const box = (
    <View className="flex-row items-center gap-1">
      <View className="min-h-12 flex-1 flex-row items-center rounded-full border border-outline bg-surface pl-4">
        <Icon
          name={value && !isTyping ? 'location' : 'search'}
          color={value && !isTyping ? colors.accent.DEFAULT : undefined}
        />
        <TextInput
          aria-label={label}
          placeholder={placeholder}
          placeholderTextColor={colors.hint}
          value={search.text ?? value}
          onChangeText={search.type}
          onSubmitEditing={search.submit}
          maxLength={MAX_PLACE_TEXT_LENGTH}
          // The web selects a moment after the focus, which would swallow a first letter typed at once.
          selectTextOnFocus={!isTyping && value !== ''}
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="search"
          className="min-h-11 min-w-0 flex-1 px-2 text-[16px] text-ink web:outline-none"
        />
        {isTyping && (
          <IconButton icon="close-circle" label="Clear" color={colors.hint} onPress={search.cancel} />
        )}
      </View>
      {!isTyping && right}
    </View>
  );

  if (!children) {
    return (
      <View ref={field}>
        <Field label={label}>
          {box}
          {isTyping && (
            <View className="-mx-4">
              <Suggestions search={search} />
            </View>
          )}
        </Field>
      </View>
    );
  }
  return (
    <View className="flex-1 bg-canvas">
      <View className="px-4 pb-2 pt-3">{box}</View>
      <View className="flex-1">
        {/* Covered rather than removed, so that a keystroke never lays a long list out again. */}
        <View className="flex-1" aria-hidden={isSuggesting} style={isSuggesting && UNSEEN}>
          {children}
        </View>
        {isSuggesting && (
          <ScrollView keyboardShouldPersistTaps="handled" className="absolute inset-0 bg-canvas">
            <Suggestions search={search} />
          </ScrollView>
        )}
      </View>
    </View>
  );
}

// On the web, only this also keeps the keyboard's focus out of what is covered.
const UNSEEN = Platform.OS === 'web' ? ({ visibility: 'hidden' } as object) : undefined;
