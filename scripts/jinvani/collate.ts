// Compares the starter shelf, verse by verse, with other editions of the same works, and prints
// the words in which they differ:  npx tsx scripts/jinvani/collate.ts FOLDER
import { program } from 'commander';

import { lineSound } from '@domain/jinvani/search/sounds';
import { shelf } from '@domain/jinvani/shelf';
import { versesOf, type SacredText } from '@domain/jinvani/text';

import { readTexts } from '../../operator/jinvani/textFiles';

// Editions differ in spelling and in a word here and there. Less agreement is another verse.
const LEAST_AGREEMENT = 0.7;

const witnessIds: Record<string, string> = {
  'navkar-mantra-shwetambar': 'navkar-mantra-gujarati',
  'khamemi-savva-jive-shwetambar': 'khamemi-savva-jive',
  'tattvartha-sutra-1': 'tattvartha-sutra',
  'tattvartha-sutra-1-shwetambar': 'tattvartha-sutra',
};

/** Verses that the other edition lacks, and those that it words in its own way. */
const departures: Record<string, { lacking?: number[]; reworded?: number[] }> = {
  'navkar-mantra': { lacking: [2] },
  'iriyavahiyam-sutra': { reworded: [1] },
  'tattvartha-sutra-1-shwetambar': { lacking: [21, 35], reworded: [22] },
};

function soundPairs(verse: string): Set<string> {
  const sound = lineSound(verse);
  return new Set(Array.from(sound.slice(1), (_, index) => sound.slice(index, index + 2)));
}

function agreement(one: string, other: string): number {
  const [ours, theirs] = [soundPairs(one), soundPairs(other)];
  return (2 * [...ours].filter((pair) => theirs.has(pair)).length) / (ours.size + theirs.size);
}

function faultsOf(text: SacredText, witness: SacredText | undefined): string[] {
  const { lacking = [], reworded = [] } = departures[text.id] ?? {};
  const theirs = witness?.sections[0]?.verses ?? [];
  const ours = versesOf(text)
    .map((verse, index) => ({ ...verse, number: index + 1 }))
    .filter(({ number }) => !lacking.includes(number));
  if (ours.length !== theirs.length) {
    return [`${text.id}: ${ours.length} verses against ${theirs.length}`];
  }
  return ours.flatMap((verse, index) => {
    const other = theirs[index]?.text ?? '';
    const place = `${text.id} ${verse.number}`;
    const own = verse.text
      .split(/[\s,।॥-]+/)
      .filter((word) => !lineSound(other).includes(lineSound(word)));
    if (own.length > 0) console.log(`${place}: the shelf reads ${own.join(', ')}`);
    const agrees =
      reworded.includes(verse.number) || agreement(verse.text, other) >= LEAST_AGREEMENT;
    return agrees ? [] : [`${place}: it is not the verse of the other edition`];
  });
}

async function collate(folder: string): Promise<void> {
  const witnesses = new Map((await readTexts(folder)).map(({ text }) => [text.id, text]));
  // The texts for other Jains are the two sects' own, under another id.
  const distinct = shelf.filter((text) => text.sect !== 'other');
  const faults = distinct.flatMap((text) =>
    faultsOf(text, witnesses.get(witnessIds[text.id] ?? text.id)),
  );
  console.log(
    [...faults, `${distinct.length} texts collated, with ${faults.length} faults.`].join('\n'),
  );
  process.exitCode = faults.length > 0 ? 1 : 0;
}

void program.argument('<folder>').action(collate).parseAsync();
