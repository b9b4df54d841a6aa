import Joi from 'joi';
import type { SignInProof, UserChanges } from '../account';
import { emailField, lineField, parsedField, SEPARATORS } from './fields';

export const signInRequestSchema = Joi.object<{ email: string }>({ email: emailField('E-mail').required() });

export const signInCodeField = parsedField(
  'Code',
  'must be the six digits from the e-mail',
  (text) => /^\d{6}$/.exec(text.replace(SEPARATORS, ''))?.[0],
);

export const signInProofSchema = Joi.object<SignInProof>({
  token: Joi.string().trim().max(200).label('Token'),
  email: emailField('E-mail'),
  code: signInCodeField,
})
  .xor('token', 'code')
  .and('email', 'code')
  .label('A sign-in');

/** Takes ZIP+4, and four digits where a spreadsheet has dropped the leading zero. */
export const homeZipField = parsedField('Home ZIP code', 'must be five digits', (text) =>
  /^(\d{4}$|\d{5})(?: *\d{4})?$/.exec(text.replace(SEPARATORS, ' '))?.[1]?.padStart(5, '0'),
);

export const displayNameField = lineField('Display name', 60);

export const userChangesSchema = Joi.object<UserChanges>({
  displayName: displayNameField,
  homeZip: homeZipField,
  pushToken: lineField('Push token', 500).allow(null),
  notifyEmail: Joi.boolean().label('E-mail notices'),
  notifyPush: Joi.boolean().label('Push notices'),
});
