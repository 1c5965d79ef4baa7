import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';
import type { ObservanceKind } from '@domain/panchang/published';

export const kindLooks: Record<ObservanceKind, { tone: Tone; icon: IconName }> = {
  parv: { tone: 'brand', icon: 'flame-outline' },
  kalyanak: { tone: 'good', icon: 'flower-outline' },
  parva_tithi: { tone: 'caution', icon: 'moon-outline' },
  acharya_tithi: { tone: 'info', icon: 'footsteps-outline' },
  muni_tithi: { tone: 'info', icon: 'footsteps-outline' },
};

export const kindGroups = ['parv', 'kalyanak', 'parva_tithi', 'acharya_tithi'] as const;
export type KindGroup = (typeof kindGroups)[number];

/** Marks and filters put the days of acharyas and munis together. */
export const groupOf = (kind: ObservanceKind): KindGroup =>
  kind === 'muni_tithi' ? 'acharya_tithi' : kind;
