import { context, stop } from 'esbuild';

import { ROOT } from '../stack';
import { Obstacle, onStop } from './lifecycle';

/** The emulator reloads the functions whenever this bundle is written again. */
export async function bundleFunctions({ watch }: { watch: boolean }): Promise<void> {
  const bundler = await context({
    absWorkingDir: ROOT,
    entryPoints: ['dev/functions/index.ts'],
    outfile: 'dev/functions/lib/index.js',
    bundle: true,
    platform: 'node',
    packages: 'external',
    // The CLI finds the functions in a process to which it passes no environment.
    banner: { js: "process.env.METADATA_SERVER_DETECTION = 'none';" },
  });
  onStop(stop);
  await bundler.rebuild().catch(() => {
    throw new Obstacle('The functions do not compile.');
  });
  if (watch) await bundler.watch();
  else await bundler.dispose();
}
