import Joi from 'joi';
import type { Area } from '../areas';
import { MAX_PLACE_TEXT_LENGTH } from '../places';
import { areasSchema } from './areas';

export const placeQuerySchema = Joi.object<{ q: string }>({
  q: Joi.string().allow('').max(MAX_PLACE_TEXT_LENGTH).default('').label('Place'),
});

export const coverageRequestSchema = Joi.object<{ areas: Area[] }>({ areas: areasSchema.required() });
