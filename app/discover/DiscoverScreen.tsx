import { useLayoutEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Results } from '@/components/discover/Results';
import { PlaceField } from '@/components/places/PlaceField';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Spinner } from '@/components/ui/Spinner';
import { useDiscoverPlace } from '@/hooks/useDiscoverPlace';
import { useCurrentSearch } from '@/stores/places';
import type { TabProps } from '@/types/navigation';
import { colors } from '@/utils/theme';

const KINDS = [
  { value: 'nonprofits', label: 'Nonprofits' },
  { value: 'sponsors', label: 'Sponsors' },
  { value: 'campaigns', label: 'Campaigns' },
] as const;

export function DiscoverScreen({ navigation }: TabProps<'Discover'>): ReactElement {
  const { place, chooseTyped, choosePoint, locate, locationFailed } = useDiscoverPlace();
  const kind = useCurrentSearch((search) => search.kind ?? 'nonprofits');
  const [showsMap, setShowsMap] = useState(false);
  const hasPlace = Boolean(place);

  useLayoutEffect(() => {
    const toggle = (
      <Button
        compact
        variant="plain"
        icon={showsMap ? 'list' : 'map-outline'}
        label={showsMap ? 'List' : 'Map'}
        onPress={() => setShowsMap(!showsMap)}
      />
    );
    navigation.setOptions({ headerRight: () => hasPlace && toggle });
  }, [navigation, showsMap, hasPlace]);

  return (
    <PlaceField
      label="Location"
      value={place?.label}
      onPick={chooseTyped}
      right={
        hasPlace && (
          <IconButton
            icon="navigate-outline"
            label="Use my location"
            color={colors.accent.DEFAULT}
            onPress={locate}
          />
        )
      }
    >
      <View className="gap-2 px-4 pb-2">
        <Notice
          tone="caution"
          message={locationFailed ? 'Your location is not available. Type a ZIP code or city instead.' : null}
        />
        <Segments
          label="What to find"
          options={KINDS}
          value={kind}
          onChange={(next) => useCurrentSearch.setState({ kind: next })}
        />
      </View>
      {place && (
        <Results
          key={`${place.lat},${place.lng}`}
          place={place}
          kind={kind}
          showsMap={showsMap}
          onSearchHere={choosePoint}
        />
      )}
      {place === undefined && <Spinner />}
      {place === null && (
        <Screen canvas flush>
          <EmptyState
            icon="location-outline"
            title="Who serves your neighborhood?"
            message="Type a ZIP code or city to find local nonprofits, and the businesses that back them."
          >
            <Button icon="navigate-outline" label="Use my location" variant="secondary" onPress={locate} />
          </EmptyState>
        </Screen>
      )}
    </PlaceField>
  );
}
