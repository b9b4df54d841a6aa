import type { Area } from './areas';
import type { CampaignSummary } from './campaigns';
import type { Point } from './geo';
import type { PageQuery } from './paging';

export const DISCOVER_KINDS = ['nonprofits', 'sponsors', 'campaigns'] as const;
export type DiscoverKind = (typeof DISCOVER_KINDS)[number];

export const WIDEN_STEPS = [0, 10, 25, 50, 100] as const;

export interface DiscoverQuery extends Point, PageQuery {
  kind: DiscoverKind;
  widen: number;
}

export type ListedCampaign = Pick<CampaignSummary, 'orgName' | 'type' | 'startAt' | 'endAt' | 'timeZone'>;

export interface DiscoverItem {
  id: string;
  name: string;
  impactScore: number;
  distanceMiles: number;
  milesOutside: number;
  areaLabel: string;
  areas: Area[];
  thumbnailUrl: string | null;
  /** Whether the campaign, or one of the nonprofit's, takes a gift or a pledge at this moment. */
  openToGive: boolean;
  openToVolunteer: boolean;
  /** Null on all but campaigns. */
  campaign: ListedCampaign | null;
}

/** Campaigns whose circle overlaps one of the signed-in sponsor's own, chosen by its position in `areas`. */
export interface UpcomingQuery extends PageQuery {
  area: number;
}
