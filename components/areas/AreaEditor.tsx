import { centerOf, MAX_AREAS, milesBetween, type Place, type Point } from '@goodround/contract';
import { startTransition, useEffect, useRef, useState, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { namePoint } from '@/api/discovery';
import { AreaMap } from '@/components/map/AreaMap';
import { PlaceField } from '@/components/places/PlaceField';
import { FieldError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { useCoverage } from '@/hooks/useCoverage';
import { areaOfPlace, drawableArea, type AreaDraft } from '@/utils/areaDrafts';
import { circleAt, frameAround } from '@/utils/mapFrame';
import { AreaCard } from './AreaCard';
import { AreaChips } from './AreaChips';
import { ReachCheck } from './ReachCheck';

interface AreaEditorProps {
  areas: AreaDraft[];
  onChange: (areas: AreaDraft[]) => void;
  /** With one circle, as on a campaign, a new place replaces it. */
  single?: boolean;
  error?: string;
  /** Given a reason not to save yet, or none. */
  onHold: (reason: string | undefined) => void;
}

const PLACE_NAME = /, [A-Z]{2}( \d{5})?$|^Point on the map$/;

export function AreaEditor({ areas, onChange, single, error, onHold }: AreaEditorProps): ReactElement {
  const [openIndex, setOpenIndex] = useState(0);
  const [slidingMiles, setSlidingMiles] = useState<number>();
  const [checkedPlace, setCheckedPlace] = useState<Place>();
  const latestAreas = useRef(areas);
  useEffect(() => void (latestAreas.current = areas));

  const drawable = areas.flatMap((draft, index) => {
    const area = drawableArea(draft);
    return area ? [{ area, index }] : [];
  });
  const live = drawable.map(({ area, index }) =>
    index === openIndex && slidingMiles ? { ...area, radiusMiles: slidingMiles } : area,
  );
  const coverage = useCoverage(live);
  const open = areas[openIndex];

  function change(changes: Partial<AreaDraft>): void {
    setSlidingMiles(undefined);
    onChange(areas.map((area, at) => (at === openIndex ? { ...area, ...changes } : area)));
  }

  function add(place: Place): void {
    const kept = single ? [] : areas;
    onChange([...kept, areaOfPlace(place)]);
    setOpenIndex(kept.length);
  }

  function remove(): void {
    onChange(areas.filter((_, at) => at !== openIndex));
    setOpenIndex(Math.max(0, openIndex - 1));
  }

  // A place's name would no longer be true of it, but a name of the owner's own stays.
  async function moveTo(point: Point): Promise<void> {
    const oldLabel = open?.label;
    change({ centerLat: point.lat, centerLng: point.lng });
    if (!PLACE_NAME.test(oldLabel ?? '')) return;
    const label = await namePoint(point);
    const isMoved = (area: AreaDraft): boolean =>
      area.label === oldLabel && milesBetween(point, centerOf(area)) === 0;
    onChange(latestAreas.current.map((area) => (isMoved(area) ? { ...area, label } : area)));
  }

  // The frame leaves out a slide under way, so that the map holds still while the circle grows.
  const framed = [...drawable.map(({ area }) => area), ...(checkedPlace ? [circleAt(checkedPlace, 1)] : [])];
  const frame = frameAround(framed.length > 0 ? framed : areas.map((area) => circleAt(centerOf(area), 10)));
  return (
    <View className="gap-3">
      {single || areas.length < MAX_AREAS ? (
        <PlaceField
          label={
            single
              ? 'Move it to another place'
              : areas.length > 0
                ? 'Add another place'
                : 'Add a place you serve'
          }
          onPick={add}
          onUnfinished={(isUnfinished) =>
            onHold(isUnfinished ? 'Choose the place that you typed from its list, or clear it.' : undefined)
          }
        />
      ) : (
        <Notice
          message={`That is the most areas a profile can have: ${MAX_AREAS}. Remove one to add another.`}
        />
      )}
      {!open ? (
        <FieldError error={error} />
      ) : (
        <>
          <View className="h-64 overflow-hidden rounded-xl border border-line">
            <AreaMap
              label="Map of your areas"
              frame={{ ...frame, radiusMiles: frame.radiusMiles * 1.25 }}
              circles={live.map((area, at) => ({ ...area, faint: drawable[at]?.index !== openIndex }))}
              point={checkedPlace}
              onPress={moveTo}
            />
          </View>
          <Text className="text-sm text-muted">
            Tap the map to move the circle. Its center is public, so keep it off a private address.
          </Text>
          <AreaCard
            key={openIndex}
            area={open}
            slidingMiles={slidingMiles}
            // The thumb moves at once, and the circle and the words follow without holding it up.
            onSlide={(miles) => startTransition(() => setSlidingMiles(miles))}
            onChange={change}
            onRemove={single ? undefined : remove}
          />
          <Notice message={coverage?.summary} />
          <Notice tone="caution" message={coverage?.warnings.map(({ message }) => message).join('\n')} />
          {areas.length > 1 && <AreaChips areas={areas} openIndex={openIndex} onOpen={setOpenIndex} />}
          {live.length > 0 && <ReachCheck areas={live} place={checkedPlace} onPick={setCheckedPlace} />}
        </>
      )}
    </View>
  );
}
