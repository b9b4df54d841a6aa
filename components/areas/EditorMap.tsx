import { centerOf, MIN_RADIUS_MILES, type Area, type Point } from '@goodround/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AreaMap } from '@/components/map/AreaMap';
import type { AreaEditing } from '@/hooks/useAreaEditing';
import { drawableArea } from '@/utils/areaDrafts';
import { circleAt, frameAround } from '@/utils/mapFrame';

interface EditorMapProps {
  /** One for each area, with a gap where its radius cannot be drawn. */
  drawn: (Area | undefined)[];
  editing: AreaEditing;
  checkedPoint: Point | undefined;
}

/** A tap moves the open circle, or opens another where it is on that one's number. */
export function EditorMap({ drawn, editing, checkedPoint }: EditorMapProps): ReactElement {
  const { openIndex, settled } = editing;
  // The frame leaves out slides and moves, so that the map holds still and keeps its zoom.
  const frame = frameAround([
    ...settled.map((area) => drawableArea(area) ?? circleAt(centerOf(area), MIN_RADIUS_MILES)),
    ...(checkedPoint ? [circleAt(checkedPoint, 1)] : []),
  ]);
  const circles = drawn.flatMap((area, index) =>
    area ? { ...area, index, faint: index !== openIndex } : [],
  );
  const markers = circles
    .filter(({ faint }) => faint)
    .map(({ index, ...area }) => ({
      ...centerOf(area),
      id: String(index),
      text: String(index + 1),
      label: `Change ${area.label}`,
      selected: false,
      onPress: () => editing.open(index),
    }));
  return (
    <View className="h-64 overflow-hidden rounded-xl border border-line">
      <AreaMap
        label="Map of your areas"
        frame={{ ...frame, radiusMiles: frame.radiusMiles * (settled.length > 1 ? 1 : 1.25) }}
        circles={circles}
        markersAt={() => markers}
        point={checkedPoint}
        onPress={editing.moveTo}
      />
    </View>
  );
}
