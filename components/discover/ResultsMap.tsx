import type { Area, DiscoverItem, Point } from '@goodround/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, Text, View } from 'react-native';
import type { Search } from '@/api/discovery';
import { AreaMap } from '@/components/map/AreaMap';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Loader } from '@/components/ui/Loader';
import type { PagedItems } from '@/hooks/usePagedList';
import { circleAt, frameAround } from '@/utils/mapFrame';
import { resultMarkers } from './resultMarkers';
import { ResultRow } from './ResultRow';

// Later pages do not move the map, and the nearest view still holds a few towns' names.
const RESULTS_FRAMED = 20;
const LEAST_MILES = 8;
// Kept for the result below the map, whatever it needs, so that a taller one does not resize the map.
const RESULT_HEIGHT = 184;

interface ResultsMapProps {
  search: Search;
  list: PagedItems<DiscoverItem>;
  /** Shown under the map where there are no results. */
  empty: ReactNode;
  onSearchHere: (point: Point) => void;
}

export function ResultsMap({ search, list, empty, onSearchHere }: ResultsMapProps): ReactElement {
  const items = list.data ?? [];
  const [selectedId, setSelectedId] = useState<string>();
  const [pannedTo, setPannedTo] = useState<Point>();
  const [framedAreas, setFramedAreas] = useState<Area[]>();
  const [room, setRoom] = useState(RESULT_HEIGHT);
  const position = Math.max(
    0,
    items.findIndex(({ id }) => id === selectedId),
  );
  const selected = items[position];

  function select(rank: number): void {
    setSelectedId(items[rank]?.id);
    if (rank >= items.length - 2) list.loadMore();
  }

  // Only the arrows move the map, so that a marker stays under the finger for its next tap.
  function stepTo(rank: number): void {
    select(rank);
    setFramedAreas(items[rank]?.areas);
    setPannedTo(undefined);
  }

  const distances = items.slice(0, RESULTS_FRAMED).map(({ distanceMiles }) => distanceMiles);
  const miles = items.length > 0 ? Math.max(LEAST_MILES, ...distances) : Math.max(25, search.widen);
  const frame = frameAround(framedAreas ? [circleAt(search, 0), ...framedAreas] : [circleAt(search, miles)]);
  return (
    <ScrollView
      contentContainerClassName="grow"
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setRoom(layout.height)}
    >
      <View className="min-h-36 border-y border-line" style={{ height: room - RESULT_HEIGHT }}>
        <AreaMap
          label="Map of the results"
          frame={frame}
          point={search}
          markersAt={(scale) =>
            resultMarkers({ items, searched: search, selectedRank: position, select }, scale)
          }
          circles={selected?.areas}
          onPanned={setPannedTo}
        />
        {pannedTo && (
          <Button
            compact
            icon="search"
            label="Search here"
            onPress={() => onSearchHere(pannedTo)}
            className="absolute top-5 self-center"
          />
        )}
      </View>
      <View className="grow bg-surface">
        <Loader query={list}>
          {() =>
            !selected ? (
              empty
            ) : (
              <>
                <View className="flex-row items-center px-2">
                  <IconButton
                    icon="chevron-back"
                    label="Previous result"
                    disabled={position === 0}
                    onPress={() => stepTo(position - 1)}
                  />
                  <Text className="flex-1 text-center text-sm text-muted">
                    {`Rank ${position + 1} of ${items.length}${list.hasMore ? '+' : ''}`}
                  </Text>
                  <IconButton
                    icon="chevron-forward"
                    label="Next result"
                    disabled={position === items.length - 1}
                    onPress={() => stepTo(position + 1)}
                  />
                </View>
                <ResultRow kind={search.kind} item={selected} />
              </>
            )
          }
        </Loader>
      </View>
    </ScrollView>
  );
}
