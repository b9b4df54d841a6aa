export interface Area {
  label: string;
  centerLat: number;
  centerLng: number;
  radiusMiles: number;
}

export const MIN_RADIUS_MILES = 5;
export const MAX_RADIUS_MILES = 200;
export const MAX_AREAS = 10;
