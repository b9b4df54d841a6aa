import { centerOf } from '@goodround/contract';
import { geoCircle, geoPath } from 'd3-geo';
import { memo, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { circleColors, type MapCircle } from '@/components/map/mapProps';
import { MILES_PER_DEGREE, type MapFrame } from '@/utils/mapFrame';
import { pixelOf, projectionOf, type Size } from './projection';

/** Its props are flat, so that a slide of one radius draws only that circle again. */
export const AreaCircle = memo(function AreaCircle({
  view,
  size,
  ...circle
}: MapCircle & { view: MapFrame; size: Size }): ReactElement {
  const projection = projectionOf(view, size);
  const outline = geoCircle()
    .center([circle.centerLng, circle.centerLat])
    .radius(circle.radiusMiles / MILES_PER_DEGREE)
    .precision(3)();
  const [cx, cy] = pixelOf(projection, centerOf(circle));
  const paint = circleColors(circle);
  return (
    <>
      <Path d={geoPath(projection).digits(1)(outline) ?? ''} strokeWidth={2} {...paint} />
      <Circle cx={cx} cy={cy} r={4} fill={paint.stroke} />
    </>
  );
});
