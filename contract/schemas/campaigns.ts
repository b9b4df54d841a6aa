import Joi from 'joi';
import {
  CAMPAIGN_TYPES,
  GOAL_RANGE,
  MAX_ROLES,
  type CampaignInput,
  type RoleInput,
  type VolunteerRole,
} from '../campaigns';
import { areaSchema } from './areas';
import {
  endInstantField,
  idField,
  instantField,
  lineField,
  listField,
  paragraphsField,
  required,
  wholeNumberField,
} from './fields';
import { centsField } from './money';
import { timeZoneField } from './time';

const roleSchema = Joi.object<RoleInput, false, RoleInput & Pick<VolunteerRole, 'campaignId' | 'filled'>>({
  id: idField('Role'),
  title: lineField('Role title', 100).required(),
  shiftStart: instantField('Shift start').required(),
  shiftEnd: endInstantField('Shift end', 'shiftStart').required(),
  mode: Joi.string().valid('in_person', 'virtual').required().label('Mode'),
  slots: wholeNumberField('Slots', 1, 10_000).required(),
  location: paragraphsField('Location', 500).allow(''),
  // Dropped rather than refused, so that a role can be sent back as it was read.
  campaignId: Joi.any().strip(),
  filled: Joi.any().strip(),
});

export const campaignChangesSchema = Joi.object<Partial<CampaignInput>>({
  type: Joi.string()
    .valid(...CAMPAIGN_TYPES)
    .label('Type'),
  title: lineField('Title', 150),
  description: paragraphsField('Description', 5000).allow(''),
  goalCents: centsField('Goal', GOAL_RANGE).allow(null),
  startAt: instantField('Start'),
  endAt: endInstantField('End', 'startAt'),
  timeZone: timeZoneField,
  area: areaSchema.label('Area'),
  roles: listField('Roles', roleSchema, MAX_ROLES, `A campaign can have at most ${MAX_ROLES} roles`),
});

export const newCampaignSchema = campaignChangesSchema.fork(
  ['type', 'title', 'startAt', 'endAt', 'timeZone'],
  required,
) as Joi.ObjectSchema<CampaignInput>;
