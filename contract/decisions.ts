import Joi from 'joi';
import { paragraphsField } from './fields';

/** An organizer's words on a no. */
export interface Decision {
  reason: string;
}

const reasonField = paragraphsField('Reason', 500);

export const decisionSchema = Joi.object<Decision>({ reason: reasonField.required() });

export const optionalDecisionSchema = Joi.object<Partial<Decision>>({ reason: reasonField.empty('') });
