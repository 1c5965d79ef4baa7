import { readFileSync, writeFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';

import { build } from 'esbuild';

import { ROOT } from '../../dev/stack';

const RUNTIME = '22';

const packageOf = (specifier: string): string =>
  specifier.split('/', specifier.startsWith('@') ? 2 : 1).join('/');

const installedVersion = (name: string): string =>
  JSON.parse(readFileSync(path.join(ROOT, 'node_modules', name, 'package.json'), 'utf8')).version;

/** Writes the folder that is deployed, and gives the files that went into it. */
export async function bundleFunctions(folder: string): Promise<string[]> {
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['functions/src/index.ts'],
    outfile: path.join(folder, 'index.js'),
    bundle: true,
    platform: 'node',
    packages: 'external',
    metafile: true,
  });

  // A deploy installs only what this manifest lists, so it lists what the bundle asks for, fonts too.
  const specifiers = Object.values(metafile.outputs).flatMap(({ imports }) =>
    imports.map((each) => each.path),
  );
  const packages = specifiers.filter((specifier) => !isBuiltin(specifier)).map(packageOf);
  const manifest = {
    name: 'parvadeep-functions',
    private: true,
    main: 'index.js',
    engines: { node: RUNTIME },
    dependencies: Object.fromEntries(packages.sort().map((name) => [name, installedVersion(name)])),
  };
  writeFileSync(path.join(folder, 'package.json'), JSON.stringify(manifest, null, 2));
  return Object.keys(metafile.inputs);
}
