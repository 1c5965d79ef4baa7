import path from 'node:path';

import { onShelf } from '@domain/jinvani/library';
import { textFromForm } from '@domain/jinvani/files/textForm';
import { versesOf } from '@domain/jinvani/text';

import { publishTexts } from '../../operator/jinvani/publish';
import { distinctTexts, readTexts } from '../../operator/jinvani/textFiles';
import type { DevContext } from '../context';
import { ROOT } from '../stack';

/** Shelf texts bound as one book, so that there is a long text with sections and no invented verse. */
const anthology = (details: object, textIds: string[]) =>
  textFromForm({
    ...details,
    numbering: 'bySection',
    source: 'Sample text of the development seed',
    sections: textIds
      .flatMap((id) => onShelf(id) ?? [])
      .map((text) => ({ title: text.title, verses: versesOf(text).map((verse) => verse.text) })),
  });

export async function seedJinvani({ db }: DevContext): Promise<void> {
  await publishTexts(db, [
    ...distinctTexts(await readTexts(path.join(ROOT, 'dev', 'seed', 'texts'))),
    anthology(
      {
        id: 'stotra-sangrah',
        title: 'स्तोत्र संग्रह',
        titleLatin: 'Stotra Sangrah',
        category: 'stuti',
        sect: 'digambar',
        language: 'sa',
      },
      ['darshan-path', 'mahavirashtak', 'bhaktamar-stotra-48'],
    ),
    anthology(
      {
        id: 'samayik-sutra-sangrah',
        title: 'सामायिक सूत्र संग्रह',
        titleLatin: 'Samayik Sutra Sangrah',
        category: 'scripture',
        sect: 'shwetambar',
        language: 'pra',
      },
      [
        'panchindiya-sutra',
        'iriyavahiyam-sutra',
        'tassa-uttari-sutra',
        'annattha-sutra',
        'logassa',
      ],
    ),
  ]);
}
