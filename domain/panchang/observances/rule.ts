import type { InEveryLanguage } from '../../core/languages';
import { type MonthId, monthNumbers } from '../lunarMonth';
import type { ObservanceKind } from '../published';
import type { NamedTithi } from '../tithi';
import type { TraditionId } from '../traditions';

/** The month is purnimanta, as the scriptures and the tables give it. */
export interface LunarDate extends NamedTithi {
  month: number;
}

export const sud = (month: MonthId, tithi: number): LunarDate => ({
  month: monthNumbers[month],
  paksha: 'shukla',
  tithi,
});

export const vad = (month: MonthId, tithi: number): LunarDate => ({
  ...sud(month, tithi),
  paksha: 'krishna',
});

export type Timing =
  | { on: LunarDate }
  /** From one tithi to another, beginning early where a lost tithi would leave too few days. */
  | { from: LunarDate; to: LunarDate; atLeast?: number }
  | { days: number; endingOn: LunarDate }
  | { daysBeforeSamvatsari: number; days?: number };

/** An observance that comes once in each lunar year. */
export interface YearlyRule {
  id: string;
  kind: ObservanceKind;
  title: InEveryLanguage;
  timing: Timing;
  /** The great parvs are listed ahead of the vrats that run alongside them. */
  great?: boolean;
  /** The sangh announces the day each year, so a computed one is only expected. */
  announced?: boolean;
}

export interface TraditionalRule extends YearlyRule {
  keptBy: readonly TraditionId[];
}
