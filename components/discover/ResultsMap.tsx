import type { DiscoverItem, Point } from '@goodround/contract';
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
  const position = items.findIndex(({ id }) => id === selectedId);
  const selected = items[position];

  function select(rank: number): void {
    setSelectedId(items[rank]?.id);
    setPannedTo(undefined);
    if (rank >= items.length - 2) list.loadMore();
  }

  const farthest = Math.max(3, ...items.map(({ distanceMiles }) => distanceMiles));
  const frame = selected
    ? frameAround([circleAt(search, 0), ...selected.areas])
    : frameAround([circleAt(search, items.length > 0 ? farthest : Math.max(25, search.widen))]);
  return (
    <ScrollView contentContainerClassName="grow">
      <View className="min-h-60 flex-1 border-y border-line">
        <AreaMap
          label="Map of the results"
          frame={frame}
          point={search}
          markersAt={(miles) =>
            resultMarkers({ items, searched: search, selectedRank: position, select }, miles)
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
            className="absolute top-3 self-center"
          />
        )}
      </View>
      <View className="bg-surface">
        <Loader query={list}>
          {() =>
            items.length === 0 ? (
              empty
            ) : (
              <>
                {selected && <ResultRow kind={search.kind} item={selected} />}
                <View className="flex-row items-center px-2">
                  <IconButton
                    icon="chevron-back"
                    label="Previous result"
                    disabled={position < 0}
                    onPress={() => select(position - 1)}
                  />
                  <Text className="flex-1 text-center text-sm text-muted">
                    {selected
                      ? `Rank ${position + 1} of ${items.length}${list.hasMore ? '+' : ''}`
                      : 'Tap a marker to see the area it serves'}
                  </Text>
                  <IconButton
                    icon="chevron-forward"
                    label="Next result"
                    disabled={position === items.length - 1}
                    onPress={() => select(position + 1)}
                  />
                </View>
              </>
            )
          }
        </Loader>
      </View>
    </ScrollView>
  );
}
