import MiniSearch from 'minisearch';
import { splitByScript } from '../../core/scripts';
import type { TextLabel } from '../text';
import { withoutVoicing, wordSounds } from './sounds';

interface FoldedNames {
  id: string;
  names: string;
  author: string;
  voiceless: string;
}

const asOneWord = (name: string): string[] => wordSounds(name.replace(/[\s-]+/g, ''));
const distinct = (words: string[]): string => [...new Set(words)].join(' ');

function foldNames(text: TextLabel): FoldedNames {
  const names = distinct([
    ...wordSounds([text.title, text.titleLatin, ...text.aliases].join(' ')),
    ...asOneWord(text.titleLatin),
  ]);
  const author = distinct(wordSounds(`${text.author ?? ''} ${text.authorNative ?? ''}`));
  return { id: text.id, names, author, voiceless: withoutVoicing(`${names} ${author}`) };
}

/** Finds texts by title, alias or author, in any of the scripts and in loose spelling. */
export class TitleIndex {
  private readonly index = new MiniSearch<FoldedNames>({
    fields: ['names', 'author', 'voiceless'],
    tokenize: (folded) => folded.split(' '),
    searchOptions: { combineWith: 'AND', prefix: true, boost: { names: 3 }, maxFuzzy: 2 },
  });

  add(texts: readonly TextLabel[]): void {
    this.index.addAll(texts.map(foldNames));
  }

  /** Ids, best first. Near misses are tried only when nothing matches as it was typed. */
  find(query: string): string[] {
    const inTamil = splitByScript(query).some((run) => run.script === 'tamil');
    const fields = inTamil ? ['voiceless'] : ['names', 'author'];
    const spellings = new Set([wordSounds(query).join(' '), asOneWord(query).join(' ')]);
    const queries = [...spellings].map((words) => (inTamil ? withoutVoicing(words) : words));
    const search = (fuzzy: (word: string) => number | false) =>
      this.index.search({
        combineWith: 'OR',
        queries: queries.map((words) => ({ combineWith: 'AND', queries: [words], fields, fuzzy })),
      });
    const asTyped = search(() => false);
    const found = asTyped.length > 0 ? asTyped : search((word) => word.length > 3 && 0.25);
    return found.map((result) => String(result.id));
  }
}
