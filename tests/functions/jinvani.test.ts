import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { textOf, texts, textSections } from '@domain/jinvani/published';
import { shelf } from '@domain/jinvani/shelf';

import { getRows, requireRow } from '../../functions/src/core/documents';
import { publishedEntries } from '../../operator/jinvani/catalogue';
import { publishTexts } from '../../operator/jinvani/publish';
import { testBackend } from '../support/backend';
import { operate, tempFile } from '../support/operator';
import { sampleForm, sampleText, sampleVerses } from '../support/sampleTexts';

const { context, dump, reset } = testBackend();
const { db } = context;
beforeEach(reset);

const jsonOf = (id, verses = sampleVerses(2)) => JSON.stringify(sampleForm(id, verses));

function folderOf(files) {
  const folder = path.dirname(tempFile('README.md', 'Not a text'));
  for (const [name, content] of Object.entries(files))
    writeFileSync(path.join(folder, name), content);
  return folder;
}

async function readBack(id) {
  const head = await requireRow(db, texts, id);
  return textOf({ head, sections: await getRows(db, textSections, head.sectionIds) });
}

const changedPaths = (before, after) =>
  Object.keys({ ...before, ...after }).filter(
    (key) => JSON.stringify(before[key]) !== JSON.stringify(after[key]),
  );

test('a folder is imported with progress, and a second import writes nothing', async () => {
  const first = await operate(
    context,
    'import',
    'texts',
    'dev/seed/texts',
    tempFile('a.json', jsonOf('a')),
  );
  expect(first.output.split('\n')).toEqual([
    '[1/3] atmasiddhi-opening: added (verses: 3)',
    '[2/3] sarva-mangal-mangalyam: added (verses: 1)',
    '[3/3] a: added (verses: 2)',
    'texts: 3 added, 0 changed, 0 unchanged',
  ]);
  const before = await dump();
  const second = await operate(context, 'import', 'texts', 'dev/seed/texts');
  expect(second.output).toContain('texts: 0 added, 0 changed, 2 unchanged');
  expect(await dump()).toEqual(before);
});

test('what the preview prints imports as the same text', async () => {
  const file = 'dev/seed/texts/sarva-mangal.txt';
  await operate(context, 'import', 'texts', file);
  const preview = await operate(null, 'texts', 'preview', file);
  const again = await operate(context, 'import', 'texts', tempFile('same.json', preview.output));
  expect(again.output).toContain('1 unchanged');
});

test('every bad file is named with its cause, and nothing is written', async () => {
  const folder = folderOf({
    'good.json': jsonOf('good'),
    'cut.json': jsonOf('cut').slice(0, 40),
    'notepad.txt': Buffer.from('\ufeffTitle: पाठ', 'utf16le'),
    'untitled.txt': 'Sect: all\n\nणमो अरिहंताणं',
  });
  const { exitCode, errors } = await operate(context, 'import', 'texts', folder);
  expect(exitCode).toBe(1);
  expect(errors).toMatch(
    /cut.json: it is not JSON.*notepad.txt: it is not UTF-8.*untitled.txt: title: is missing/s,
  );

  const twins = await operate(
    context,
    'import',
    'texts',
    folderOf({ 'a.json': jsonOf('x'), 'b.json': jsonOf('x') }),
  );
  expect(twins.errors).toMatch(/b.json: its id "x" is also that of .*a.json/);
  expect(await dump()).toEqual({});
});

test('texts read back whole, with their meanings', async () => {
  await publishTexts(db, shelf);
  expect(await Promise.all(shelf.map(({ id }) => readBack(id)))).toEqual(shelf);
});

test('a long text is cut into small documents, and a correction replaces one of them', async () => {
  const verses = sampleVerses(5000);
  await publishTexts(db, [sampleText('long', verses)]);
  const before = await dump();
  const sizes = Object.values(before).map((fields) => Buffer.byteLength(JSON.stringify(fields)));
  expect(Math.max(...sizes)).toBeLessThan(65_000);

  verses[4999] += ' इति';
  expect(await publishTexts(db, [sampleText('long', verses)])).toMatchObject({ changed: 1 });
  expect(await readBack('long')).toEqual(sampleText('long', verses));
  const after = await dump();
  expect(changedPaths(before, after).filter((key) => key.startsWith('textSections'))).toHaveLength(
    2,
  );
  expect(Object.keys(after)).toHaveLength(Object.keys(before).length);
});

test('a change to a large catalogue touches one of its pages', async () => {
  await publishTexts(
    db,
    Array.from({ length: 260 }, (_, index) => sampleText(`t${index}`, sampleVerses(1))),
  );
  const before = await dump();
  expect((await operate(context, 'texts', 'withdraw', 't255')).output).toBe('t255: withdrawn');
  expect(changedPaths(before, await dump()).sort()).toEqual([
    'catalogues/jinvani',
    'catalogues/jinvani-1',
    expect.stringMatching(/^textSections\/t255_/),
    'texts/t255',
  ]);
  expect(await publishedEntries(db)).toHaveLength(259);
  expect((await operate(context, 'texts', 'list')).output).toMatch(/^t259 +all +scripture +1 /m);
  expect((await operate(context, 'texts', 'withdraw', 't255')).errors).toContain(
    'No text has the id',
  );
});
