import { toLatinDigits } from '../../core/digits';
import { foldSpelling } from '../../core/phonetic';
import type { Almanac } from '../almanac';
import { type DayRange, daysIn } from '../civilDay';
import { tithiName } from '../names';
import { traditions } from '../traditions';
import { composed } from '../words';
import { type Observance, fortnightlyRules } from './schedule';

/** Names in common use that no language's title has, by the start of an id, or by all of it and a colon. */
const otherNames = {
  paryushan: 'pajushan',
  'das-lakshan': 'dashlakshan',
  'das-lakshan:': 'paryushan pajushan',
  'akshaya-tritiya': 'akha teej trij akhateej akhatrij parna',
  samvatsari: 'michchhami dukkadam',
  'ayambil-oli': 'navpad',
  ashtahnika: 'nandishwar',
  chaumasi: 'chaturmas',
  sodashkaran: 'solahkaran',
  'tirthankar-1-': 'adinath',
  'tirthankar-23-': 'parasnath',
};

const pakkhiNames = { 14: { chaudas: 'pakkhi' }, 15: { purnima: 'pakkhi', amavasya: 'pakkhi' } };

const soundsOf = (text: string) =>
  foldSpelling(text).replace(/\Ba/g, '').split(' ').filter(Boolean);

const fillerWords = soundsOf(
  'when what is the next this year date of in kab hai kyare chhe kadhi aahe agli agla tarikh ki ' +
    'shri bhagwan swami parv mahaparv tithi',
);

/** Any tithi can be asked for, though only Ashtami and Chaudas are listed unasked. */
function otherTithisIn(almanac: Almanac, range: DayRange): Observance[] {
  return daysIn(range).flatMap((day) => {
    const kept = almanac.day(day);
    return [kept.keptInsteadOn === null ? kept : null, kept.lost].flatMap((named): Observance[] => {
      if (!named || fortnightlyRules.some(({ tithi }) => tithi === named.tithi)) return [];
      const title = composed((language) => tithiName(named, language));
      const id = title.en.toLowerCase();
      return [
        { id, title, kind: 'parva_tithi', from: day, to: day, standing: 'computed', turn: day },
      ];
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
  const names = { ...otherNames, ...pakkhiNames[traditions[almanac.tradition].pakkhi] };
  const wordsById = new Map<string, string[]>();

  function wordsOf({ id, title }: Observance): string[] {
    const known = wordsById.get(id);
    if (known) return known;
    const others = Object.entries(names).filter(([start]) => `${id}:`.startsWith(start));
    const found = soundsOf([id, ...Object.values(title), ...others.flat()].join(' '));
    wordsById.set(id, found);
    return found;
  }

  return (query) => {
    const typed = soundsOf(toLatinDigits(query).replace(/\d{4}/g, ''));
    if (query.trim() === '') return listed;
    all ??= [...listed, ...otherTithisIn(almanac, range)];
    const meant = typed.filter((word) => !fillerWords.includes(word));
    const starts = meant.length > 0 ? meant : typed;
    return all
      .filter((one) => starts.every((start) => wordsOf(one).some((word) => word.startsWith(start))))
      .sort((one, other) => one.from - other.from);
  };
}
