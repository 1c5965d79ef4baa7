import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expoEnv } from '../../dev/scripts/app';
import { Obstacle, runQuietly } from '../../dev/scripts/lifecycle';

const PLATFORMS = ['android', 'ios'];

/** Writes the phones' bundles with their assets, and gives the files that went into them. */
export async function bundleApp(folder: string, platforms = PLATFORMS): Promise<string[]> {
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const options = [
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ];
  // Metro's cache, in the temp folder, would keep the last build's EXPO_PUBLIC_ settings.
  const emptyCache = mkdtempSync(path.join(tmpdir(), 'parvadeep-metro-'));
  try {
    const env = { ...expoEnv, TMPDIR: emptyCache };
    await runQuietly('expo', ['export', ...options, '--output-dir', folder, '--source-maps'], {
      env,
    });
  } finally {
    rmSync(emptyCache, { recursive: true });
  }

  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  const maps = files.filter((file) => file.endsWith('.map'));
  if (maps.length < platforms.length) throw new Obstacle('A bundle has no source map to check.');
  const sourcesOf = (map: string): string[] =>
    JSON.parse(readFileSync(path.join(folder, map), 'utf8')).sources;
  return [...new Set(maps.flatMap(sourcesOf))];
}
