import { setTimeout as sleep } from 'node:timers/promises';

import { program } from 'commander';

import { formatMobile } from '@domain/account/mobile';
import { MINUTE } from '@domain/core/time';

import { logins } from '../logins';
import type { Stack } from '../stack';
import { exportApp, startMetro } from './app';
import { exitOf, runScript, stopScript } from './lifecycle';
import { isListening } from './prerequisites';
import { startStack } from './startStack';

const options = program
  .name('npm run dev --')
  .description('Starts the emulators, seeds them, and serves the app.')
  .option('--exported', 'serve a web export of the app, which is lighter than Metro')
  .option('--no-app', 'build no app; the last web export is still served')
  .option('--no-seed', 'leave the emulators empty')
  .option('--export-only', 'export the app again for a stack that is up, and end')
  .parse()
  .opts<{ exported?: true; app: boolean; seed: boolean; exportOnly?: true }>();

async function serveWithMetro(stack: Stack) {
  const metro = startMetro(stack);
  metro.stdout?.pipe(process.stdout);
  void exitOf(metro).then(stopScript);
  while (!(await isListening(stack.ports.app))) await sleep(200);
}

function runJobsEachMinute({ functionsUrl }: Stack) {
  const run = () => fetch(`${functionsUrl}/devJobs`, { method: 'POST' }).catch(console.error);
  setInterval(run, MINUTE);
}

function welcome({ appUrl }: Stack) {
  console.log(`\nParvadeep is running at ${appUrl}\n`);
  console.log('Test logins (the code is shown in the app, and printed here):');
  for (const { mobile, about } of Object.values(logins)) {
    console.log(`  ${formatMobile(mobile)}  ${about}`);
  }
  console.log('\nCtrl-C stops everything.\n');
}

runScript(async () => {
  if (options.exportOnly) return exportApp().then(() => 0);

  const webExport = !options.app ? 'last' : options.exported ? 'fresh' : 'none';
  console.log('Starting the emulators…');
  const stack = await startStack({ webExport, seeded: options.seed, watch: true });
  if (webExport === 'none') await serveWithMetro(stack);
  runJobsEachMinute(stack);
  welcome(stack);
  return new Promise<never>(() => undefined);
});
