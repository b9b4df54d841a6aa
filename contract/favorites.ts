export const TARGET_TYPES = ['org', 'sponsor', 'campaign'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

/** Something that can be favorited or shared. */
export interface Target {
  targetType: TargetType;
  targetId: string;
}

export interface Favorite extends Target {
  name: string;
  thumbnailUrl: string | null;
  /** Null on all but campaigns. */
  orgName: string | null;
}
