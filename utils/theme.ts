import palette from './colors.json';

/** The Tailwind theme's colours, for props that take no class. */
export const colors = palette;

export type Gradient = readonly [string, string];

export const HEADER_GRADIENT: Gradient = ['#FAFAFA', '#EFEFEF'];

/** Each keeps white initials readable. */
export const AVATAR_GRADIENTS: readonly [Gradient, ...Gradient[]] = [
  ['#3B82F6', '#1D4ED8'],
  ['#0D9488', '#0F766E'],
  ['#8B5CF6', '#6D28D9'],
  ['#EA580C', '#C2410C'],
  ['#EC4899', '#BE185D'],
  ['#16A34A', '#15803D'],
  ['#0891B2', '#155E75'],
];

export type Tone = 'neutral' | 'info' | 'good' | 'caution' | 'danger';

export const TONES: Record<Tone, { color: string; tint: string }> = {
  neutral: { color: colors.muted, tint: colors.line },
  info: { color: colors.accent.deep, tint: colors.accent.soft },
  good: { color: colors.good.DEFAULT, tint: colors.good.tint },
  caution: { color: colors.caution.DEFAULT, tint: colors.caution.tint },
  danger: { color: colors.danger.DEFAULT, tint: colors.danger.tint },
};
