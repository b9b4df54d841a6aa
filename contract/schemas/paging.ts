import Joi from 'joi';
import { MAX_PAGE_SIZE, type PageQuery } from '../paging';
import { idField, wholeNumberField } from './fields';

export const limitField = wholeNumberField('Limit', 1, MAX_PAGE_SIZE).default(20);

export const pageFields = { cursor: idField('Cursor').empty(''), limit: limitField };

export const pageQuerySchema = Joi.object<PageQuery>(pageFields);
