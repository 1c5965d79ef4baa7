import { splitByScript } from '../core/scripts';
import { locatePincode } from './pincodes';
import { readPincode } from './pincodeText';
import indiaTable from './tables/indiaTowns.table.json';
import localityTable from './tables/localities.table.json';
import worldTable from './tables/worldCities.table.json';
import type { Town } from './town';
import { spell, type Spelling } from './townSpellings';
import { lookUp, type TownTable } from './townTable';

const MAX_SUGGESTIONS = 6;
const MAX_WORDS = 6;

/** What is searched besides India's towns, tirths and pincodes. */
export interface TownScope {
  /** The larger cities of other countries. */
  worldwide?: boolean;
  /** The quarters of India's largest cities, such as Ghatkopar. */
  localities?: boolean;
}

/** An Indic script writes an a after every bare consonant, whether or not it is spoken. */
const withoutA = (sound: string) => sound.replace(/a/g, '');

/** Patan comes before Patna, which sounds like it, but an old name such as Aurangabad keeps its city. */
function exactFirst(towns: Town[], name: string): Town[] {
  if (spell(towns[0]?.name ?? '').consonants !== spell(name).consonants) return towns;
  const isExact = (town: Town) =>
    [town.name, ...town.localNames].some((own) => own.toLowerCase() === name.toLowerCase());
  return [...towns.filter(isExact), ...towns.filter((town) => !isExact(town))];
}

function townsCalled(name: string, tables: TownTable[], stillTyping: boolean): Town[] {
  // English writes ड़ and ढ़ now as d (Kheda) and now as r (Barmer, Chittorgarh).
  const withR = name.normalize('NFD').replace(/(.)[डढડઢ]\u093c?/g, '$1र');
  const readings = [...new Set([name, withR])].map(spell).filter((keys) => keys.sound);

  const spelled = (spelling: Spelling) =>
    (stillTyping ? [':', ''] : [':']).flatMap((ending) =>
      tables
        .flatMap((table) =>
          readings.map((keys) => lookUp(table, spelling, keys[spelling] + ending, MAX_SUGGESTIONS)),
        )
        .sort(([a], [b]) => (b?.people ?? 0) - (a?.people ?? 0))
        .flat(),
    );

  const script = splitByScript(name)[0]?.script;
  const hits = spelled('sound');
  if (script !== 'latin' || hits.length === 0) {
    const alike = spelled('consonants');
    const sameVowels = alike.filter(({ town }) =>
      readings.some((keys) => withoutA(keys.sound) === withoutA(spell(town.name).sound)),
    );
    hits.push(...sameVowels, ...alike);
  }
  if (script === 'tamil') hits.push(...spelled('unvoiced'));
  const towns = new Map(hits.map(({ town }) => [town.name + town.lat, town]));
  return exactFirst([...towns.values()], name);
}

/** Towns, tirths or the pincode area for what has been typed so far, likeliest first. */
export function suggestTowns(text: string, { worldwide, localities }: TownScope = {}): Town[] {
  if (readPincode(text)) {
    const area = locatePincode(text);
    return area ? [area] : [];
  }
  const tables: TownTable[] = [indiaTable];
  if (worldwide) tables.push(worldTable);
  if (localities) tables.push(localityTable);

  const words = text
    .split(/[\s,]+/)
    .filter(Boolean)
    .slice(0, MAX_WORDS);
  // Words after the name may be its state, as in "Aurangabad, Bihar", or a mere "tirth".
  for (let length = words.length; length > 0; length--) {
    const towns = townsCalled(words.slice(0, length).join(' '), tables, length === words.length);
    if (towns.length === 0) continue;
    const region = spell(words.slice(length).join(' ')).consonants;
    const inRegion = region
      ? towns.filter((town) => spell(town.region).consonants.startsWith(region))
      : [];
    return (inRegion.length > 0 ? inRegion : towns).slice(0, MAX_SUGGESTIONS);
  }
  return [];
}
