import { sects } from '../core/sects';
import { listTexts, onShelf, withShelfMeanings } from './library';
import { shelf } from './shelf';
import { categories, countVerses, isForSect, meaningIn, versesOf } from './text';

const shelfOf = (sect) => shelf.filter((text) => isForSect(text, sect));

describe('the starter shelf', () => {
  test('holds at least 24 different works', () => {
    const works = shelf.map(({ id }) => id.replace(/-(shwetambar|other|44|48)$/, ''));
    expect(new Set(works).size).toBe(27);
    expect(new Set(shelf.map(({ id }) => id)).size).toBe(shelf.length);
  });

  test.each(['digambar', 'shwetambar'])(
    'gives a %s all three categories, in their own wording',
    (sect) => {
      expect(new Set(shelfOf(sect).map(({ category }) => category))).toEqual(new Set(categories));
      expect(new Set(shelfOf(sect).map(({ recension }) => recension))).toEqual(
        new Set([sect, null]),
      );
    },
  );

  test.each(sects)('gives each common work once to: %s', (sect) => {
    for (const work of ['navkar', 'chattari', 'khamemi', 'bhaktamar', 'tattvartha']) {
      expect(shelfOf(sect).filter(({ id }) => id.startsWith(work))).toHaveLength(1);
    }
  });

  test.each([
    ['bhaktamar-stotra-48', 48, 32, 'गम्भीर'],
    ['bhaktamar-stotra-44', 44, 32, 'उन्निद्र'],
    ['tattvartha-sutra-1', 33, 21, 'भवप्रत्ययो'],
    ['tattvartha-sutra-1-shwetambar', 35, 21, 'द्विविधो'],
  ])('%s has %i verses, and verse %i begins with %s', (id, count, position, opening) => {
    expect(countVerses(onShelf(id))).toBe(count);
    expect(versesOf(onShelf(id))[position - 1].text).toMatch(new RegExp(`^${opening}`));
  });

  // A lost, added or mistyped vowel or conjunct breaks the metre.
  test.each([
    ['bhaktamar-stotra-48', 48, /^GGLGLLLGLLGLG.$/],
    ['mahavirashtak', 8, /^LGGGGGLLLLLGGLLL.$/],
  ])('every line of %s scans', (id, count, metre) => {
    const syllable = /(?:[क-ह]्)*[क-हअ-औ](?!्)[ा-ौ]?[ंः]?/g;
    const lines = versesOf(onShelf(id))
      .slice(0, count)
      .flatMap(({ text }) => text.split('\n'));
    const weightsOf = (line) =>
      line
        .replace(/[\s\-ऽ।॥]/g, '')
        .match(syllable)
        .map((each, index, all) =>
          /[आईऊए-औाीूे-ौंः]/.test(each) || all[index + 1]?.includes('्') ? 'G' : 'L',
        )
        .join('');
    expect(lines).toHaveLength(4 * count);
    expect(lines.filter((line) => !metre.test(weightsOf(line)))).toEqual([]);
  });

  test('explains a prayer in the nearest language that it has', () => {
    const [{ meaning }] = versesOf(onShelf('navkar-mantra'));
    const shown = ['gu', 'mr', 'ta'].map((language) => meaningIn(meaning, language));
    expect(shown).toEqual([meaning.gu, meaning.hi, meaning.en]);
    expect(onShelf('navkar-mantra').modelWrittenMeanings).toBe(true);
  });
});

describe('the library', () => {
  const edition = (id, version, more) => ({ id, titleLatin: id, sect: 'all', version, ...more });
  const stateOf = (entries, id) => entries.find((entry) => entry.id === id);

  test('lists the shelf and then the rest by title, and knows what is out of date', () => {
    const entries = listTexts(
      [edition('z', '1'), edition('B', '2', { sect: 'other' }), edition('logassa', '1')],
      [edition('B', '1'), edition('a-withdrawn', '1')],
    );
    expect(entries.slice(shelf.length)).toMatchObject([
      { id: 'a-withdrawn', keptIn: 'saved', isOutdated: false },
      { id: 'B', keptIn: 'saved', version: '1', isOutdated: true, sect: 'other' },
      { id: 'z', keptIn: 'online', isOutdated: false },
    ]);
    expect(stateOf(entries, 'logassa')).toMatchObject({
      keptIn: 'shelf',
      isOutdated: true,
      sect: 'shwetambar',
    });
  });

  test("lends the shelf's meanings to the same verses of the operator's edition, and to no other", () => {
    const original = onShelf('navkar-mantra');
    const [homage, fruit] = versesOf(original);
    const verses = [
      fruit.text.replace(',', ''),
      'मंगलं भगवान् वीरो',
      homage.text.replace(/णमो/g, 'नमो'),
    ];
    const sections = [{ title: null, verses: verses.map((text) => ({ text, meaning: null })) }];
    const lent = withShelfMeanings({ ...original, sections, modelWrittenMeanings: false });
    expect(versesOf(lent).map(({ meaning }) => meaning)).toEqual([
      fruit.meaning,
      null,
      homage.meaning,
    ]);
    expect(lent.modelWrittenMeanings).toBe(true);
  });
});
