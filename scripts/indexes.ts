import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import { deriveIndexes, fieldOverrides } from './deriveIndexes';

const filepath = path.join(__dirname, '..', 'firestore.indexes.json');

async function writeIndexes() {
  const indexes = await deriveIndexes();
  const style = { ...(await resolveConfig(filepath)), filepath };
  writeFileSync(filepath, await format(JSON.stringify({ indexes, fieldOverrides }), style));
  console.log(`${path.basename(filepath)}: ${indexes.length} composite indexes`);
}

void writeIndexes();
