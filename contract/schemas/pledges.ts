import Joi from 'joi';
import {
  HOURS_RANGE,
  PLEDGE_STATES,
  type CompletionReport,
  type PledgeInput,
  type PledgeQueueQuery,
} from '../pledges';
import { idField, paragraphsField, parsedField } from './fields';
import { pageFields } from './paging';

const pledgeNoteField = paragraphsField('Note', 1000).allow('');

export const newPledgeSchema = Joi.object<PledgeInput>({
  roleId: idField('Role').required(),
  note: pledgeNoteField,
});

const HOURS_ADVICE = `must be from ${HOURS_RANGE.min} to ${HOURS_RANGE.max}, with at most two decimals`;

// Two decimals keep an hour's worth in whole cents.
function readHours(text: string): number | null {
  const digits = /^(\d*[.,]?\d{0,2}) ?(h|hrs?|hours?)?$/i.exec(text)?.[1];
  const hours = Number(digits?.replace(',', '.'));
  return hours >= HOURS_RANGE.min && hours <= HOURS_RANGE.max ? hours : null;
}

export const completionReportSchema = Joi.object<CompletionReport>({
  hours: Joi.alternatives()
    .conditional(Joi.string().allow(''), {
      then: parsedField('Hours', HOURS_ADVICE, readHours),
      otherwise: Joi.number().custom(
        (hours: number, helpers) =>
          readHours(String(hours)) ?? helpers.message({ custom: `Hours ${HOURS_ADVICE}` }),
      ),
    })
    .required()
    .label('Hours'),
  note: pledgeNoteField,
});

export const pledgeQueueQuerySchema = Joi.object<PledgeQueueQuery>({
  state: Joi.string()
    .valid(...PLEDGE_STATES)
    .default('pending')
    .label('State'),
  ...pageFields,
});
