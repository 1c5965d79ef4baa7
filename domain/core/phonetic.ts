import { toLatinDigits } from './digits';

// The four Indic blocks share one layout, so a letter's place in its block gives its sound.
// prettier-ignore
const soundOfLetters = {
  a: 'अआा', i: 'इईिी', u: 'उऊुू', ri: 'ऋॠृॄ', e: 'ऍऎएॅॆे', ai: 'ऐै', o: 'ऑऒओॉॊो', au: 'औौ',
  k: 'कख', g: 'गघ', c: 'चछ', j: 'जझ', t: 'टठतथ', d: 'डढदध', p: 'पफ', b: 'बभ', n: 'ङञणन\u0929',
  m: 'म', y: 'य', r: 'र\u0931', l: 'लळ\u0934', v: 'व', s: 'शषस', h: 'ह', M: 'ँं', om: 'ॐ',
};
const soundAtPlace: (string | undefined)[] = Array.from({ length: 0x80 });
for (const [sound, letters] of Object.entries(soundOfLetters)) {
  for (const letter of letters) soundAtPlace[letter.charCodeAt(0) & 0x7f] = sound;
}

// Tamil writes a voiced consonant as the voiceless one with a raised 3 or 4.
const voiced: Record<string, string> = { k: 'g', t: 'd', p: 'b' };

const NUKTA = 0x3c;
const isConsonant = (place: number): boolean => place >= 0x15 && place <= 0x39;
const isVowelSignOrVirama = (place: number): boolean => place >= 0x3e && place <= 0x4d;
const placeOf = (code: number): number => (code >= 0x900 && code <= 0xcff ? code & 0x7f : -1);

function inPlainLatin(text: string): string {
  const letters = text.normalize('NFC').toLowerCase();
  const sounds: string[] = [];
  for (let index = 0; index < letters.length; index++) {
    const place = placeOf(letters.charCodeAt(index));
    sounds.push(place < 0 ? letters.charAt(index) : (soundAtPlace[place] ?? ''));
    if (!isConsonant(place) && place !== NUKTA) continue;
    const next = placeOf(letters.charCodeAt(index + 1));
    if (next !== NUKTA && !isVowelSignOrVirama(next)) sounds.push('a');
  }
  return sounds
    .join('')
    .replace(/[Mṁṃ](?=[a-z])/g, 'n')
    .replace(/M/g, 'm')
    .replace(/ṛ/g, 'ri')
    .replace(/[ktp](?=[aeiou]*[³⁴])/g, (letter) => voiced[letter] ?? letter)
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u200b-\u200d²³⁴'’]/g, '');
}

const respellings: Record<string, string> = {
  w: 'v',
  z: 'j',
  f: 'p',
  q: 'k',
  x: 'ks',
  ee: 'i',
  oo: 'u',
  ou: 'au',
  jn: 'gn',
  gy: 'gn',
  dny: 'gn',
  mb: 'nb',
  mp: 'np',
};
const respelled = new RegExp(Object.keys(respellings).join('|'), 'g');

/**
 * Text in any of the five scripts as lowercase Latin words, folded so that `Bhaktaamara`, भक्तामर
 * and ભક્તામર are the same: no long vowels, aspirates, doubled letters or accents.
 */
export function foldSpelling(text: string): string {
  return inPlainLatin(toLatinDigits(text))
    .replace(/([bcdgjkpstz])h+/g, '$1')
    .replace(respelled, (typed) => respellings[typed] ?? typed)
    .replace(/([a-z])\1+/g, '$1')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}
