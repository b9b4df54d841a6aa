import type { Area, Point } from '@goodround/contract';
import type { MapFrame } from '@/utils/mapFrame';
import { colors } from '@/utils/theme';

export interface MapMarker extends Point {
  id: string;
  /** What is drawn on it: a rank. */
  text: string;
  label: string;
  selected: boolean;
  onPress: () => void;
}

export interface MapCircle extends Area {
  /** Drawn faintly, beside the one being edited. */
  faint?: boolean;
}

/** The phones' map and the web's take the same props, and fill their parent. */
export interface AreaMapProps {
  label: string;
  /** The map moves here whenever this changes. */
  frame: MapFrame;
  circles?: MapCircle[];
  /** Given the map's scale, so that markers which would overlap can be joined. */
  markersAt?: (milesPerPoint: number) => MapMarker[];
  /** The searched point. */
  point?: Point;
  /** For a map that only illustrates, on a screen that scrolls. */
  fixed?: boolean;
  onPress?: (point: Point) => void;
  onPanned?: (center: Point) => void;
}

export function circleColors({ faint }: MapCircle): { stroke: string; fill: string } {
  return {
    stroke: `${colors.accent.DEFAULT}${faint ? '80' : ''}`,
    fill: `${colors.accent.DEFAULT}${faint ? '14' : '26'}`,
  };
}
