import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { DevContext } from '../../../dev/context';
import { ROOT } from '../../../dev/stack';
import type { Scene, Step } from '../../scenes/scene';
import type { AppDriver } from './fixtures';
import type { Launch } from './openApp';

const SCENES = path.join(ROOT, 'tests', 'scenes');
const LONG_PRESS_MS = 800;
const STILL_MS = 300;
const SETTLE_LIMIT_MS = 5000;

export interface Stage {
  page: Page;
  app: AppDriver;
  server: DevContext;
}

/** The `scenes` of every file in tests/scenes, each with that file's name as its area. */
export function allScenes(): (Scene & { area: string })[] {
  const load = createRequire(__filename);
  return readdirSync(SCENES).flatMap((file) => {
    const { scenes = [] } = load(path.join(SCENES, file)) as { scenes?: Scene[] };
    return scenes.map((scene) => ({ ...scene, area: path.basename(file, '.ts') }));
  });
}

async function takeStep(stage: Stage, step: Step) {
  const find = (testID: string) => stage.page.getByTestId(testID).filter({ visible: true }).first();
  if (typeof step === 'function') await step(stage);
  else if ('tap' in step) await find(step.tap).click();
  else if ('longPress' in step) await find(step.longPress).click({ delay: LONG_PRESS_MS });
  else if ('fill' in step) await find(step.fill).fill(step.text);
  else if ('see' in step) await find(step.see).waitFor();
  else await stage.app.network(step.network);
}

/** Waits until no spinner shows and the page has stopped changing, or for a few seconds at most. */
export async function settle(page: Page): Promise<void> {
  const spinners = page.locator('[role=progressbar]:not([aria-valuenow]):visible');
  const deadline = Date.now() + SETTLE_LIMIT_MS;
  let last = '';
  while (Date.now() < deadline) {
    const { markup, isLoaded } = await page.evaluate(() => ({
      markup: document.body.innerText && document.body.innerHTML,
      isLoaded:
        document.fonts.status === 'loaded' &&
        [...document.images].every((image) => image.complete || image.y > innerHeight),
    }));
    if (markup && markup === last && isLoaded && (await spinners.count()) === 0) return;
    last = markup;
    await page.waitForTimeout(STILL_MS);
  }
}

/** Brings a scene onto the page, in the given language, theme and text size. */
export async function playScene(stage: Stage, scene: Scene, look: Launch = {}): Promise<void> {
  const prepared = { ...scene, ...(await scene.prepare?.(stage.server)) };
  // Signing in takes the network, so that comes first and the app is then started again.
  const signsInFirst = prepared.network && prepared.as;
  if (signsInFirst) {
    await stage.app.open('', { ...prepared, ...look });
    await stage.page.getByRole('tab').first().waitFor();
  }
  if (prepared.network) await stage.app.network(prepared.network);
  await stage.app.open(prepared.path, {
    ...prepared,
    ...look,
    ...(signsInFirst && { as: undefined }),
  });
  for (const step of prepared.steps ?? []) await takeStep(stage, step);
  await settle(stage.page);
}
