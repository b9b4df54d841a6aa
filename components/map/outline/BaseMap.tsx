import { milesBetween } from '@goodround/contract';
import { geoPath, type GeoProjection } from 'd3-geo';
import { memo, type ReactElement } from 'react';
import { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { MILES_PER_DEGREE, type MapFrame } from '@/utils/mapFrame';
import { colors } from '@/utils/theme';
import { counties, states, towns, type Outline } from './atlas';
import { pixelOf, projectionOf, type Size } from './projection';

const COUNTIES_WITHIN_MILES = 250;
const MAX_LABELS = 24;
const LABEL = { fontSize: 11, fontFamily: 'sans-serif', textAnchor: 'middle' } as const;

interface Label {
  name: string;
  x: number;
  y: number;
}

/** The largest towns in view whose names do not run into each other. */
function labelsIn(projection: GeoProjection, view: MapFrame, { width, height }: Size): Label[] {
  const labels: Label[] = [];
  const latitudeSpan = (view.radiusMiles * Math.max(1, height / width) * 1.3) / MILES_PER_DEGREE;
  for (const [name, lat, lng] of towns) {
    if (labels.length === MAX_LABELS) break;
    if (Math.abs(lat - view.center.lat) > latitudeSpan) continue;
    const [x, y] = pixelOf(projection, { lat, lng });
    const isInView = x > name.length * 3 && x < width - name.length * 3 && y > 8 && y < height - 18;
    const isClear = (other: Label): boolean =>
      Math.abs(other.y - y) > 30 || Math.abs(other.x - x) > (other.name + name).length * 3.5 + 12;
    if (isInView && labels.every(isClear)) labels.push({ name, x, y });
  }
  return labels;
}

/** Land, borders and town names. It is drawn again only when the view moves. */
export const BaseMap = memo(function BaseMap({ view, size }: { view: MapFrame; size: Size }): ReactElement {
  const projection = projectionOf(view, size);
  const path = geoPath(projection).digits(1);
  const draw = (outlines: Outline[]): string =>
    outlines
      .filter(
        ({ center, radiusMiles }) => milesBetween(center, view.center) < radiusMiles + view.radiusMiles * 3,
      )
      .map(({ shape }) => path(shape) ?? '')
      .join('');
  const land = draw(states);
  return (
    <G>
      <Path d={land} fill={colors.map.land} />
      {view.radiusMiles < COUNTIES_WITHIN_MILES && (
        <Path d={draw(counties)} fill="none" stroke={colors.map.county} />
      )}
      <Path d={land} fill="none" stroke={colors.outline} strokeLinejoin="round" />
      {labelsIn(projection, view, size).map(({ name, x, y }) => (
        <G key={`${x} ${y}`}>
          <Circle cx={x} cy={y} r={2} fill={colors.muted} />
          <SvgText {...LABEL} x={x} y={y + 14} fill={colors.muted}>
            {name}
          </SvgText>
        </G>
      ))}
    </G>
  );
});
