import { rmSync } from 'node:fs';
import path from 'node:path';

import { Argument, program } from 'commander';

import { Obstacle, runScript } from '../dev/scripts/lifecycle';
import { ROOT } from '../dev/stack';
import { bundleApp } from './release/app';
import { bundleFunctions } from './release/functions';
import { strayFiles } from './release/strayFiles';

const bundlers = { functions: bundleFunctions, app: bundleApp };

const [only] = program
  .name('npm run build --')
  .description('Writes the production bundles under dist/.')
  .addArgument(new Argument('[part]', 'one part instead of both').choices(Object.keys(bundlers)))
  .parse().args;

runScript(async () => {
  for (const [part, bundle] of Object.entries(bundlers)) {
    if (only && only !== part) continue;
    const folder = path.join(ROOT, 'dist', part);
    rmSync(folder, { recursive: true, force: true });
    const sources = await bundle(folder);
    const stray = strayFiles(sources);
    if (stray.length > 0) {
      rmSync(folder, { recursive: true });
      throw new Obstacle(`Development code is in the ${part} bundle:\n${stray.join('\n')}`);
    }
    console.log(`dist/${part}: ${sources.length} source files, none from dev/`);
  }
  return 0;
});
