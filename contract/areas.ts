import Joi from 'joi';
import { lineField, listField, wholeNumberField } from './fields';

export interface Area {
  label: string;
  centerLat: number;
  centerLng: number;
  radiusMiles: number;
}

export const MIN_RADIUS_MILES = 5;
export const MAX_RADIUS_MILES = 200;
export const MAX_AREAS = 10;

export const latitudeField = Joi.number().unsafe().min(-90).max(90).label('Latitude');
export const longitudeField = Joi.number().unsafe().min(-180).max(180).label('Longitude');
export const radiusField = wholeNumberField('Radius in miles', MIN_RADIUS_MILES, MAX_RADIUS_MILES);

export const pointSchema = Joi.object<{ lat: number; lng: number }>({
  lat: latitudeField.required(),
  lng: longitudeField.required(),
});

export const areaSchema = Joi.object<Area>({
  label: lineField('Area name', 100).required(),
  centerLat: latitudeField.required(),
  centerLng: longitudeField.required(),
  radiusMiles: radiusField.required(),
});

export const areasSchema = listField(
  'Areas',
  areaSchema,
  MAX_AREAS,
  `A profile can have at most ${MAX_AREAS} areas`,
)
  .min(1)
  .message('Add at least one area');
