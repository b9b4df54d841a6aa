import type { Area } from './areas';
import type { Impact } from './score';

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
  /** This and the next three are given to the owner alone. */
  paypalEmail?: string | null;
  feeBasisPoints?: number;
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

export function formatTaxId(taxId: string): string {
  return `${taxId.slice(0, 2)}-${taxId.slice(2)}`;
}
