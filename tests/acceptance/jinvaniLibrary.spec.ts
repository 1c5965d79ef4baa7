import { sects } from '@domain/core/sects';
import { VerseIndex } from '@domain/jinvani/search/verseIndex';
import { shelf } from '@domain/jinvani/shelf';
import { isForSect, versesOf } from '@domain/jinvani/text';

import { publishedEntries } from '../../operator/jinvani/catalogue';
import { expect, test } from '../support/browser/fixtures';
import { expectVerseAtTop, scrollThrough, shown } from '../support/browser/reader';

const bhaktamarOf = {
  digambar: 'bhaktamar-stotra-48',
  shwetambar: 'bhaktamar-stotra-44',
  other: 'bhaktamar-stotra-other',
};
const seededFor = {
  digambar: 'stotra-sangrah',
  shwetambar: 'samayik-sutra-sangrah',
  other: 'atmasiddhi-opening',
};

async function expectOnlyTextsOf(sect, page, server) {
  let listed = [];
  await expect(async () => {
    await scrollThrough(shown(page, 'library'), 'text-', 5000);
    listed = await scrollThrough(shown(page, 'library'), 'text-', -200);
    expect(listed).toEqual(
      expect.arrayContaining([bhaktamarOf[sect], seededFor[sect], 'chattari-mangalam']),
    );
  }).toPass({ timeout: 30_000 });
  const known = [...shelf, ...(await publishedEntries(server.db))];
  const sectsListed = listed.map((id) => known.find((text) => text.id === id).sect);
  expect(new Set(sectsListed)).toEqual(new Set([sect, 'all']));
}

test('check 11: a Shwetambar sees only Shwetambar and common texts, and the text size outlasts a restart', async ({
  page,
  app,
  server,
}) => {
  await app.open('', { sect: 'shwetambar' });
  await shown(page, 'tab-Jinvani').click();
  await expect(shown(page, 'library-sect')).toContainText('Shwetambar and common texts');
  await expectOnlyTextsOf('shwetambar', page, server);

  await shown(page, 'category-scripture').click();
  await expect(shown(page, 'text-chattari-mangalam')).toHaveCount(0);
  await shown(page, 'text-iriyavahiyam-sutra').click();
  const line = page.getByText('ichchhākāreṇa sandisaha');
  await expect(line).toHaveCSS('font-size', '18px');
  for (let taps = 0; taps < 3; taps++)
    await page.getByRole('button', { name: 'Larger text' }).click();
  await expect(line).toHaveCSS('font-size', '27px');
  await page.reload();
  await expect(line).toHaveCSS('font-size', '27px');
});

test("a change of sect applies at once, and no list or search shows another sect's text", async ({
  page,
  app,
  server,
}) => {
  const places = sects.map((sect, index) => ({
    textId: bhaktamarOf[sect],
    position: index + 2,
    label: `${index + 2}`,
    line: 'स्तोत्र',
    inPaath: false,
  }));
  const readingLists = { bookmarks: places, paath: Object.values(bhaktamarOf) };
  await app.open('jinvani', { sect: 'other', stores: { lastPlaces: { places }, readingLists } });

  async function expectOnly(rows, testId) {
    await expect(shown(page, rows)).toHaveCount(1);
    await expect(shown(page, rows)).toHaveAttribute('data-testid', testId);
  }

  for (const [index, sect] of sects.entries()) {
    const { textId, position } = places[index];
    await shown(page, 'library-sect').click();
    await shown(page, `sect-${sect}`).click();
    if (sect === 'shwetambar') await shown(page, 'sheet-close').click();
    await expect(shown(page, 'continue-reading')).toContainText(`Verse ${position}`);
    await expectOnlyTextsOf(sect, page, server);

    await shown(page, 'open-Bookmarks').click();
    await expectOnly(/^excerpt-/, `excerpt-${textId}-${position}`);
    await shown(page, 'back').click();
    await shown(page, 'open-Paath').click();
    await expectOnly(/^paath-text-/, `paath-text-${textId}`);
    await shown(page, 'back').click();
    await shown(page, 'open-search').click();
    await shown(page, 'search-field').fill('bhaktambar');
    await expectOnly(/^text-/, `text-${textId}`);
    await shown(page, 'search-field').fill('streenam shatani');
    await expectOnly(/^excerpt-/, `excerpt-${textId}-22`);
    await shown(page, 'back').click();
  }
});

test('on a first launch with no network, a remembered line opens at its verse and can be bookmarked', async ({
  page,
  app,
}) => {
  await app.network('none');
  await app.open('jinvani', { language: 'gu' });
  await shown(page, 'open-search').click();
  await shown(page, 'search-field').fill('tubhyam namah');
  await shown(page, 'excerpt-bhaktamar-stotra-48-26').click();
  await expectVerseAtTop(page, 26);
  await expect(shown(page, 'verse-26')).toContainText('તુભ્યં નમો જિન');

  await shown(page, 'verse-26').click();
  await shown(page, 'bookmark').click();
  await app.open('jinvani/bookmarks', { language: 'kn' });
  await expect(shown(page, 'excerpt-bhaktamar-stotra-48-26')).toContainText('ತುಭ್ಯಂ');
  await page.getByRole('button', { name: 'ಗುರುತು ತೆಗೆಯಿರಿ' }).click();
  await expect(shown(page, 'no-bookmarks')).toBeVisible();
});

test('scrolling brings every hit, and the next key starts again from the top', async ({
  page,
  app,
}) => {
  await app.network('none');
  await app.open('jinvani/search');
  await expect(shown(page, 'text-navkar-mantra')).toBeVisible();
  await shown(page, 'search-field').fill('darshan');
  await expect(shown(page, 'excerpt-darshan-path-1')).toBeVisible();
  const verses = new VerseIndex();
  for (const text of shelf) if (isForSect(text, 'digambar')) verses.add(text, 1, versesOf(text));
  const expected = verses
    .find('darshan', 40)
    .map(({ textId, position }) => `${textId}-${position}`);
  expect(await shown(page, /^excerpt-/).count()).toBeLessThan(expected.length);
  const seen = await scrollThrough(shown(page, 'hits'), 'excerpt-', 100);
  expect(seen.sort()).toEqual(expected.sort());

  await shown(page, 'search-field').fill('darshana');
  await expect(shown(page, 'text-darshan-path')).toBeInViewport();
});

test('the daily paath is put in order, and scrolls by itself from one text into the next', async ({
  page,
  app,
}) => {
  await app.open('jinvani/paath', {
    stores: { reader: { pace: 7, size: 26, script: 'devanagari' } },
  });
  await shown(page, 'paath-choose').click();
  await shown(page, 'choose-chattari-mangalam').click();
  await shown(page, 'choose-navkar-mantra').click();
  await shown(page, 'paath-chosen').click();
  await shown(page, 'up-navkar-mantra').click();
  await shown(page, 'paath-begin').click();
  await expect(page.getByRole('heading', { name: 'णमोकार मंत्र' })).toBeInViewport();

  await shown(page, 'auto-scroll').click();
  await shown(page, 'pace-more').click();
  await expect(page.getByText('Pace 8')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'चत्तारि मंगलं' })).toBeInViewport({
    timeout: 30_000,
  });
  await scrollThrough(shown(page, 'verses'), 'closing', 300);
  await expect(page.getByText('Your paath is complete')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Scroll by itself' })).toBeVisible();
});
