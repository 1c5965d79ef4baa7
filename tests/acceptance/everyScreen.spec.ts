import AxeBuilder from '@axe-core/playwright';

import { languages } from '@domain/core/languages';

import { expect } from '../support/browser/fixtures';
import { test } from '../support/browser/keptPage';
import { findLayoutFaults } from '../support/browser/layoutFaults';
import { allScenes, playScene } from '../support/browser/scenes';

async function switchLook(detail) {
  const frame = () => new Promise(requestAnimationFrame);
  document.dispatchEvent(new CustomEvent('dev/look', { detail }));
  await frame();
  await document.fonts.ready;
  await frame();
  await frame();
}

allScenes().forEach((scene, index) => {
  test(`${scene.area}/${scene.name} is accessible, and fits in every language and size`, async ({
    page,
    app,
    server,
  }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    // Screens share their colours, so the two themes take turns.
    await playScene({ page, app, server }, scene, { dark: index % 2 === 1 });
    await expect(page.getByTestId('broken-screen')).toHaveCount(0);

    // Legacy mode runs in the page itself, which is quicker where there are no frames.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const faults = (await axe.analyze()).violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)=".*?"/g, '')}`),
      );

    // Only the layout is measured, so nothing needs painting.
    await page.addStyleTag({ content: 'html { visibility: hidden }' });
    for (const textScale of [1, 2]) {
      for (const language of languages) {
        await page.evaluate(switchLook, { language, textScale });
        const found = await page.evaluate(findLayoutFaults, { mayBreakWords: textScale > 1 });
        faults.push(...found.map((fault) => `${language} ×${textScale} ${fault}`));
      }
    }
    expect(faults).toEqual([]);
  });
});

test('the switch of look works, and planted layout faults are found', async ({ page, app }) => {
  await app.open('profile');
  expect(page.viewportSize()).toEqual({ width: 360, height: 640 });
  await page.getByText('Language', { exact: true }).waitFor();
  await page.evaluate(switchLook, { language: 'ta', textScale: 2 });
  await expect(page.getByText('மொழி', { exact: true })).toHaveCSS('font-size', '30px');

  await page.setContent(`
    <p style="width: 40px; white-space: nowrap">A long line</p>
    <p style="width: 60px; height: 20px; overflow: hidden">one two one two</p>
    <p style="width: 40px; overflow-wrap: anywhere">Paryushan</p>
    <p>form.title</p>`);
  expect(await page.evaluate(findLayoutFaults, { mayBreakWords: false })).toEqual([
    'too wide: A long line',
    'too tall: one two one two',
    'breaks Paryushan: Paryushan',
    'not words: form.title',
  ]);
});
