import { verseAt } from '../numbering';
import type { Excerpt } from '../recital';
import type { SacredText, Verse } from '../text';
import { consonantsOf, lineSound } from './sounds';

/** The second form is tried when the first finds nothing. Shorter queries would match anywhere. */
const forms = [
  { fold: (sound: string) => sound, shortest: 4 },
  { fold: consonantsOf, shortest: 5 },
];
type Form = (typeof forms)[number];

/** Neighbouring verses of one text, folded into one string that a single `indexOf` scans. */
interface Run {
  form: Form;
  text: SacredText;
  firstPosition: number;
  folded: string;
  ends: number[];
}

/** The line in which a match begins. Its first sound may be shared with the line before. */
function lineAt(verse: string, offset: number, form: Form): string {
  let soFar = '';
  const reaches = (line: string) => form.fold(lineSound((soFar += ` ${line}`))).length > offset + 1;
  return verse.split('\n').find(reaches) ?? verse;
}

function findInRun(
  { form, text, firstPosition, folded, ends }: Run,
  needle: string,
  limit: number,
) {
  const hits: Excerpt[] = [];
  let at = folded.indexOf(needle);
  while (at >= 0 && hits.length < limit) {
    const index = ends.findIndex((end) => end > at);
    const verse = verseAt(text, firstPosition + index);
    if (!verse) break;
    const line = lineAt(verse.text, at - (ends[index - 1] ?? 0), form);
    hits.push({ textId: text.id, position: verse.position, label: verse.label, line });
    at = folded.indexOf(needle, ends[index]);
  }
  return hits;
}

/** Finds verses by the sound of a remembered line. */
export class VerseIndex {
  private readonly runs: Run[] = [];

  /** Takes a text a few verses at a time, so that indexing a long one can pause. */
  add(text: SacredText, firstPosition: number, verses: readonly Verse[]): void {
    const sounds = verses.map((verse) => lineSound(verse.text));
    for (const form of forms) {
      const folded = sounds.map(form.fold);
      let end = 0;
      const ends = folded.map((verse) => (end += verse.length + 1));
      this.runs.push({ form, text, firstPosition, folded: folded.join('\n'), ends });
    }
  }

  find(query: string, limit: number): Excerpt[] {
    const sound = lineSound(query);
    const hits: Excerpt[] = [];
    for (const form of forms) {
      const needle = form.fold(sound);
      if (hits.length > 0 || needle.length < form.shortest) break;
      for (const run of this.runs) {
        if (run.form === form && hits.length < limit) {
          hits.push(...findInRun(run, needle, limit - hits.length));
        }
      }
    }
    return hits;
  }
}
