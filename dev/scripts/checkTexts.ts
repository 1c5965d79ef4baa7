// Imports a folder of JSON texts into an empty emulator project, reads each back as a phone would,
// and converts every verse to every script:  npx tsx dev/scripts/checkTexts.ts FOLDER
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { program } from 'commander';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { scripts, splitByScript } from '@domain/core/scripts';
import { convertScript, isConvertible } from '@domain/jinvani/letters/convert';
import { textOf, texts, textSections } from '@domain/jinvani/published';
import { versesOf, type SacredText } from '@domain/jinvani/text';

import { getRows, requireRow } from '../../functions/src/core/documents';
import { runScript } from './lifecycle';
import { reuseOrStartStack } from './startStack';

// Not the importer's own reader, which is the thing being checked.
const fileSchema = z.object({
  id: z.string(),
  sections: z.array(
    z.object({ title: z.string().nullable().default(null), verses: z.array(z.string()) }),
  ),
});

async function readBack(db: Firestore, id: string): Promise<SacredText> {
  const head = await requireRow(db, texts, id);
  return textOf({ head, sections: await getRows(db, textSections, head.sectionIds) });
}

function checkConversions(text: SacredText): void {
  for (const [index, verse] of versesOf(text).entries()) {
    for (const script of scripts) {
      const left = splitByScript(convertScript(verse.text, script)).filter(
        (run) => run.script !== script,
      );
      assert.deepEqual(left, [], `${text.id}, verse ${index + 1}, is not wholly in ${script}`);
    }
  }
}

runScript(async () => {
  const [folder = ''] = program.argument('<folder>').parse().args;
  await reuseOrStartStack({ webExport: 'none', seeded: false });
  const { isolatedBackend } = await import('../../tests/support/isolatedBackend');
  const { operate } = await import('../../tests/support/operator');
  const { context, close } = isolatedBackend();

  const files = readdirSync(folder).filter((name) => name.endsWith('.json'));
  for (const tally of [`${files.length} added`, `0 added, 0 changed, ${files.length} unchanged`]) {
    const { output, errors } = await operate(context, 'import', 'texts', folder);
    assert(output.includes(`texts: ${tally}`), errors || output);
  }

  const counts = { texts: files.length, verses: 0, converted: 0 };
  for (const name of files) {
    const file = fileSchema.parse(JSON.parse(readFileSync(path.join(folder, name), 'utf8')));
    const text = await readBack(context.db, file.id);
    const sections = text.sections.map(({ title, verses }) => ({
      title,
      verses: verses.map((verse) => verse.text),
    }));
    assert.deepEqual({ id: text.id, sections }, file);
    counts.verses += versesOf(text).length;
    if (!isConvertible(text.script)) continue;
    checkConversions(text);
    counts.converted += versesOf(text).length;
  }
  await close();
  console.log(
    `${counts.texts} texts and ${counts.verses} verses read back; ${counts.converted} verses convert to every script.`,
  );
  return 0;
});
