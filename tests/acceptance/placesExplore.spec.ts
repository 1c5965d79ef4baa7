import type { Page } from '@playwright/test';

import { knownTrusts } from '../../dev/seed/knownTrusts';
import { seededTrusts } from '../../dev/seed/places/trusts';
import { expect, test } from '../support/browser/fixtures';
import { JAIPUR } from '../support/browser/openApp';

// The list draws only what is in view, and these tests read all of it.
test.use({ viewport: { width: 360, height: 4000 }, deviceScaleFactor: 1 });

const inJaipur = seededTrusts
  .map(({ place }) => place)
  .filter((place) => place.city === 'Jaipur' && place.status === 'approved');
const mandir = knownTrusts.mandir80G.place;

const rowsOn = (page: Page) => page.getByTestId(/^place-row-/);
const search = (page: Page, text: string) => page.getByLabel('City, tirth or pincode').fill(text);
const namesOf = (places) => places.map((place) => place.name).sort();
const listedNames = async (page: Page) =>
  (await rowsOn(page).allInnerTexts()).map((text) => text.split('\n')[0]).sort();

test('check 1: with location denied, Explore asks for a city, and 302001 lists Jaipur', async ({
  page,
  app,
}) => {
  await app.open('');
  await page.getByTestId('tab-Explore').click();
  await expect(page.getByTestId('explore-prompt')).toContainText('Enter a city or pincode');

  await search(page, '302001');
  await expect(page.getByText('Near Jaipur 302001')).toBeVisible();
  await expect(page.getByTestId('explore-count')).toContainText('within 25 km');
  // Neither the pending nor the suspended trust is among them.
  await expect.poll(() => listedNames(page)).toEqual(namesOf(inJaipur));
  await expect(page.getByTestId(`place-row-${mandir.id}`)).toContainText(
    /Mandir · Digambar0\.7 km.*Donations/,
  );
  await expect(page.getByTestId(`place-row-${knownTrusts.noDonations.place.id}`)).not.toContainText(
    'Donations',
  );

  const distances = await rowsOn(page).evaluateAll((rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((row) => Number(/(\d+\.\d) km/.exec(row.textContent)[1])),
  );
  expect(distances).toEqual([...distances].sort((a, b) => a - b));
});

test('check 2: the Digambar filter leaves only Digambar mandirs, and the pins match the list', async ({
  page,
  app,
}) => {
  const expected = namesOf(
    inJaipur.filter(({ type, sect }) => type === 'mandir' && sect === 'digambar'),
  );
  await app.open('explore', { location: JAIPUR });
  await page.getByRole('radio', { name: 'Digambar' }).click();
  await expect.poll(() => listedNames(page)).toEqual(expected);

  await page.setViewportSize({ width: 360, height: 640 });
  await page.getByTestId('show-map').click();
  await expect(page.getByTestId('map-centre')).toBeVisible();
  const pins = page.getByTestId('map-pin');
  const clusters = page.getByTestId('map-cluster');
  const scale = page.getByTestId('map-scale');
  const pinNames = () => pins.evaluateAll((all) => all.map((pin) => pin.ariaLabel));
  const zoomingBy = async (action: () => Promise<void>) => {
    const before = await scale.innerHTML();
    await action();
    await expect.poll(() => scale.innerHTML()).not.toBe(before);
  };

  const sizes = (await clusters.allInnerTexts()).map(Number);
  expect(sizes.reduce((sum, size) => sum + size, await pins.count())).toBe(expected.length);
  const pinned = new Set(await pinNames());
  for (const index of sizes.keys()) {
    await zoomingBy(() => clusters.nth(index).click());
    for (const name of await pinNames()) pinned.add(name);
    await zoomingBy(() => page.getByRole('button', { name: 'Show every pin' }).click());
  }
  expect([...pinned].sort()).toEqual(expected);
});

test('the map pans, pinches and zooms, and a pin leads to its trust', async ({ page, app }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open('explore');
  await search(page, 'પાલીતાણા');
  await page.getByTestId('town-suggestion').first().click();
  await expect(page.getByTestId('explore-count')).toHaveText('3 places within 25 km');
  await page.getByTestId('show-map').click();

  const touch = await page.context().newCDPSession(page);
  async function slide(fingersAt: (step: number) => number[]) {
    for (let step = 0; step <= 8; step++) {
      const touchPoints = fingersAt(step).map((x, id) => ({ x, y: 560, id }));
      await touch.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints,
      });
    }
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  const centreX = async () => (await page.getByTestId('map-centre').boundingBox()).x;
  const scaleKm = async () => parseFloat(await page.getByTestId('map-scale').innerText());

  const [startX, startKm] = [await centreX(), await scaleKm()];
  await slide((step) => [80 + step * 15]);
  await expect.poll(centreX).toBeGreaterThan(startX + 60);
  await slide((step) => [20 + step * 18, 340 - step * 18]);
  await expect.poll(scaleKm).toBeGreaterThan(startKm);
  await page.getByRole('button', { name: 'Show every pin' }).click();
  await expect.poll(scaleKm).toBe(startKm);
  await page.getByRole('button', { name: 'Zoom out' }).click();
  await expect.poll(scaleKm).toBeGreaterThan(startKm);

  const pin = page.getByTestId('map-pin').first();
  const name = await pin.getAttribute('aria-label');
  await pin.click();
  await page.getByTestId('pin-card').getByText(name).click();
  await expect(page.getByTestId('trust-name')).toHaveText(name);
});

test('an empty 25 km widens to 100, and no result offers registration', async ({ page, app }) => {
  await app.open('explore');
  await search(page, 'Bhavnagar');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('explore-widened')).toBeVisible();
  await expect(page.getByTestId('explore-count')).toHaveText('3 places within 100 km');

  await search(page, '600079');
  await expect(page.getByTestId('explore-approximate')).toContainText('600079');
  await search(page, '७९५ ००१');
  await expect(page.getByRole('button', { name: 'Register your trust' })).toBeVisible();
});

test('a failed search recovers, and the last results outlast an offline restart', async ({
  page,
  app,
}) => {
  await app.open('explore');
  await expect(page.getByTestId('explore-prompt')).toBeVisible();
  await app.network('none');
  await search(page, '302001');
  await expect(page.getByTestId('error-state')).toBeVisible();
  await app.network('normal');
  await expect(page.getByTestId('explore-count')).toContainText('within 25 km');

  await app.network('none');
  await page.reload();
  await expect(rowsOn(page)).toHaveCount(inJaipur.length);
  await search(page, '400002');
  await page.getByRole('button', { name: 'Show my last results' }).click();
  await page.getByTestId(`place-row-${mandir.id}`).click();
  await expect(page.getByText(mandir.addressText)).toBeVisible();
  await expect(page.getByTestId('donate')).toBeDisabled();
});

test('no table is evaluated before it is needed', async ({ page, app }) => {
  // Notes each module of the bundle that holds a table, when it is first run.
  await page.addInitScript(() => {
    const marks = {
      pincodes: /\|Rajasthan\|\d{13}/,
      towns: /\|Rajasthan\|\d\d\./,
      map: /["']45\/27["']/,
    };
    let define;
    globalThis.evaluatedTables = [];
    Object.defineProperty(globalThis, '__d', {
      set: (metros) => (define = metros),
      get:
        () =>
        (factory, ...rest) => {
          const table = Object.keys(marks).find((name) => marks[name].test(String(factory)));
          const noting = (...args) => globalThis.evaluatedTables.push(table) && factory(...args);
          define(table ? noting : factory, ...rest);
        },
    });
  });
  const evaluated = () => page.evaluate(() => [...globalThis.evaluatedTables].sort());

  await app.open('');
  await page.getByTestId('tab-Explore').click();
  await expect(page.getByTestId('explore-prompt')).toBeVisible();
  expect(await evaluated()).toEqual([]);
  await search(page, '302001');
  expect(await evaluated()).toEqual(['pincodes']);
  await page.getByTestId('show-map').click();
  await expect.poll(evaluated).toEqual(['map', 'pincodes', 'towns']);
});
