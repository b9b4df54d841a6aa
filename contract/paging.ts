import Joi from 'joi';
import { idField, wholeNumberField } from './fields';

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export interface PageQuery {
  cursor?: string;
  limit: number;
}

export const MAX_PAGE_SIZE = 100;

export const limitField = wholeNumberField('Limit', 1, MAX_PAGE_SIZE).default(20);

export const pageFields = { cursor: idField('Cursor').empty(''), limit: limitField };

export const pageQuerySchema = Joi.object<PageQuery>(pageFields);
