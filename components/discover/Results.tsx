import type { DiscoverKind, Point } from '@goodround/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useSearch } from '@/hooks/resources';
import { useRememberedPlaces, type NamedPoint } from '@/stores/places';
import { ResultRow } from './ResultRow';
import { ResultsMap } from './ResultsMap';
import { WidenButton } from './WidenButton';

const NOTHING_HERE = 'No activity here yet';

interface ResultsProps {
  place: NamedPoint;
  kind: DiscoverKind;
  showsMap: boolean;
  onSearchHere: (point: Point) => void;
}

/** Give it a key for each place, so that a new one starts unwidened. */
export function Results({ place, kind, showsMap, onSearchHere }: ResultsProps): ReactElement {
  const [widen, setWiden] = useState(0);
  const search = { kind, lat: place.lat, lng: place.lng, widen };
  const list = useSearch(search);
  const hasLoaded = list.data !== undefined;
  useEffect(() => {
    if (hasLoaded) useRememberedPlaces.setState({ lastShown: place });
  }, [hasLoaded, place]);

  const widenButton = <WidenButton widen={widen} onWiden={setWiden} />;
  const reach = widen > 0 ? `within ${widen} miles of this place` : 'this place';
  return (
    <>
      {widen > 0 && (
        <Chip
          icon="close"
          label={`Widened by ${widen} mi`}
          onPress={() => setWiden(0)}
          className="mx-4 mb-2 self-start"
        />
      )}
      {showsMap ? (
        <ResultsMap
          key={`${kind} ${widen}`}
          search={search}
          list={list}
          onSearchHere={onSearchHere}
          empty={
            <View className="gap-2 p-4">
              <Text className="text-center text-lg font-semibold text-ink">{NOTHING_HERE}</Text>
              {widenButton}
            </View>
          }
        />
      ) : (
        <PagedList
          key={kind}
          list={list}
          renderItem={(item) => <ResultRow kind={kind} item={item} />}
          header={
            list.data?.length ? (
              <Text className="px-4 text-sm text-muted">Ranked by impact, then distance</Text>
            ) : undefined
          }
          footer={<View className="gap-2 p-4">{widenButton}</View>}
          empty={
            <EmptyState icon="compass-outline" title={NOTHING_HERE} message={`No ${kind} serve ${reach}.`}>
              {widenButton}
            </EmptyState>
          }
        />
      )}
    </>
  );
}
