import type { Area } from '../area';
import { defineImport } from '../imports';
import { publishedEntries } from '../jinvani/catalogue';
import { publishTexts, withdrawText } from '../jinvani/publish';
import { distinctTexts, readTexts } from '../jinvani/textFiles';
import { formatTable } from '../table';

export const jinvaniArea: Area = {
  imports: [
    defineImport({
      kind: 'texts',
      description: 'Jinvani texts: .txt or .json files, or folders of them',
      read: readTexts,
      write: ({ db }, files, print) => publishTexts(db, distinctTexts(files), print),
    }),
  ],

  addCommands(program, { connect, print }) {
    const texts = program.command('texts').description('the published Jinvani texts');

    texts
      .command('list')
      .description('show every published text')
      .action(async () => {
        const rows = (await publishedEntries((await connect()).db)).map(
          ({ id, sect, category, verseCount, title }) => ({
            id,
            sect,
            category,
            verses: verseCount,
            title,
          }),
        );
        print(rows.length > 0 ? formatTable(rows) : 'No text is published.');
      });

    texts
      .command('preview <file>')
      .description('show how a file is read, in the JSON form, and publish nothing')
      .action(async (file: string) => {
        for (const { text } of await readTexts(file)) {
          const { credit, sections, ...details } = text;
          print(JSON.stringify({ ...details, source: credit, sections }, null, 2));
        }
      });

    texts
      .command('withdraw <id>')
      .description('take a text out of the library; copies that readers saved stay theirs')
      .action(async (id: string) => {
        await withdrawText((await connect()).db, id);
        print(`${id}: withdrawn`);
      });
  },
};
