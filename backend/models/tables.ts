import type {
  Area,
  CampaignType,
  CouponState,
  OfferTerms,
  PledgeState,
  ProfileKind,
  ProfileStatus,
  RoleMode,
  SponsorshipState,
  TargetType,
} from '@goodround/contract';
import type { ColumnType, Generated, JSONColumnType, Kysely, Selectable, Transaction } from 'kysely';
import { v7 } from 'uuid';
import type { DonationTables } from './donationTables';
import type { TaxTables } from './taxTables';

/** Ids rise with time, so a list that is ordered and paged by id is in order of creation. */
export function newId(): string {
  return v7();
}

type Instant = ColumnType<Date, Date | string, Date | string>;

interface AccountTables {
  users: {
    id: string;
    email: string;
    displayName: string | null;
    homeZip: string | null;
    pushToken: string | null;
    notifyEmail: Generated<boolean>;
    notifyPush: Generated<boolean>;
    createdAt: Generated<Date>;
  };
  sessions: { tokenHash: string; userId: string; createdAt: Generated<Date> };
  /** The secrets and their expiry are set as the mail is sent, so that the queue never holds one. */
  signInRequests: {
    id: string;
    email: string;
    tokenHash: string | null;
    codeHash: string | null;
    wrongCodes: Generated<number>;
    spent: Generated<boolean>;
    expiresAt: Date | null;
    createdAt: Generated<Date>;
  };
  wrongGuesses: { guesser: string; createdAt: Generated<Date> };
  idempotencyKeys: {
    userId: string;
    key: string;
    requestHash: string;
    resultId: string;
    createdAt: Generated<Date>;
  };
  favorites: { id: string; userId: string; targetType: TargetType; targetId: string };
  notices: {
    id: Generated<string>;
    channel: 'email' | 'push';
    userId: string | null;
    signInRequestId: string | null;
    subject: string;
    body: string;
    path: string;
    priority: number;
    dueAt: Generated<Date>;
    createdAt: Generated<Date>;
  };
}

interface ProfileTables {
  images: { id: string; ownerUserId: string; createdAt: Generated<Date> };
  /** Nonprofits and sponsors. A deleted one keeps its name, for other people's history. */
  profiles: {
    id: string;
    key: Generated<number>;
    kind: ProfileKind;
    ownerUserId: string | null;
    status: Generated<ProfileStatus | 'deleted'>;
    publishedAt: Date | null;
    name: string;
    /** A nonprofit's story, or a sponsor's offerings. */
    description: Generated<string>;
    contact: Generated<string>;
    areas: JSONColumnType<Area[]>;
    imageIds: Generated<string[]>;
    videoUrls: Generated<string[]>;
    taxId: string | null;
    paypalEmail: string | null;
    verified: Generated<boolean>;
    creditCents: Generated<number>;
    feesOwedCents: Generated<number>;
    giftCents: Generated<number>;
    volunteerHours: Generated<number>;
    redemptions: Generated<number>;
    scoreCents: Generated<number>;
    createdAt: Generated<Date>;
  };
  ledgerEntries: {
    id: string;
    profileId: string;
    deltaCents: number;
    reason: string;
    createdAt: Generated<Date>;
  };
}

interface CampaignTables {
  campaigns: {
    id: string;
    key: Generated<number>;
    orgId: string;
    type: CampaignType;
    /** Scheduled, active and ended are not stored: they follow the clock. */
    status: Generated<'draft' | 'published' | 'cancelled'>;
    /** Null on a draft, and on one cancelled as a draft, which stays private. */
    publishedAt: Date | null;
    title: string;
    description: Generated<string>;
    goalCents: number | null;
    raisedCents: Generated<number>;
    startAt: Instant;
    endAt: Instant;
    timeZone: string;
    area: JSONColumnType<Area>;
    /** The last thing that its followers were told. */
    announced: Generated<'nothing' | 'start' | 'end'>;
    createdAt: Generated<Date>;
  };
  roles: {
    id: string;
    campaignId: string;
    position: number;
    title: string;
    shiftStart: Instant;
    shiftEnd: Instant;
    mode: RoleMode;
    location: Generated<string>;
    slots: number;
    filled: Generated<number>;
    /** Kept for the history of those whose pledge was declined or cancelled. */
    removed: Generated<boolean>;
  };
  pledges: {
    id: string;
    userId: string | null;
    roleId: string;
    orgId: string;
    state: Generated<PledgeState>;
    note: Generated<string>;
    reportedHours: number | null;
    reportNote: string | null;
    decisionReason: string | null;
    createdAt: Generated<Date>;
  };
  /** A sponsorship and its one coupon offer, which share an id. */
  sponsorships: OfferTerms & {
    id: string;
    campaignId: string;
    orgId: string;
    sponsorId: string;
    state: Generated<SponsorshipState>;
    decisionReason: string | null;
    issuedCount: Generated<number>;
    redeemedCount: Generated<number>;
    createdAt: Generated<Date>;
  };
  coupons: {
    id: string;
    offerId: string;
    userId: string | null;
    donationId: string | null;
    pledgeId: string | null;
    code: string;
    /** Stays `issued` when the expiry date passes: that follows the clock. */
    state: Generated<CouponState>;
    issuedAt: Generated<Date>;
    redeemedAt: Date | null;
  };
}

export type Tables = AccountTables & ProfileTables & CampaignTables & DonationTables & TaxTables;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;
