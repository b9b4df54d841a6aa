import { check, type FieldErrors } from '@goodround/contract';
import type Joi from 'joi';

/** A "no" whose message is meant for the person who asked. Any other error is a fault, and stays in the log. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }
}

export function invalid(fields: FieldErrors): Refusal {
  return new Refusal(400, Object.values(fields)[0] ?? 'That request is not valid', fields);
}

export const unauthorized = (message: string): Refusal => new Refusal(401, message);
export const forbidden = (message: string): Refusal => new Refusal(403, message);
export const notFound = (noun: string): Refusal => new Refusal(404, `We could not find that ${noun}`);
export const noSuchAddress = (): Refusal => new Refusal(404, 'There is nothing at this address');
export const conflict = (message: string): Refusal => new Refusal(409, message);
export const tooMany = (message: string): Refusal => new Refusal(429, message);

/** The input in its clean form, or a 400 that names each field at fault. */
export function validated<T>(schema: Joi.Schema<T>, input: unknown): T {
  const checked = check(schema, input);
  if (checked.fields) throw invalid(checked.fields);
  return checked.value;
}
