import { Option, program } from 'commander';

import { languages, type Language } from '@domain/core/languages';

import { exitOf, runScript, startTool } from './lifecycle';
import { requireChromium } from './prerequisites';
import { reuseOrStartStack } from './startStack';

export interface ScreenshotOptions {
  area?: string[];
  scene?: string[];
  language: Language[];
  dark?: true;
  scale: number;
  tall?: true;
}

const options = program
  .name('npm run screenshots --')
  .description('Writes a picture of each scene in tests/scenes to .cache/screenshots.')
  .option('--area <names...>', 'only these files of tests/scenes')
  .option('--scene <names...>', 'only these scenes')
  .addOption(new Option('--language <codes...>').choices(languages).default(['en']))
  .option('--dark', 'use the dark theme')
  .option('--scale <factor>', 'the size of text, where 2 is 200%', Number, 1)
  .option('--tall', 'lengthen the screen until the whole page shows')
  .parse()
  .opts<ScreenshotOptions>();

runScript(async () => {
  requireChromium();
  await reuseOrStartStack({ webExport: 'fresh', seeded: true });
  const env = { PARVADEEP_SCREENSHOTS: JSON.stringify(options) };
  return exitOf(startTool('playwright', ['test', '--project=screenshots'], { env }));
});
