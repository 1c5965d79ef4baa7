import { appendFileSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** A list on disk, since each emulated function runs in a process of its own. */
export function openJournal<Entry>(folder: string, name: string) {
  function file() {
    mkdirSync(folder, { recursive: true });
    return path.join(folder, `${name}.jsonl`);
  }
  return {
    append: (entry: Entry): void => appendFileSync(file(), `${JSON.stringify(entry)}\n`),
    read: (): Entry[] =>
      readFileSync(file(), { encoding: 'utf8', flag: 'a+' })
        .split('\n')
        .slice(0, -1)
        .map((line) => JSON.parse(line) as Entry),
  };
}
