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

/** A first letter matches much of the library, so its answer is kept, and worth finding early. */
export const firstLetters = [...'abcdeghijklmnoprstuvy'];

/** Finds texts by title, alias or author, in any of the scripts and in loose spelling. */
export class TitleIndex {
  private readonly index = new MiniSearch<FoldedNames>({
    fields: ['names', 'author', 'voiceless'],
    tokenize: (folded) => folded.split(' '),
    searchOptions: { combineWith: 'AND', prefix: true, boost: { names: 3 }, maxFuzzy: 2 },
  });

  private readonly byFirstSound = new Map<string, string[]>();

  add(texts: readonly TextLabel[]): void {
    this.index.addAll(texts.map(foldNames));
    this.byFirstSound.clear();
  }

  /** Ids, best first. */
  find(query: string): string[] {
    const inTamil = splitByScript(query).some((run) => run.script === 'tamil');
    // A last word that has only its first sound yet would match nearly everything.
    const words = wordSounds(query)
      .join(' ')
      .replace(/ [a-z]$/, '');
    const spellings = [...new Set([words, asOneWord(query).join(' ')])];
    if (inTamil) return this.search(spellings.map(withoutVoicing), ['voiceless']);
    const sound = spellings.join();
    const ids = this.byFirstSound.get(sound) ?? this.search(spellings, ['names', 'author']);
    if (sound.length === 1) this.byFirstSound.set(sound, ids);
    return ids;
  }

  /** Near misses are tried only when nothing matches as it was typed. */
  private search(spellings: string[], fields: string[]): string[] {
    const search = (fuzzy: (word: string) => number | false) =>
      this.index.search({
        combineWith: 'OR',
        queries: spellings.map((words) => ({
          combineWith: 'AND',
          queries: [words],
          fields,
          fuzzy,
        })),
      });
    const asTyped = search(() => false);
    const found = asTyped.length > 0 ? asTyped : search((word) => word.length > 3 && 0.25);
    return found.map((result) => String(result.id));
  }
}
