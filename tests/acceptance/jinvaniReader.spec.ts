import { randomUUID } from 'node:crypto';

import { publishTexts } from '../../operator/jinvani/publish';
import { expect, test } from '../support/browser/fixtures';
import { expectVerseAtTop, goToVerse, scrollThrough, shown } from '../support/browser/reader';
import { sampleText, sampleVerses } from '../support/sampleTexts';

test('the verse being read stays in view through a change of size or script, and a restart', async ({
  page,
  app,
}) => {
  await app.open('jinvani/text/bhaktamar-stotra-48', { language: 'hi' });
  await goToVerse(page, '४९');
  await expect(page.getByRole('alert')).toContainText('1 से 48');
  await shown(page, 'sheet-close').click();
  await goToVerse(page, '२०');
  await expectVerseAtTop(page, 20);
  await expect(async () => {
    await shown(page, 'verse-22').evaluate((verse) => verse.scrollIntoView());
    await expect(shown(page, 'place-label')).toHaveText('22 / 48', { timeout: 1000 });
  }).toPass();

  for (const control of [...Array(6).fill('size-more'), ...Array(8).fill('size-less')]) {
    await shown(page, control).click();
    await expectVerseAtTop(page, 22);
  }
  await shown(page, 'night').click();
  await shown(page, 'open-options').click();
  await shown(page, 'script-tamil').click();
  await shown(page, 'sheet-close').click();
  await expectVerseAtTop(page, 22);

  await page.reload();
  await expectVerseAtTop(page, 22);
  await expect(shown(page, 'verse-22')).toContainText('ஸ்த்ரீணாம்');
  await expect(shown(page, 'reader')).toHaveCSS('background-color', 'rgb(13, 16, 32)');
  await shown(page, 'back').click();
  await shown(page, 'tab-Jinvani').click();
  await expect(shown(page, 'continue-reading')).toContainText('पद 22');
});

test('a scroll in the instant after a jump is never taken and then taken back', async ({
  page,
  app,
}) => {
  await app.open('jinvani/text/bhaktamar-stotra-48', { language: 'hi' });
  await shown(page, 'place').click();
  await shown(page, 'go-number').fill('20');
  const labels = await shown(page, 'go').evaluate(async (go: HTMLElement) => {
    const find = (testId) => document.querySelector(`[data-testid=${testId}]`);
    go.click();
    while (!find('verse-22')) await new Promise((resume) => setTimeout(resume));
    find('verse-22').scrollIntoView();
    const seen = [];
    while (seen.length < 40) {
      await new Promise(requestAnimationFrame);
      seen.push(find('place-label').textContent);
    }
    return seen;
  });
  expect(new Set(labels)).toEqual(new Set(['20 / 48']));
  await expectVerseAtTop(page, 20);
});

test('a long text jumps by its contents, and scrolls both ways without skipping a verse', async ({
  page,
  app,
  server,
}) => {
  const sutras = (count) => Array.from({ length: count }, () => 'परस्परोपग्रहो जीवानाम्');
  const sections = [
    { title: 'प्रथम', verses: [...sampleVerses(300), ...sutras(200)] },
    { title: 'द्वितीय', verses: sutras(200) },
  ];
  const text = sampleText(`long-${randomUUID()}`, [], { sections });
  await publishTexts(server.db, [text]);
  await app.open(`jinvani/text/${text.id}`);

  for (const direction of [-1, 1]) {
    await shown(page, 'place').click();
    await shown(page, 'section-2').click();
    await expect(page.getByRole('heading', { name: 'dvitīya' })).toBeInViewport();
    await expect(shown(page, 'place-label')).toHaveText('501 / 700');
    const seen = (await scrollThrough(shown(page, 'verses'), 'verse-', direction * 150, 90)).map(
      Number,
    );
    expect(seen.length).toBeGreaterThanOrEqual(90);
    expect(Math.max(...seen) - Math.min(...seen) + 1).toBe(seen.length);
  }
  await goToVerse(page, '700');
  await expectVerseAtTop(page, 700);
  await expect(shown(page, 'credit')).toHaveText('Source: A sample edition');
});

test('a verse is explained, shared and reported, while the screen stays awake', async ({
  page,
  app,
  server,
}) => {
  await page.addInitScript(() => {
    navigator.share = async ({ text }) => void (window.shared = text);
    navigator.wakeLock.request = async () => {
      window.isAwake = true;
      return { release: () => (window.isAwake = false) };
    };
  });
  await app.open('jinvani/text/logassa?verse=7', { sect: 'shwetambar' });
  await shown(page, 'open-options').click();
  await expect(shown(page, 'meanings')).toContainText('written by an AI model');
  await shown(page, 'meanings').click();
  await shown(page, 'sheet-close').click();
  await expect(shown(page, 'verse-7')).toContainText('Purer than moons');
  expect(await page.evaluate(() => window.isAwake)).toBe(true);

  await shown(page, 'verse-7').click();
  await shown(page, 'share-verse').click();
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toMatch(/^chandesu .*Logassa Sutra · Verse 7$/s);
  await shown(page, 'report-verse').click();
  await expect(shown(page, 'message')).toHaveValue(/^Mistake in Logassa Sutra · Verse 7/);
  await expect.poll(() => page.evaluate(() => window.isAwake)).toBe(false);
  await shown(page, 'send').click();
  await expect
    .poll(async () =>
      (await server.db.collection('supportTickets').get()).docs.map((ticket) =>
        ticket.get('message'),
      ),
    )
    .toContainEqual(expect.stringContaining('parvadeep://jinvani/text/logassa?verse=7'));
});
