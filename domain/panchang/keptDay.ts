import type { CivilDay } from './civilDay';
import { type Samvats, lunarMonth, samvatsOf } from './lunarMonth';
import type { PublishedDay } from './published';
import {
  ASHTAMI,
  CHAUDAS,
  type NamedTithi,
  type TithiCount,
  inFortnight,
  lunationOf,
  nameTithi,
} from './tithi';
import type { TithiKeeper } from './tithiKeeper';

/** A civil date as a tradition's almanac names it. */
export interface KeptDay extends NamedTithi {
  day: CivilDay;
  /** Amanta, with Chaitra as 1. */
  month: number;
  adhik: boolean;
  samvats: Samvats;
  /** True on the one day on which a parva tithi's restraint is kept. */
  isParva: boolean;
  /** A tithi that has no day of its own (kshaya) and is kept on this one. */
  lost: NamedTithi | null;
  /** Set on the spare day of a doubled tithi (vriddhi): the day that keeps its observances. */
  keptInsteadOn: CivilDay | null;
  /** The tithi at the calendar place's sunrise, which the tradition's rule may have set aside. */
  atSunrise: NamedTithi;
  published: PublishedDay | null;
  /** A published row, for this day or one beside it, gave the day its tithi. */
  isCorrected: boolean;
}

export function keptDay(keeper: TithiKeeper, day: CivilDay): KeptDay {
  const { parvaTithis, shieldsParvas } = keeper.tradition;
  const isParva = (tithi: TithiCount) => parvaTithis.includes(inFortnight(tithi));
  const isFast = (tithi: TithiCount) => [ASHTAMI, CHAUDAS].includes(inFortnight(tithi));

  const atSunrise = keeper.sunriseTithi(day);
  const nearby = [-3, -2, -1, 0, 1, 2, 3].map((offset) => atSunrise + offset);
  const kept = nearby.filter((tithi) => keeper.dayOf(tithi) === day);

  function nameOfSpareDay(): TithiCount {
    let tithi = atSunrise;
    while (shieldsParvas && (isParva(tithi) || keeper.isTiedToNext(tithi))) tithi--;
    return tithi;
  }

  const published = keeper.publishedOn(day);
  const tithi =
    published?.tithi ??
    kept.find(isFast) ??
    kept.find(keeper.isTiedToNext) ??
    kept.find(isParva) ??
    kept[0] ??
    nameOfSpareDay();
  // Published rows can crowd three tithis into a day, and then a fast must not be the one unsaid.
  const others = kept.filter((other) => other !== tithi);
  const lost = others.find(isFast) ?? others.find(isParva) ?? others[0];
  const { month, adhik } = lunarMonth(lunationOf(tithi));

  return {
    day,
    ...nameTithi(tithi),
    month: published?.row.jainMonth ?? month,
    adhik,
    // The year turns on the day that keeps its first tithi, even when that tithi is lost.
    samvats: samvatsOf(lunarMonth(lunationOf(Math.max(tithi, ...kept)))),
    isParva: kept.some(isParva),
    lost: lost === undefined ? null : nameTithi(lost),
    keptInsteadOn: kept.includes(tithi) ? null : keeper.dayOf(tithi),
    atSunrise: nameTithi(atSunrise),
    published: published?.row ?? null,
    isCorrected: published !== undefined || keeper.dayOf(tithi) !== keeper.computedDayOf(tithi),
  };
}
