// Derives domain/jinvani/letters/syllables.table.json from lipilekhika (MIT):
//   npx tsx scripts/jinvani/syllables.ts
// The library is asynchronous, and Metro would bundle its twenty scripts and its WebAssembly, which
// Hermes cannot run. With a table, a verse is converted while it is drawn.
import { writeFile } from 'node:fs/promises';
import { transliterate } from 'lipilekhika';

const consonants = [...'कखगघङचछजझञटठडढणतथदधनपफबभमयरलळवशषसह'];
const vowelSigns = ['', ...'ािीुूृॄॢॅेैॉोौ्'];
const others = [...'अआइईउऊऋॠऌऍएऐऑओऔंःऽॐ०१२३४५६७८९'];
const syllables = [
  ...others,
  // A slip of the typist can leave a sign without its consonant.
  ...vowelSigns.slice(1),
  ...consonants.flatMap((consonant) => vowelSigns.map((sign) => consonant + sign)),
].join(' ');

async function writeTable(): Promise<void> {
  const table = {
    devanagari: syllables,
    gujarati: await transliterate(syllables, 'Devanagari', 'Gujarati'),
    kannada: await transliterate(syllables, 'Devanagari', 'Kannada'),
    tamil: await transliterate(syllables, 'Devanagari', 'Tamil-Extended'),
    latin: await transliterate(syllables, 'Devanagari', 'Romanized'),
  };
  await writeFile(
    'domain/jinvani/letters/syllables.table.json',
    `${JSON.stringify(table, null, 2)}\n`,
  );
}

void writeTable();
