import { readdirSync, readFileSync } from 'node:fs';

import { languages } from '@domain/core/languages';
import { splitByScript } from '@domain/core/scripts';

import { scriptOfLanguage } from '@/i18n/languageNames';

const flatten = (words, prefix) =>
  typeof words === 'string'
    ? [[prefix.slice(0, -1), words]]
    : Object.entries(words).flatMap(([key, inner]) => flatten(inner, `${prefix}${key}.`));

const wordsOf = (language) =>
  new Map(
    readdirSync(`App/i18n/${language}`)
      .filter((file) => file.endsWith('.json'))
      .flatMap((file) =>
        flatten(
          JSON.parse(readFileSync(`App/i18n/${language}/${file}`, 'utf8')),
          file.replace('.json', ':'),
        ),
      ),
  );

const english = wordsOf('en');

// "One receipt" may spell its count out.
const blanksOf = (key, text) =>
  [...new Set(text.match(/{{.*?}}/g))]
    .filter((blank) => !(key.endsWith('_one') && blank === '{{count}}'))
    .sort()
    .join();

describe.each(languages.filter((language) => language !== 'en'))('%s', (language) => {
  const words = [...wordsOf(language)];

  test('has exactly the keys that English has', () => {
    expect(words.map(([key]) => key).sort()).toEqual([...english.keys()].sort());
  });

  test('fills in the same values', () => {
    const differing = words.filter(
      ([key, text]) => blanksOf(key, text) !== blanksOf(key, english.get(key) ?? ''),
    );
    expect(differing).toEqual([]);
  });

  test('is written in its own script, with no sentence left in English', () => {
    const foreign = words.filter(([, text]) => {
      const indic = splitByScript(text).filter((run) => run.script !== 'latin');
      if (indic.length === 0)
        return text === '' || /[a-z]{3}/.test(text.replace(/{{.*?}}|WhatsApp/g, ''));
      return indic.some((run) => run.script !== scriptOfLanguage[language]);
    });
    expect(foreign).toEqual([]);
  });
});

test('every refusal and every schema message has words', () => {
  const sources = ['App', 'domain', 'functions/src', 'operator'].flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
      .map((file) => readFileSync(`${folder}/${file}`, 'utf8')),
  );
  const keys = sources.join('\n').match(/(?<=')\w+:error\.[\w.]+(?=')/g);
  expect(keys.length).toBeGreaterThan(50);
  expect(keys.filter((key) => !english.has(key))).toEqual([]);
});
