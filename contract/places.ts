import type { Point } from './geo';

export interface Place extends Point {
  label: string;
  state: string;
  suggestedRadiusMiles: number;
}

export interface PlaceAnswer {
  /** Null unless certain. */
  match: Place | null;
  /** Namesakes, completions and near misses, best first. */
  choices: Place[];
  /** Why there is no match. */
  message?: string;
}

export const MAX_PLACE_TEXT_LENGTH = 200;

export interface Coverage {
  zipCount: number;
  largestTowns: string[];
  justMissed: { label: string; milesOutside: number }[];
  /** The three facts above, as sentences. */
  summary: string;
  warnings: { areaIndex: number; message: string }[];
}
