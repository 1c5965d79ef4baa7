import { cyclic } from './civilDay';

/**
 * One particular tithi, counted from the new moon of 2000-01-06. Thirty of them make a lunation,
 * which is counted from the same moon.
 */
export type TithiCount = number;

export const pakshas = ['shukla', 'krishna'] as const;
export type Paksha = (typeof pakshas)[number];

/** A tithi as people name it: 1 to 15 within a fortnight, where 15 is Purnima or Amavasya. */
export interface NamedTithi {
  paksha: Paksha;
  tithi: number;
}

export const ASHTAMI = 8;
export const CHAUDAS = 14;

export const lunationOf = (count: TithiCount): number => Math.floor(count / 30);

export const inFortnight = (count: TithiCount): number => cyclic(count, 15) + 1;

export const nameTithi = (count: TithiCount): NamedTithi => ({
  paksha: cyclic(count, 30) < 15 ? 'shukla' : 'krishna',
  tithi: inFortnight(count),
});

export const countTithi = (lunation: number, { paksha, tithi }: NamedTithi): TithiCount =>
  lunation * 30 + (paksha === 'krishna' ? 15 : 0) + tithi - 1;

/** The tithi of that name which lies closest to another. */
export function nearestTithi(named: NamedTithi, near: TithiCount): TithiCount {
  return countTithi(Math.round((near - countTithi(0, named)) / 30), named);
}
