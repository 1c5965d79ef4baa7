import { parsePlainText } from './plainText';
import { parseJsonText } from './textForm';

const HEADER =
  'Title: दर्शन पाठ\nCategory: stuti\nSect: digambar\nLanguage: sa\nSource: A temple’s book\n';
const [A, B, C, D] = ['दर्शनं देवदेवस्य।', 'दर्शनं पापनाशनम्', 'दर्शनं स्वर्गसोपानं।', 'दर्शनं मोक्षसाधनम्'];
const CLEAN = `${HEADER}\n${A}\n${B}॥\n\n${C}\n${D}॥\n`;
const expected = {
  id: 'darshana-patha-digambar',
  title: 'दर्शन पाठ',
  titleLatin: 'Darshana Patha',
  aliases: [],
  author: null,
  authorNative: null,
  century: null,
  category: 'stuti',
  sect: 'digambar',
  recension: null,
  language: 'sa',
  script: 'devanagari',
  numbering: 'continuous',
  credit: 'A temple’s book',
  modelWrittenMeanings: false,
  sections: [
    {
      title: null,
      verses: [
        { text: `${A}\n${B}॥`, meaning: null },
        { text: `${C}\n${D}॥`, meaning: null },
      ],
    },
  ],
};

describe('a typed file', () => {
  test.each(
    Object.entries({
      clean: CLEAN,
      'Windows line ends': CLEAN.replace(/\n/g, '\r\n'),
      'stray spaces': CLEAN.replace(/\n/g, ' \t\n\u00a0'),
      'many blank lines': `\n\n${CLEAN.replace(/\n\n/g, '\n\n\n\n')}\n\n`,
      'no gap after the header': CLEAN.replace('\n\n', '\n'),
      'a rule under the header': CLEAN.replace('\n\n', '\n-----\n'),
      'a heading above the header': `॥ श्री ॥\n\n${CLEAN}`,
      'other words': CLEAN.replace('Sect: digambar', 'SECT : Digambara')
        .replace('stuti', 'Stotra')
        .replace(': sa', 'ः Sanskrit'),
      'an empty header': `Author:\n${CLEAN}`,
      'numbers in dandas': `${HEADER}\n${A}\n${B}॥१॥\n\n${C}\n${D}॥ २ ॥`,
      'numbers in bars, with no blank line': `${HEADER}\n${A}\n${B}||1||\n${C}\n${D}।।૨।।`,
      'numbers in front': `${HEADER}\n1. ${A}\n${B}॥\n(२) ${C}\n${D}॥`,
      'numbers on lines of their own': `${HEADER}\n(1)\n${A}\n${B}॥\n\n2\n${C}\n${D}॥`,
    }),
  )('reads the same with: %s', (_name, file) => {
    expect(parsePlainText(file)).toEqual(expected);
  });

  test('has sections, meanings and its own numbering', () => {
    const body = `# प्रथम\n${B}॥१॥\nMeaning (English): Sight\nends sin.\nMeaning hi: पाप मिटता है\n\n#द्वितीय\n\n${D}॥१॥`;
    expect(parsePlainText(`${HEADER}\n${body}`)).toMatchObject({
      numbering: 'bySection',
      sections: [
        {
          title: 'प्रथम',
          verses: [{ text: `${B}॥`, meaning: { en: 'Sight ends sin.', hi: 'पाप मिटता है' } }],
        },
        { title: 'द्वितीय', verses: [{ text: `${D}॥`, meaning: null }] },
      ],
    });
  });

  test.each([
    [`${HEADER}\n${B}॥१॥\n\n${D}॥३॥`, 'line 9: this verse is numbered 3 but comes as verse 2'],
    [`${HEADER}\n${A}\n\n${B}॥१॥`, 'line 9: this verse is numbered 1 but comes as verse 2'],
    [`${A}\n${B}`, 'must begin with header lines'],
    [CLEAN.replace('Source', 'Sorce'), 'line 5: "Sorce" is not a known header'],
    [`Sect: all\n${CLEAN}`, 'line 4: "sect" is given twice'],
    [CLEAN.replace('Sect: digambar\n', ''), 'sect: is missing'],
    [CLEAN.replace('digambar', 'terapanth'), 'sect: Invalid option: expected one of "all"'],
    [`${CLEAN}\n# अंत`, 'line 13: this section holds no verse'],
    [`${CLEAN}Meaning: sight`, 'line 12: name its language'],
    [CLEAN.replace('दर्शन पाठ', 'நாலடியார்'), 'needs a Latin title'],
    [`${HEADER}\n${A.repeat(300)}`, 'sections 1, verses 1, text: is longer than 4000 letters'],
    [`${HEADER}\n${`${A}\n\n`.repeat(20_001)}`, 'more than 20000 verses'],
    [CLEAN.replace(/[ऀ-ॿ]/g, '?'), 'lost its letters'],
    [HEADER, 'holds no verse'],
  ])('is refused with its cause (%#)', (file, cause) => {
    expect(() => parsePlainText(file)).toThrow(cause);
  });
});

describe('a JSON file', () => {
  const form = { ...expected, script: 'Deva', source: expected.credit };

  test('takes verses as strings, and credits a repository', () => {
    const source = { repository: 'temple/books', path: 'darshan.txt', licence: 'Public domain' };
    const sections = [{ verses: [`${A}\n${B}॥`, `${C}\n${D}॥`] }];
    expect(parseJsonText(JSON.stringify({ ...form, source, sections }))).toEqual({
      ...expected,
      credit: 'temple/books, darshan.txt. Public domain',
    });
  });

  test.each([
    ['{"title": ', 'it is not JSON'],
    ['[]', 'expected object'],
    [JSON.stringify({ ...form, id: '../users' }), 'id: takes only'],
    [
      JSON.stringify({ ...form, sections: [{ verses: [A, ' '] }] }),
      'sections 1, verses 2, text: is empty',
    ],
  ])('is refused with its cause (%#)', (file, cause) => {
    expect(() => parseJsonText(file)).toThrow(cause);
  });
});
