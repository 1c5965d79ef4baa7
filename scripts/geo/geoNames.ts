import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import Papa from 'papaparse';

/** The rows of one of GeoNames' own files, found from the main file of the package that ships it. */
export function readGeoNames(packageName: string, file: string): string[][] {
  const folder = path.dirname(createRequire(__filename).resolve(packageName));
  const text = readFileSync(path.join(folder, file), 'utf8');
  // These files quote nothing, which is what fast mode assumes.
  return Papa.parse<string[]>(text, { delimiter: '\t', fastMode: true, skipEmptyLines: true }).data;
}
