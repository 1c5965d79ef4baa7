import { readFileSync } from 'node:fs';

import { expect, test } from '../support/browser/fixtures';
import { devOperator, tempFile } from '../support/operator';

const playing = (page) => page.getByTestId('player-playing').filter({ visible: true }).last();
const videoTime = (page) => page.locator('video').evaluate((video) => video.currentTime);

test('bhajans advance, seek and follow on, stay on other screens, and give way to a video', async ({
  page,
  app,
}) => {
  await app.open('media');
  await page.getByRole('button', { name: 'Prabhat dhun' }).click();
  await expect(playing(page)).toHaveText(/0:0[1-9] \/ 0:30/);

  await page.getByTestId('open-player').filter({ visible: true }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: 'Pause' }).click();
  await sheet.getByRole('button', { name: 'Forward 10 seconds' }).click();
  await expect(sheet.getByTestId('player-paused')).toHaveText(/0:[12]\d \/ 0:30/);
  await sheet.getByRole('button', { name: 'Next bhajan' }).click();
  await expect(playing(page)).toHaveText(/0:0[1-9] \/ 0:24/);
  await sheet.getByRole('slider').click({ position: { x: 290, y: 24 } });
  await expect(sheet.getByRole('heading')).toHaveText('संध्या आरती की धुन');
  await sheet.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(playing(page)).toHaveText(/\/ 0:27/);

  await page.getByRole('button', { name: /media|bhajans/i }).click();
  await page.getByRole('tab', { name: 'Videos' }).click();
  await page.getByRole('button', { name: 'The evening lamp' }).click();
  await expect.poll(() => videoTime(page)).toBeGreaterThan(0.5);
  await expect(page.getByTestId('mini-player')).toHaveCount(0);
});

test('a published file that fails to load can be tried again', async ({ page, app }) => {
  const clip = Buffer.concat([readFileSync('dev/seed/clips/bells.mp3'), Buffer.alloc(1)]);
  const published = await devOperator(
    'media',
    'publish',
    tempFile('a.MP3', clip),
    '--title',
    'Stavan',
  );
  await app.open('media');

  await page.route('**/publicFile?*', (route) => route.abort());
  await page.getByRole('button', { name: 'Stavan' }).click();
  await expect(page.getByText('It could not be played').last()).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(playing(page)).toHaveText(/0:0[1-9] \/ 0:24/);

  await page.route('**/publicFile?*', (route) => route.abort());
  await page.getByRole('tab', { name: 'Videos' }).click();
  await page.getByRole('button', { name: 'The evening lamp' }).click();
  await expect(page.getByTestId('video-failed')).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect.poll(() => videoTime(page)).toBeGreaterThan(0.2);

  expect(await devOperator('media', 'remove', published.match(/\b\w{16}\b/)[0])).toContain(
    'Removed',
  );
});
