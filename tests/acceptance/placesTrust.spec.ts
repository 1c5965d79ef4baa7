import { DAY, INDIA_ZONE } from '@domain/core/time';
import { copiedFromPlace, eventOverAt, posts } from '@domain/places/post';

import { knownTrusts } from '../../dev/seed/knownTrusts';
import { setRows } from '../../functions/src/core/documents';
import { expect, test } from '../support/browser/fixtures';

const mandir = knownTrusts.mandir80G.place;

test('a trust page has its photo, address and facilities, and each tab leads on', async ({
  page,
  app,
}) => {
  const back = () => page.getByTestId('back').filter({ visible: true }).click();
  await app.open(`trust/${mandir.id}`);
  await expect(page.getByText(mandir.addressText)).toBeVisible();
  await expect(page.getByTestId('trust-facilities')).toContainText('Wheelchair ramp');
  await expect(page.locator('img[src*="dawn.jpg"]')).toHaveJSProperty('naturalWidth', 960);
  await expect(page.getByTestId('donate')).toBeEnabled();

  for (const [tab, title, body] of [
    ['Notices', 'Morning abhishek now begins at 7', 'washed pooja clothes'],
    ['News', 'The shikhar has been restored', 'eleven months of work'],
    ['Events', 'Bhaktamar path with lamps', '7:00 am – 10:00 am'],
  ]) {
    await page.getByRole('tab', { name: tab }).click();
    await page.getByRole('button', { name: title }).click();
    await expect(page.getByText(body)).toBeVisible();
    await back();
  }

  await page.getByRole('tab', { name: 'Photos' }).click();
  await page.getByRole('button', { name: 'Photo 2' }).click();
  await page.getByRole('button', { name: 'Next photo' }).click();
  await expect(page.getByRole('img', { name: 'Photo 3' }).last()).toHaveAttribute('src', /dusk/);
  await expect(page.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

test('only an approved trust that accepts donations has Donate', async ({ page, app }) => {
  const { noDonations, suspended, pending } = knownTrusts;
  for (const { place } of [noDonations, suspended]) {
    await app.open(`trust/${place.id}`);
    await expect(page.getByTestId('trust-name')).toHaveText(place.name);
    await expect(page.getByTestId(/^(donate|trust-pledge)$/)).toHaveCount(0);
  }
  await app.open(`post/${suspended.place.id}-news-1`);
  await expect(page.getByTestId('removed')).toBeVisible();
  await app.open(`trust/${pending.place.id}`);
  await expect(page.getByTestId('trust-missing')).toBeVisible();
});

test('Home has the events within 30 days and 25 km, and asks for none when warm', async ({
  page,
  app,
  server,
}) => {
  const home = { name: 'Port Blair', lat: 11.62, lon: 92.73, zone: INDIA_ZONE, source: 'town' };
  const event = (name, startsInDays, endsInDays, place = {}) => {
    const times = {
      startsAt: Date.now() + startsInDays * DAY,
      endsAt: Date.now() + endsInDays * DAY,
    };
    return {
      id: `island-${name}`,
      placeId: 'island',
      kind: 'event',
      title: name,
      body: '',
      publishedAt: 0,
      ...times,
      overAt: eventOverAt(times),
      ...copiedFromPlace({ ...mandir, ...home, ...place }),
    };
  };
  await setRows(server.db, posts, [
    event('under-way', -2, 3),
    event('day-29', 29, 33),
    event('24-km', 5, 6, { lat: home.lat + 0.216 }),
    event('over', -3, -1),
    event('day-31', 31, 32),
    event('26-km', 5, 6, { lat: home.lat + 0.234 }),
    event('suspended', 5, 6, { status: 'suspended' }),
    ...[1, 2, 3, 4].map((n) =>
      event(`corner-${n}`, 1, 2, { lat: home.lat + 0.2, lon: home.lon + 0.2 }),
    ),
  ]);
  const shown = [/under-way/, /24\.0 km24-km/, /day-29/];

  await app.open('', { stores: { calendar: { homePlace: home } } });
  await expect(page.getByTestId(/^post-island-/)).toHaveText(shown);
  await expect(page.getByTestId(/^post-(?!island)/)).toHaveCount(3);

  await page.goto('about:blank');
  const asked = [];
  page.on('request', (request) => asked.push(request.postData() ?? ''));
  await page.goBack();
  await expect(page.getByTestId(/^post-island-/)).toHaveText(shown);
  await page.getByTestId('tab-Explore').click();
  await expect(page.getByTestId('no-places')).toBeVisible();
  expect(asked.join()).toContain('"places"');
  expect(asked.join()).not.toContain('"posts"');
});
