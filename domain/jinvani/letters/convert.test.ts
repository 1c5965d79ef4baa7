import { transliterate } from 'lipilekhika';

import { scripts, splitByScript } from '../../core/scripts';
import { shelf } from '../shelf';
import { versesOf } from '../text';
import { convertScript } from './convert';

const verses = shelf.flatMap(versesOf).map((verse) => verse.text);

test.each([
  ['णमो अरिहंताणं', 'gujarati', 'ણમો અરિહંતાણં'],
  ['णमो अरिहंताणं', 'kannada', 'ಣಮೋ ಅರಿಹಂತಾಣಂ'],
  ['णमो अरिहंताणं', 'tamil', 'ணமோ அரிஹந்தாணம்'],
  ['णमो अरिहंताणं', 'latin', 'ṇamo arihantāṇaṁ'],
  ['નમો સિદ્ધાણં ૧૨', 'devanagari', 'नमो सिद्धाणं १२'],
  ['નમો સિદ્ધાણં ૧૨', 'tamil', 'நமோ ஸித்³தா⁴ணம் 12'],
  ['भोग दौलत', 'tamil', 'போ⁴க³ தௌ³லத'],
  ['ॐ सोऽहं', 'tamil', 'ஓம் ஸோ’ஹம்'],
  ['ॐ सोऽहं छवि', 'latin', 'oṁ so’haṁ chhavi'],
  ['कबहुँ पड़े', 'gujarati', 'કબહું પડે'],
  ['शान्ति गङ्गा सम्यक्', 'kannada', 'ಶಾಂತಿ ಗಂಗಾ ಸಮ್ಯಕ್'],
  ['कबहुँ पड़े शान्ति', 'devanagari', 'कबहुँ पड़े शान्ति'],
  ['நாலடியார்', 'latin', 'நாலடியார்'],
])('%s in %s letters', (text, script, written) => {
  expect(convertScript(text, script)).toBe(written);
});

test.each(scripts)('every verse of the shelf converts wholly to %s', (script) => {
  const runs = verses.flatMap((verse) => splitByScript(convertScript(verse, script)));
  expect(runs.filter((run) => run.script !== script)).toEqual([]);
});

test.each([
  ['gujarati', 'Gujarati'],
  ['kannada', 'Kannada'],
  ['tamil', 'Tamil-Extended'],
])('the table writes %s as the library does, where no nasal is respelled', async (script, name) => {
  const words = verses.join(' ').split(/[\s-]/);
  const plain = words.filter((word) => !/[ंँ़ऽ]|[ङञणनम]्/.test(word)).join(' ');
  expect(convertScript(plain, script)).toBe(await transliterate(plain, 'Devanagari', name));
});
