import { foldSpelling } from '../../core/phonetic';
import type { Almanac } from '../almanac';
import { type DayRange, daysIn } from '../civilDay';
import { tithiName } from '../names';
import { composed } from '../words';
import { type Observance, fortnightlyRules } from './schedule';

/** Names in common use that no language's title has, by the start of the observance's id. */
const otherNames = {
  paryushan: 'pajushan',
  'das-lakshan': 'dashlakshan paryushan',
  samvatsari: 'michchhami dukkadam',
  chaudas: 'pakkhi',
  'ayambil-oli': 'navpad',
  ashtahnika: 'nandishwar',
  'chaumasi-chaudas': 'chaturmas',
  sodashkaran: 'solahkaran',
  'tirthankar-1-': 'adinath',
  'tirthankar-23-': 'parasnath',
};

const soundsOf = (text: string) =>
  foldSpelling(text).replace(/\Ba/g, '').split(' ').filter(Boolean);

const fillerWords = soundsOf(
  'when is the next kab hai kyare chhe kadhi aahe agli agla shri bhagwan parv mahaparv tithi',
);

/** Any tithi can be asked for, though only Ashtami and Chaudas are listed unasked. */
function otherTithisIn(almanac: Almanac, range: DayRange): Observance[] {
  return daysIn(range).flatMap((day) => {
    const kept = almanac.day(day);
    return [kept.keptInsteadOn === null ? kept : null, kept.lost].flatMap((named): Observance[] => {
      if (!named || fortnightlyRules.some(({ tithi }) => tithi === named.tithi)) return [];
      const title = composed((language) => tithiName(named, language));
      const id = title.en.toLowerCase();
      return [{ id, title, kind: 'parva_tithi', from: day, to: day, standing: 'computed' }];
    });
  });
}

/** Finds observances by the start of any word of their name, in any language, script or spelling. */
export function createObservanceSearch(
  almanac: Almanac,
  range: DayRange,
): (query: string) => Observance[] {
  const listed = almanac.observancesIn(range);
  let all: Observance[] | undefined;
  const wordsById = new Map<string, string[]>();

  function wordsOf({ id, title }: Observance): string[] {
    const known = wordsById.get(id);
    if (known) return known;
    const others = Object.entries(otherNames).filter(([start]) => id.startsWith(start));
    const found = soundsOf([id, ...Object.values(title), ...others.flat()].join(' '));
    wordsById.set(id, found);
    return found;
  }

  return (query) => {
    const typed = soundsOf(query);
    if (query.trim() === '') return listed;
    all ??= [...listed, ...otherTithisIn(almanac, range)];
    const meant = typed.filter((word) => !fillerWords.includes(word));
    const starts = meant.length > 0 ? meant : typed;
    return all
      .filter((one) => starts.every((start) => wordsOf(one).some((word) => word.startsWith(start))))
      .sort((one, other) => one.from - other.from);
  };
}
