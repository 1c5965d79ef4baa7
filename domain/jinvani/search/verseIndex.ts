import { consonantsOf, lineSound } from './sounds';

export interface VerseHit {
  textId: string;
  position: number;
  /** The line of the verse in which the match begins. */
  line: string;
}

/** The second form is tried when the first finds nothing. Shorter queries would match anywhere. */
const forms = [
  { fold: (sound: string) => sound, shortest: 4 },
  { fold: consonantsOf, shortest: 5 },
];
type Form = (typeof forms)[number];

/** Neighbouring verses of one text, folded into one string that a single `indexOf` scans. */
interface Run {
  form: Form;
  textId: string;
  firstPosition: number;
  verses: readonly string[];
  folded: string;
  ends: number[];
}

function lineAt(verse: string, offset: number, form: Form): string {
  let end = 0;
  const lines = verse.split('\n');
  return lines.find((line) => (end += form.fold(lineSound(line)).length) > offset + 1) ?? verse;
}

function findInRun(run: Run, needle: string, limit: number): VerseHit[] {
  const hits: VerseHit[] = [];
  let at = run.folded.indexOf(needle);
  while (at >= 0 && hits.length < limit) {
    const index = run.ends.findIndex((end) => end > at);
    const line = lineAt(run.verses[index] ?? '', at - (run.ends[index - 1] ?? 0), run.form);
    hits.push({ textId: run.textId, position: run.firstPosition + index, line });
    at = run.folded.indexOf(needle, run.ends[index]);
  }
  return hits;
}

/** Finds verses by the sound of a remembered line. */
export class VerseIndex {
  private readonly runs: Run[] = [];

  add(textId: string, firstPosition: number, verses: readonly string[]): void {
    const sounds = verses.map(lineSound);
    for (const form of forms) {
      const folded = sounds.map(form.fold);
      let end = 0;
      const ends = folded.map((verse) => (end += verse.length + 1));
      this.runs.push({ form, textId, firstPosition, verses, folded: folded.join('\n'), ends });
    }
  }

  find(query: string, limit: number): VerseHit[] {
    const sound = lineSound(query);
    const hits: VerseHit[] = [];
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
