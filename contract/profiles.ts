import Joi from 'joi';
import { areasSchema, type Area } from './areas';
import {
  emailField,
  lineField,
  listField,
  paragraphsField,
  parsedField,
  required,
  SEPARATORS,
} from './fields';
import type { Impact } from './score';
import { videoLinkField } from './video';

export type ProfileKind = 'org' | 'sponsor';
export type ProfileStatus = 'draft' | 'published' | 'suspended';

export const PROFILE_NOUNS: Record<ProfileKind, string> = { org: 'nonprofit', sponsor: 'sponsor' };

export const SIGN_UP_CREDIT_CENTS = 20_000;
export const MAX_IMAGES = 10;
export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
/** The longer side, in pixels, that a picture is made down to. */
export const IMAGE_SIDE = 1600;
export const MAX_VIDEOS = 3;

export const TOO_MANY_IMAGES = `A profile can have at most ${MAX_IMAGES} images`;

interface ProfileInput {
  contact?: string;
  areas: Area[];
  imageUrls?: string[];
  videoUrls?: string[];
}

export interface OrgInput extends ProfileInput {
  name: string;
  taxId: string;
  story?: string;
  paypalEmail?: string | null;
}

export interface SponsorInput extends ProfileInput {
  businessName: string;
  offerings?: string;
}

export interface Profile extends Required<ProfileInput> {
  id: string;
  status: ProfileStatus;
  thumbnailUrl: string | null;
  impactScore: number;
  impact: Impact;
  favorited: boolean;
  /** This and `creditCents` are given to the owner alone. */
  ownerUserId?: string;
  creditCents?: number;
}

/** Amounts are whole dollars, and null where the filing left them empty. */
export interface TaxFiling {
  taxYear: number;
  /** `YYYY-MM`: the month in which the fiscal year ends. */
  fiscalYearEnd: string;
  totalRevenue: number | null;
  totalExpenses: number | null;
  netAssets: number | null;
  sourceRef: string;
  syncedAt: string;
}

export interface Org extends Profile {
  name: string;
  taxId: string;
  story: string;
  verified: boolean;
  taxFiling: TaxFiling | null;
  /** False until one sync with the IRS has finished. */
  filingsSynced: boolean;
  /** This and the next two are given to the owner alone. */
  paypalEmail?: string | null;
  feesOwedCents?: number;
  /** True while live gifts are held back for want of `verified`. */
  awaitingVerification?: boolean;
}

export interface Sponsor extends Profile {
  businessName: string;
  offerings: string;
  campaignsSponsored: number;
}

export interface LedgerEntry {
  id: string;
  ownerType: ProfileKind;
  ownerId: string;
  deltaCents: number;
  reason: string;
  createdAt: string;
}

/** What waits for an organizer's decision. */
export interface Waiting {
  pledges: number;
  reports: number;
  sponsorships: number;
}

export const taxIdField = parsedField(
  'Tax ID',
  'must be nine digits, like 12-3456789',
  (text) => /^\d{9}$/.exec(text.replace(SEPARATORS, ''))?.[0],
);

export function formatTaxId(taxId: string): string {
  return `${taxId.slice(0, 2)}-${taxId.slice(2)}`;
}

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
