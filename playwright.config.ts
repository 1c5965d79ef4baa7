import { defineConfig } from '@playwright/test';

import { currentStack } from './dev/stack';
import { launchOptions, smallPhone } from './tests/support/browser/phone';

export default defineConfig({
  outputDir: '.cache/playwright',
  // One more than two cores, since a test spends much of its time waiting.
  workers: 3,
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...smallPhone,
    baseURL: currentStack().appUrl,
    launchOptions: launchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: 'tests/acceptance' },
    { name: 'screenshots', testDir: 'tests/support/browser', testMatch: 'screenshots.ts' },
  ],
});
