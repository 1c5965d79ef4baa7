import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const folder = path.join(__dirname, '../../domain/geo/tables');

export function writeTable(name: string, table: unknown): void {
  const json = JSON.stringify(table);
  mkdirSync(folder, { recursive: true });
  writeFileSync(path.join(folder, `${name}.table.json`), json);
  console.log(`${name}: ${Math.round(Buffer.byteLength(json) / 1024)} kB`);
}
