import Joi from 'joi';
import { TARGET_TYPES, type Target } from '../favorites';
import { idField } from './fields';

export const targetSchema = Joi.object<Target>({
  targetType: Joi.string()
    .valid(...TARGET_TYPES)
    .required()
    .label('Target type'),
  targetId: idField('Target').required(),
});
