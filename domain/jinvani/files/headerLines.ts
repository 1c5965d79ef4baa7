import { toLatinDigits } from '../../core/digits';

const asKey = (typed: string): string => typed.toLowerCase().replace(/[^a-z]/g, '');

const otherNames = new Map(
  Object.entries({
    stuti: 'stotra stotram stava prayer paath path',
    bhajan: 'stavan aarti arti sajjhay pad',
    scripture: 'shastra granth agam sutra',
    digambar: 'digambara digamber',
    shwetambar: 'shwetambara shwetamber shvetambar shvetambara swetambar svetambara',
    all: 'both common',
    pra: 'prakrit ardhamagadhi',
    sa: 'sanskrit',
    apa: 'apabhramsha',
    hi: 'hindi',
    gu: 'gujarati',
    mr: 'marathi',
    kn: 'kannada',
    ta: 'tamil',
    en: 'english',
  }).flatMap(([code, names]) => names.split(' ').map((name) => [name, code] as const)),
);

export const readChoice = (typed: string): string => otherNames.get(asKey(typed)) ?? asKey(typed);

const asTyped = (typed: string): string => typed;
const readList = (typed: string): string[] => typed.split(/[,;]/).filter((name) => name.trim());
const readCentury = (typed: string): number => parseInt(toLatinDigits(typed), 10);

const headers = new Map<string, [field: string, read: (typed: string) => unknown]>([
  ['id', ['id', asTyped]],
  ['title', ['title', asTyped]],
  ['latintitle', ['titleLatin', asTyped]],
  ['titlelatin', ['titleLatin', asTyped]],
  ['englishtitle', ['titleLatin', asTyped]],
  ['alias', ['aliases', readList]],
  ['aliases', ['aliases', readList]],
  ['author', ['author', asTyped]],
  ['nativeauthor', ['authorNative', asTyped]],
  ['century', ['century', readCentury]],
  ['category', ['category', readChoice]],
  ['sect', ['sect', readChoice]],
  ['recension', ['recension', readChoice]],
  ['language', ['language', readChoice]],
  ['source', ['source', asTyped]],
  ['credit', ['source', asTyped]],
]);

/** Reads `Sect: Digambar` as a field of the JSON form; null if the line is no header line. */
export function readHeaderLine(line: string): { field: string; value: unknown } | null {
  // On an Indic keyboard the visarga is the key that looks like a colon.
  const [, label = '', typed = ''] = /^([a-z _-]+)[:：ःઃ=](.*)$/i.exec(line) ?? [];
  const header = headers.get(asKey(label));
  if (!header) return null;
  const [field, read] = header;
  return { field, value: typed.trim() ? read(typed.trim()) : undefined };
}
