import { centerOf, milesBetween, type DiscoverItem, type Point } from '@goodround/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, Text, View } from 'react-native';
import type { Search } from '@/api/discovery';
import { AreaMap } from '@/components/map/AreaMap';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Loader } from '@/components/ui/Loader';
import type { PagedItems } from '@/hooks/usePagedList';
import { circleAt, frameAround } from '@/utils/mapFrame';
import { ResultRow } from './ResultRow';

/** The centre that the row's distance is measured to. */
function markedCenter({ areas, distanceMiles }: DiscoverItem, point: Point): Point {
  const misfit = (center: Point): number => Math.abs(milesBetween(point, center) - distanceMiles);
  return areas.map(centerOf).reduce((best, center) => (misfit(center) < misfit(best) ? center : best));
}

const keyOfCenter = ({ lat, lng }: Point): string => `${lat},${lng}`;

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

  const ranksByCenter = new Map<string, { center: Point; ranks: number[] }>();
  for (const [rank, item] of items.entries()) {
    const center = markedCenter(item, search);
    const ranks = ranksByCenter.get(keyOfCenter(center))?.ranks ?? [];
    ranksByCenter.set(keyOfCenter(center), { center, ranks: [...ranks, rank] });
  }
  const markers = [...ranksByCenter].map(([key, { center, ranks }]) => {
    const shown = ranks.includes(position) ? position : ranks[0]!;
    const others = ranks.length - 1;
    return {
      ...center,
      id: key,
      text: others > 0 ? `${shown + 1}+` : String(shown + 1),
      label: items[shown]!.name + (others > 0 ? `, and ${others} more here` : ''),
      selected: shown === position,
    };
  });

  function select(rank: number): void {
    setSelectedId(items[rank]?.id);
    setPannedTo(undefined);
    if (rank >= items.length - 2) list.loadMore();
  }

  // Each press on a shared marker moves on to the next result there.
  function pressMarker(key: string): void {
    const { ranks } = ranksByCenter.get(key)!;
    select(ranks[(ranks.indexOf(position) + 1) % ranks.length]!);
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
          markers={markers.reverse()}
          circles={selected?.areas}
          onMarkerPress={pressMarker}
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
