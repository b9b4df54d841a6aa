import type { Point } from '@goodround/contract';
import { useDeferredValue, useMemo, useState, type PointerEvent, type ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import type { AreaMapProps } from '@/components/map/mapProps';
import { MarkerFace, PointFace } from '@/components/map/MarkerFace';
import { IconButton } from '@/components/ui/IconButton';
import type { MapFrame } from '@/utils/mapFrame';
import { AreaCircle } from './AreaCircle';
import { BaseMap } from './BaseMap';
import { milesPerPixel, pixelOf, pointAt, projectionOf, type Size } from './projection';

const TAP_SLOP = 6;
const ZOOM_RANGE_MILES = { min: 1, max: 2500 };
const MARKER_SIZE = 44;

interface Drag {
  startX: number;
  startY: number;
  x: number;
  y: number;
}

/** The web's map, drawn from bundled outlines with no tiles. A drag slides the picture, and its end redraws it. */
export function OutlineMap({
  label,
  frame,
  circles = [],
  markersAt,
  point,
  fixed,
  ...events
}: AreaMapProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [drag, setDrag] = useState<Drag>();
  const [moved, setMoved] = useState<{ from: MapFrame; to: MapFrame }>();
  const {
    center: { lat, lng },
    radiusMiles,
  } = frame;
  // Redrawing the outlines is slow, and must not hold up the change that moved the frame.
  const asked = useDeferredValue(
    useMemo(() => ({ center: { lat, lng }, radiusMiles }), [lat, lng, radiusMiles]),
  );
  const view = moved?.from === asked ? moved.to : asked;
  const projection = projectionOf(view, size);

  function zoom(factor: number): void {
    const miles = Math.min(ZOOM_RANGE_MILES.max, Math.max(ZOOM_RANGE_MILES.min, view.radiusMiles * factor));
    setMoved({ from: asked, to: { ...view, radiusMiles: miles } });
  }

  function begin(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    setDrag({ startX: event.clientX, startY: event.clientY, x: 0, y: 0 });
  }

  function follow({ clientX, clientY }: PointerEvent): void {
    setDrag((held) => held && { ...held, x: clientX - held.startX, y: clientY - held.startY });
  }

  function end({ clientX, clientY, currentTarget }: PointerEvent): void {
    setDrag(undefined);
    if (!drag) return;
    const [x, y] = [clientX - drag.startX, clientY - drag.startY];
    const { left, top } = currentTarget.getBoundingClientRect();
    if (Math.hypot(x, y) < TAP_SLOP)
      return events.onPress?.(pointAt(projection, clientX - left, clientY - top));
    const center = pointAt(projection, size.width / 2 - x, size.height / 2 - y);
    setMoved({ from: asked, to: { ...view, center } });
    events.onPanned?.(center);
  }

  function placed(at: Point): { left: number; top: number } {
    const [x, y] = pixelOf(projection, at);
    return { left: x + (drag?.x ?? 0) - MARKER_SIZE / 2, top: y + (drag?.y ?? 0) - MARKER_SIZE / 2 };
  }

  const gestures = {
    onPointerDown: begin,
    onPointerMove: follow,
    onPointerUp: end,
    onPointerCancel: () => setDrag(undefined),
  };
  const isInView = (at: Point): boolean => {
    const [x, y] = pixelOf(projection, at);
    return x >= 0 && x <= size.width && y >= 0 && y <= size.height;
  };
  return (
    <View
      className="absolute inset-0 overflow-hidden bg-map-water"
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
    >
      {size.width > 0 && (
        <>
          <div
            role="img"
            aria-label={label}
            style={fixed ? undefined : { touchAction: 'none', userSelect: 'none', cursor: 'grab' }}
            {...(!fixed && gestures)}
          >
            <Svg width={size.width} height={size.height}>
              <G transform={`translate(${drag?.x ?? 0} ${drag?.y ?? 0})`}>
                <BaseMap view={view} size={size} />
                {circles.map((circle, index) => (
                  <AreaCircle key={index} {...circle} view={view} size={size} />
                ))}
              </G>
            </Svg>
          </div>
          {point && (
            <View
              className="pointer-events-none absolute h-11 w-11 items-center justify-center"
              style={placed(point)}
            >
              <PointFace />
            </View>
          )}
          {markersAt?.(milesPerPixel(view, size))
            .filter(isInView)
            .map((marker) => (
              <Pressable
                key={marker.id}
                role="button"
                aria-label={marker.label}
                onPress={marker.onPress}
                className={`absolute h-11 w-11 items-center justify-center ${marker.selected ? 'z-20' : ''}`}
                style={placed(marker)}
              >
                <MarkerFace {...marker} />
              </Pressable>
            ))}
        </>
      )}
      {!fixed && (
        <View className="absolute right-2 top-2 z-30 rounded-xl border border-line bg-surface">
          <IconButton icon="add" label="Zoom in" onPress={() => zoom(1 / 2)} />
          <IconButton icon="remove" label="Zoom out" onPress={() => zoom(2)} />
        </View>
      )}
      <Text className="pointer-events-none absolute left-0 top-0 bg-surface px-1 text-[10px] text-muted">
        GeoNames · US Census
      </Text>
    </View>
  );
}
