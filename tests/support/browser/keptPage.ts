import type { Page } from '@playwright/test';

import { currentStack } from '../../../dev/stack';
import { test as base } from './fixtures';

let kept: Page | undefined;

/**
 * For many short visits. A worker keeps one page, with its compiled script and its fonts, and
 * empties it after each test. A failure ends the worker, and so the page too.
 */
export const test = base.extend({
  async context({ browser }, provide) {
    const page = (kept ??= await (await browser.newContext()).newPage());
    const context = page.context();
    await provide(context);
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    await context.setOffline(false);
    await context.clearPermissions();
    // A file of the app's own origin, where nothing runs that could write again.
    await page.goto(`${currentStack().appUrl}/metadata.json`);
    await page.evaluate(() => localStorage.clear());
  },

  page: ({ context }, provide) => provide(context.pages()[0]),
});
