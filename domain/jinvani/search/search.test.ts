import fc from 'fast-check';

import { scripts } from '../../core/scripts';
import { convertScript } from '../letters/convert';
import { shelf } from '../shelf';
import { isForSect, versesOf } from '../text';
import { TitleIndex } from './titleIndex';
import { VerseIndex } from './verseIndex';

function indexesOf(sect) {
  const texts = shelf.filter((text) => isForSect(text, sect));
  const [titles, verses] = [new TitleIndex(), new VerseIndex()];
  titles.add(texts);
  for (const text of texts) verses.add(text, 1, versesOf(text));
  return { texts, titles, verses };
}
const digambar = indexesOf('digambar');
const shwetambar = indexesOf('shwetambar');

const casesOf = (index, queries) =>
  Object.entries(queries).flatMap(([id, typed]) =>
    typed.split('|').map((query) => [query, id, index]),
  );

test.each([
  ...casesOf(digambar, {
    'bhaktamar-stotra-48':
      'bhaktamar|bhaktambar|Bhaktaamar|भक्तामर|ભક્તામર|ಭಕ್ತಾಮರ|பக்தாமர|bhakt|bhakta amar|baktamer strotra|mantung|मानतुङ्ग',
    'navkar-mantra': 'navkar|namokar|णमोकार|નવકાર|nawkar mantra|navkarmantra|நவகார',
    'tattvartha-sutra-1': 'tatvarth|tattwartha sutra|तत्वार्थ सूत्र|umaswati|moksh shastra',
    'barah-bhavana': 'bara bhawna|बारह भावना',
    mahavirashtak: 'mahaveerashtak|mahavir ashtak',
  }),
  ...casesOf(shwetambar, {
    uvasaggaharam: 'uvasagaram|uvsagharam|ઉવસગ્ગહરં',
    logassa: 'logass|logas|લોગસ્સ',
    namutthunam: 'namuthunam|namothunam|shakrastav',
    'iriyavahiyam-sutra': 'iriyavahi|iriavahiyam',
    'rishabh-jineshwar-pritam': 'rushabh|anandghanji',
  }),
])('"%s" finds %s first', (query, id, index) => {
  expect(index.titles.find(query)[0]).toBe(id);
});

test.each([
  ['tubhyam namas tribhuvanarti', 'bhaktamar-stotra-48', 26, 'तुभ्यं नमस्त्रिभुवनार्ति-हराय नाथ'],
  ['streenam shatani', 'bhaktamar-stotra-48', 22, 'स्त्रीणां शतानि शतशो जनयन्ति पुत्रान्'],
  ['marna sabko ek din', 'barah-bhavana', 1, 'मरना सबको एक दिन, अपनी अपनी बार॥'],
  ['મરના સબકો', 'barah-bhavana', 1, 'मरना सबको एक दिन, अपनी अपनी बार॥'],
  ['samyag darshan gyan', 'tattvartha-sutra-1', 1, 'सम्यग्दर्शन-ज्ञान-चारित्राणि मोक्षमार्गः॥'],
  ['namo uvajjhayanam', 'navkar-mantra', 1, 'णमो उवज्झायाणं।'],
  ['ணமோ ஸித்தாணம்', 'navkar-mantra', 1, 'णमो सिद्धाणं।'],
])('the line "%s" is in %s at verse %i', (query, textId, position, line) => {
  expect(digambar.verses.find(query, 10)[0]).toEqual({
    textId,
    position,
    label: `${position}`,
    line,
  });
});

test.each(scripts)('every line of the shelf is found as it is shown in %s', (script) => {
  const missed = [digambar, shwetambar].flatMap(({ texts, verses }) =>
    texts.flatMap((text) =>
      versesOf(text).flatMap((verse, index) =>
        convertScript(verse.text, script)
          .split('\n')
          .filter(
            (line) =>
              !verses
                .find(line, 99)
                .some((hit) => hit.textId === text.id && hit.position === index + 1),
          ),
      ),
    ),
  );
  expect(missed).toEqual([]);
});

test('the first letter of the next word keeps the hits, and a text added later is found', () => {
  const titles = new TitleIndex();
  expect(titles.find('b')).toEqual([]);
  titles.add(digambar.texts);
  expect(titles.find('भ')).toContain('bhaktamar-stotra-48');
  expect(titles.find('bhaktamar s')).toEqual(titles.find('bhaktamar'));
});

test('a query with no sound in it finds nothing, and none gives more than the limit', () => {
  for (const query of ['', '  ', '॥', '.*', 'zzqqxx']) {
    expect([digambar.titles.find(query), digambar.verses.find(query, 5)]).toEqual([[], []]);
  }
  expect(digambar.verses.find('darshan', 3)).toHaveLength(3);
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (query) => {
      expect(digambar.titles.find(query).length).toBeLessThanOrEqual(digambar.texts.length);
      expect(digambar.verses.find(query, 5).length).toBeLessThanOrEqual(5);
    }),
    { seed: 6 },
  );
});
