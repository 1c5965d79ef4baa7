import { exitOf, runScript, startTool } from './lifecycle';
import { requireChromium } from './prerequisites';
import { startTestStack } from './startStack';

runScript(async () => {
  requireChromium();
  console.log('Starting the emulators and exporting the app…');
  await startTestStack({ webExport: 'fresh', seeded: true });
  return exitOf(
    startTool('playwright', ['test', '--project=acceptance', ...process.argv.slice(2)]),
  );
});
