import Joi from 'joi';
import type { Decision } from '../decisions';
import { paragraphsField } from './fields';

const reasonField = paragraphsField('Reason', 500);

export const decisionSchema = Joi.object<Decision>({ reason: reasonField.required() });

export const optionalDecisionSchema = Joi.object<Partial<Decision>>({ reason: reasonField.empty('') });
