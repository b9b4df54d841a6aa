import Joi from 'joi';
import { MAX_IMAGES, MAX_VIDEOS, TOO_MANY_IMAGES, type OrgInput, type SponsorInput } from '../profiles';
import { areasSchema } from './areas';
import {
  emailField,
  lineField,
  listField,
  paragraphsField,
  parsedField,
  required,
  SEPARATORS,
} from './fields';
import { videoLinkField } from './video';

export const taxIdField = parsedField(
  'Tax ID',
  'must be nine digits, like 12-3456789',
  (text) => /^\d{9}$/.exec(text.replace(SEPARATORS, ''))?.[0],
);

const tooManyVideos = `A profile can have at most ${MAX_VIDEOS} videos`;

const profileFields = {
  contact: paragraphsField('Contact', 500).allow(''),
  areas: areasSchema,
  imageUrls: listField('Images', lineField('Image', 500), MAX_IMAGES, TOO_MANY_IMAGES),
  // Blank and repeated links do not count, so the limit proper comes after they are dropped.
  videoUrls: listField('Videos', videoLinkField.allow(''), MAX_VIDEOS * 3, tooManyVideos, (list) =>
    list
      .custom((links: string[]) => [...new Set(links.filter(Boolean))])
      .max(MAX_VIDEOS)
      .message(tooManyVideos),
  ),
};

export const orgChangesSchema = Joi.object<Partial<OrgInput>>({
  name: lineField('Name', 150),
  taxId: taxIdField,
  story: paragraphsField('Story', 5000).allow(''),
  paypalEmail: emailField('PayPal e-mail').allow('', null),
  ...profileFields,
});

export const newOrgSchema = orgChangesSchema.fork(
  ['name', 'taxId', 'areas'],
  required,
) as Joi.ObjectSchema<OrgInput>;

export const sponsorChangesSchema = Joi.object<Partial<SponsorInput>>({
  businessName: lineField('Business name', 150),
  offerings: paragraphsField('Offerings', 5000).allow(''),
  ...profileFields,
});

export const newSponsorSchema = sponsorChangesSchema.fork(
  ['businessName', 'areas'],
  required,
) as Joi.ObjectSchema<SponsorInput>;
