import Joi from 'joi';
import { MAX_AREAS, MAX_RADIUS_MILES, MIN_RADIUS_MILES, type Area } from '../areas';
import { lineField, listField, wholeNumberField } from './fields';

// A hair from zero is zero: PostgreSQL refuses arithmetic whose result is too small to hold.
const degreesField = (limit: number): Joi.NumberSchema =>
  Joi.number()
    .unsafe()
    .min(-limit)
    .max(limit)
    .custom((degrees: number) => (Math.abs(degrees) < 1e-12 ? 0 : degrees));

export const latitudeField = degreesField(90).label('Latitude');
export const longitudeField = degreesField(180).label('Longitude');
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
