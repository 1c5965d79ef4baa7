import AxeBuilder from '@axe-core/playwright';

import { languages } from '@domain/core/languages';

import { expect, test } from '../support/browser/fixtures';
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
    // Screens share their colours, so the two themes take turns.
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await playScene({ page, app, server }, scene, { dark: index % 2 === 1 });
    await expect(page.getByTestId('broken-screen')).toHaveCount(0);

    // Legacy mode runs in the page itself, which is quicker where there are no frames.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const faults = (await axe.analyze()).violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)=".*?"/g, '')}`),
      );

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
