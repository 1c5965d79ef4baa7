import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { exitOf, runScript, startTool } from './lifecycle';
import { requireChromium } from './prerequisites';
import { unreachedRules } from './ruleCoverage';
import { startTestStack } from './startStack';

interface Tally {
  passed: number;
  failed: number;
}

const jestReport = z
  .object({ numPassedTests: z.int(), numFailedTests: z.int(), numRuntimeErrorTestSuites: z.int() })
  .transform((report) => ({
    passed: report.numPassedTests,
    failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
  }));

const playwrightReport = z
  .object({ stats: z.object({ expected: z.int(), unexpected: z.int() }) })
  .transform(({ stats }) => ({ passed: stats.expected, failed: stats.unexpected }));

/** A runner that ends badly counts as a failure, even if it reported none. */
function tally(exitCode: number, file: string, report: z.ZodType<Tally>): Tally {
  if (!existsSync(file)) return { passed: 0, failed: 1 };
  const { passed, failed } = report.parse(JSON.parse(readFileSync(file, 'utf8')));
  return { passed, failed: exitCode === 0 ? failed : Math.max(failed, 1) };
}

async function runJest(folder: string): Promise<Tally> {
  const file = path.join(folder, 'jest.json');
  const jest = startTool('jest', ['--maxWorkers=2', '--json', `--outputFile=${file}`]);
  return tally(await exitOf(jest), file, jestReport);
}

async function checkRuleCoverage(): Promise<Tally> {
  const unreached = await unreachedRules();
  for (const place of unreached) console.log(`No test reaches ${place}`);
  return unreached.length === 0 ? { passed: 1, failed: 0 } : { passed: 0, failed: 1 };
}

async function runPlaywright(folder: string): Promise<Tally> {
  const file = path.join(folder, 'playwright.json');
  const args = ['test', '--project=acceptance', '--reporter=list,json'];
  const playwright = startTool('playwright', args, { env: { PLAYWRIGHT_JSON_OUTPUT_FILE: file } });
  return tally(await exitOf(playwright), file, playwrightReport);
}

runScript(async () => {
  requireChromium();
  console.log('Starting the emulators and exporting the app…');
  const { folder } = await startTestStack({ webExport: 'fresh', seeded: true });
  const tallies = [await runJest(folder), await checkRuleCoverage(), await runPlaywright(folder)];
  const count = (outcome: keyof Tally) => tallies.reduce((sum, each) => sum + each[outcome], 0);
  console.log(`\n${count('passed')} passed, ${count('failed')} failed`);
  return count('failed') === 0 ? 0 : 1;
});
