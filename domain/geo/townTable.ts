import { INDIA_ZONE } from '../core/time';
import type { Town } from './town';
import type { Spelling } from './townSpellings';

/**
 * Text that is searched as it stands, so that the first keystroke builds no index.
 * `scripts/geo/towns.ts` writes it.
 */
export interface TownTable {
  /** `name|region|lat|lon|people|zone|local names`, largest first. India's zone is left empty. */
  rows: string[];
  /** For each way of spelling, ` key:row` entries with the likeliest first, and a closing space. */
  keys: Record<Spelling, string>;
}

export interface ListedTown {
  town: Town;
  people: number;
}

export function readTownRow(row: string): ListedTown {
  const [name = '', region = '', lat, lon, people, zone, ...localNames] = row.split('|');
  return {
    people: Number(people),
    town: {
      name,
      region,
      localNames,
      lat: Number(lat),
      lon: Number(lon),
      zone: zone || INDIA_ZONE,
      pincode: null,
      approximate: false,
    },
  };
}

/** The likeliest towns with a key that begins so. End `beginning` with a colon for a whole key. */
export function lookUp(
  table: TownTable,
  spelling: Spelling,
  beginning: string,
  limit: number,
): ListedTown[] {
  const keys = table.keys[spelling];
  const needle = ` ${beginning}`;
  const rows = new Set<string>();
  let at = keys.indexOf(needle);
  while (at >= 0 && rows.size < limit) {
    const end = keys.indexOf(' ', at + 1);
    const row = table.rows[Number(keys.slice(keys.indexOf(':', at) + 1, end))];
    if (row) rows.add(row);
    at = keys.indexOf(needle, end);
  }
  return [...rows].map(readTownRow);
}
