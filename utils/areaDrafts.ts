import { check, type Area, type Place } from '@goodround/contract';
import { areaSchema, radiusField } from '@goodround/contract/schemas';
import { circleAt } from './mapFrame';

/** A circle in a form, whose radius is text while it is being typed. */
export interface AreaDraft extends Omit<Area, 'radiusMiles'> {
  radiusMiles: number | string;
}

/** The circle to draw and measure, or nothing while its radius is not one that could be saved. */
export function drawableArea(draft: AreaDraft): Area | undefined {
  const radiusMiles = check(radiusField, draft.radiusMiles).value;
  return radiusMiles === undefined
    ? undefined
    : { ...draft, label: draft.label.trim() || 'Unnamed area', radiusMiles };
}

export function faultIn(draft: AreaDraft): string | undefined {
  return Object.values(check(areaSchema, draft).fields ?? {})[0];
}

export function areaOfPlace(place: Place): Area {
  return { label: place.label, ...circleAt(place, place.suggestedRadiusMiles) };
}
