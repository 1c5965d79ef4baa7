import { toLatinDigits } from '../../core/digits';
import { type Script, splitByScript } from '../../core/scripts';
import syllables from './syllables.table.json';

const syllable = /[क-ह][ा-्ॢ]?|[ऀ-ॿ]/g;
const tables = new Map<Script, Map<string, string | undefined>>();

function tableFor(script: Script): Map<string, string | undefined> {
  let table = tables.get(script);
  if (!table) {
    const written = syllables[script].split(' ');
    table = new Map(syllables.devanagari.split(' ').map((from, index) => [from, written[index]]));
    tables.set(script, table);
  }
  return table;
}

const stopsOfNasal = { ङ: 'क-घ', ञ: 'च-झ', ण: 'ट-ढ', न: 'त-ध', म: 'प-भ' };
const nasals = Object.entries(stopsOfNasal).map(([nasal, stops]) => ({
  letter: `${nasal}्`,
  asDot: new RegExp(`ं(?=[${stops}])`, 'g'),
  asLetter: new RegExp(`([अ-हा-ौ])${nasal}्(?=[${stops}])`, 'g'),
}));

/** शान्ति as शांति, the way Gujarati and Kannada are printed. */
const nasalsAsDots = (text: string): string =>
  nasals.reduce((result, { asLetter }) => result.replace(asLetter, '$1ं'), text);

/** अरिहंत as अरिहन्त, for scripts whose readers cannot tell how the dot sounds. */
const nasalsAsLetters = (text: string): string =>
  nasals.reduce((result, { asDot, letter }) => result.replace(asDot, letter), text);

const lookUp = (text: string, script: Script): string => {
  const table = tableFor(script);
  return text.replace(syllable, (letters) => table.get(letters) ?? letters);
};

/** Signs that are strange to readers of the other scripts, such as Hindi's nukta and candrabindu. */
const commonSigns: Record<string, string> = {
  '़': '',
  'ँ': 'ं',
  '॰': '.',
  'ॆ': 'े',
  'ॊ': 'ो',
  ऎ: 'ए',
  ऒ: 'ओ',
  ॲ: 'ऍ',
};
const rareSign = new RegExp(Object.keys(commonSigns).join('|'), 'g');
const withCommonSigns = (text: string): string =>
  text.normalize('NFD').replace(rareSign, (sign) => commonSigns[sign] ?? sign);

const spelledOut = (text: string): string =>
  nasalsAsLetters(toLatinDigits(withCommonSigns(text)))
    .replace(/ॐ/g, 'ओं')
    .replace(/ऽ/g, '’');

const fromDevanagari: Record<Script, (text: string) => string> = {
  devanagari: (text) => text,
  gujarati: (text) => lookUp(nasalsAsDots(withCommonSigns(text)), 'gujarati'),
  kannada: (text) => lookUp(nasalsAsDots(withCommonSigns(text)), 'kannada'),
  tamil: (text) => lookUp(spelledOut(text).replace(/ं/g, 'म्'), 'tamil'),
  latin: (text) =>
    lookUp(spelledOut(text), 'latin')
      .replace(/Ch/g, 'chh')
      .replace(/ē/g, 'e')
      .replace(/ō/g, 'o')
      .replace(/ ?।/g, '\u00a0|')
      .replace(/ ?॥/g, '\u00a0|\u2060|'),
};

/** Unicode lays the Gujarati block out letter for letter like the Devanagari one. */
const gujaratiAsDevanagari = (text: string): string =>
  text.replace(/[\u0a81-\u0af0]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) - 0x180));

export const isConvertible = (script: Script): boolean =>
  script === 'devanagari' || script === 'gujarati';

/** Rewrites the Devanagari and Gujarati in a text, and leaves any other script as it is. */
export function convertScript(text: string, to: Script): string {
  return splitByScript(text)
    .map((run) =>
      run.script === to || !isConvertible(run.script)
        ? run.text
        : fromDevanagari[to](gujaratiAsDevanagari(run.text)),
    )
    .join('');
}
