import { knownTrusts } from '../../dev/seed/knownTrusts';
import { expect, test } from '../support/browser/fixtures';
import { JAIPUR } from '../support/browser/openApp';
import { makeUser } from '../support/makers';

const { place } = knownTrusts.mandir80G;

/** Lets the app's time limits run out without the wait. */
const hurryUntil = (page, locator) =>
  expect(async () => {
    await page.clock.fastForward(16_000);
    await expect(locator).toBeVisible({ timeout: 300 });
  }).toPass();

for (const network of ['none', 'silent', 'dropping'] as const) {
  test(`network ${network}: the copy stays, spinners end, forms keep their text, and it recovers`, async ({
    page,
    app,
  }) => {
    const banner = page.getByTestId('offline-banner').filter({ visible: true });
    const donate = page.getByRole('button', { name: 'Donate', exact: true });
    await page.clock.install();
    await app.open(`trust/${place.id}`, { as: 'fresh' });
    await expect(donate).toBeEnabled();

    await page.goto('profile/details');
    await page.getByLabel('Your name').fill('કમળાબેન શાહ');
    await app.network(network);
    await page.getByRole('button', { name: 'Save' }).click();
    await hurryUntil(page, page.getByRole('alert').getByText('could not be reached'));
    await expect(page.getByLabel('Your name')).toHaveValue('કમળાબેન શાહ');
    await app.network('normal');
    await expect(banner).toBeHidden();
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('Saved', { exact: true })).toBeVisible();

    await app.network(network);
    await page.clock.fastForward('20:00');
    // The second start would show a copy that the first one's failure had emptied.
    for (let start = 0; start < 2; start++) {
      await page.goto(`trust/${place.id}`);
      await expect(page.getByRole('heading', { name: place.name })).toBeVisible();
      await hurryUntil(page, banner);
      await expect(donate).toBeDisabled();
    }

    await page.goto('media');
    await hurryUntil(page, page.getByText('No connection').filter({ visible: true }));
    await app.network('normal');
    await expect(page.getByRole('button', { name: 'Prabhat dhun' })).toBeVisible();
    await expect(banner).toBeHidden();
  });
}

test('damaged stored entries blank no screen, and a sound field beside a bad one is kept', async ({
  page,
  app,
}) => {
  async function visitEveryTab() {
    for (const name of ['Explore', 'Daan', 'Jinvani', 'Profile']) {
      await page.getByRole('tab', { name, exact: true }).click();
      await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
      await expect(page.getByTestId('loading')).toHaveCount(0);
    }
    await expect(page.getByTestId('error-state')).toHaveCount(0);
  }

  await app.open('', { as: 'devotee', location: JAIPUR });
  await visitEveryTab();
  for (const damage of ['{"state":{"cut off', '{"state":[{"key":7}],"version":1}']) {
    await page.evaluate((text) => {
      const ours = Object.keys(localStorage).filter((key) => key.startsWith('parvadeep/'));
      for (const key of ours) localStorage.setItem(key, text);
      const state = { language: 'latin', sect: 'shwetambar', onboarded: true };
      localStorage.setItem('parvadeep/device/settings', JSON.stringify({ state, version: 1 }));
    }, damage);
    await page.goto('');
    await visitEveryTab();
    await expect(page.getByTestId('change-sect').last()).toContainText('Shwetambar');
    await expect(page.getByTestId('user-code')).toBeVisible();
  }
});

test('a malformed document is left out of its list', async ({ page, app, server }) => {
  const user = await makeUser(server);
  const sound = { ...(await server.db.doc('ads/ad-4').get()).data(), userId: user.id };
  await server.db.collection('ads').add(sound);
  const malformed = await server.db.collection('ads').add({ ...sound, title: { not: 'text' } });
  await app.open('my-ads', { as: user });
  await expect(page.getByTestId('ad')).toHaveCount(1);
  await malformed.delete();
});
