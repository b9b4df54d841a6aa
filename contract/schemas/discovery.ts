import Joi from 'joi';
import { MAX_AREAS } from '../areas';
import { DISCOVER_KINDS, WIDEN_STEPS, type DiscoverQuery, type UpcomingQuery } from '../discovery';
import { latitudeField, longitudeField } from './areas';
import { wholeNumberField } from './fields';
import { limitField } from './paging';

const rankedPageFields = { cursor: Joi.string().max(200).empty('').label('Cursor'), limit: limitField };

export const discoverQuerySchema = Joi.object<DiscoverQuery>({
  kind: Joi.string()
    .valid(...DISCOVER_KINDS)
    .required()
    .label('Kind'),
  lat: latitudeField.required(),
  lng: longitudeField.required(),
  widen: Joi.number()
    .valid(...WIDEN_STEPS)
    .default(0)
    .label('Widen'),
  ...rankedPageFields,
});

export const upcomingQuerySchema = Joi.object<UpcomingQuery>({
  area: wholeNumberField('Area', 0, MAX_AREAS - 1).default(0),
  ...rankedPageFields,
});
