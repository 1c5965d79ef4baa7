import path from 'node:path';

import type { Page } from '@playwright/test';

import type { ScreenshotOptions } from '../../../dev/scripts/screenshots';
import { test } from './fixtures';
import { smallPhone } from './phone';
import { allScenes, playScene, settle } from './scenes';

const TALLEST = 3000;

// Only `npm run screenshots` asks for any.
const options: ScreenshotOptions = JSON.parse(
  process.env.PARVADEEP_SCREENSHOTS ?? '{"language":[]}',
);

async function showWholePage(page: Page) {
  const hidden = await page.evaluate(() => {
    const scrollers = [...document.querySelectorAll('div')].filter((element) =>
      /auto|scroll/.test(getComputedStyle(element).overflowY),
    );
    return Math.max(0, ...scrollers.map((each) => each.scrollHeight - each.clientHeight));
  });
  const { width, height } = smallPhone.viewport;
  await page.setViewportSize({ width, height: Math.min(height + hidden, TALLEST) });
  await settle(page);
}

test.use({ deviceScaleFactor: options.tall ? 1 : 2 });

for (const language of options.language) {
  const { dark, scale, tall } = options;
  const look = [language, dark && 'dark', scale !== 1 && `x${scale}`].filter(Boolean).join('-');

  for (const scene of allScenes()) {
    if (options.area && !options.area.includes(scene.area)) continue;
    if (options.scene && !options.scene.includes(scene.name)) continue;
    const file = path.join('.cache', 'screenshots', scene.area, `${scene.name}.${look}.png`);

    test(file, async ({ page, app, server }) => {
      await playScene({ page, app, server }, scene, { language, dark, textScale: scale });
      if (tall) await showWholePage(page);
      await page.screenshot({ path: file });
    });
  }
}
