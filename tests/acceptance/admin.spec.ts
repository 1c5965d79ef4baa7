import { ownPosts } from '@domain/admin/queries';

import { allRows } from '../../functions/src/core/queries';
import { expect, test } from '../support/browser/fixtures';
import { button } from '../support/browser/giving';
import { choosePictures } from '../support/browser/pictures';
import { makeAdmin, makeTrust } from '../support/makers';
import { devOperator } from '../support/operator';
import { phonePhoto } from '../support/pictures';

test('a removed admin loses the open screen, and the way to it, at once', async ({
  page,
  app,
  server,
}) => {
  const { place } = await makeTrust(server);
  const editor = await makeAdmin(server, place.id, 'editor');
  await app.open('profile', { as: editor });
  await page.getByTestId('managed-trust').click();
  await button(page, 'Facilities').click();
  await page.getByLabel('New facility').fill('Parking');
  await page.keyboard.press('Enter');
  await button(page, 'Parking: Remove').click();
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('facility')).toHaveCount(0);

  await devOperator('trusts', 'unlink', place.id, editor.userCode);
  await expect(page.getByTestId('no-access').last()).toBeVisible();
  await expect(page.getByLabel('New facility')).toHaveCount(0);
  await expect(page.getByTestId('managed-trust')).toHaveCount(0);
});

test('photos show progress, survive a lost network, and a file that is no image is refused', async ({
  page,
  app,
  server,
}) => {
  const { place } = await makeTrust(server);
  const files = () => server.media.keys().filter((key) => key.includes(place.id));
  const photo = await phonePhoto(400, 300);
  await app.open(`admin/${place.id}/photos`, { as: await makeAdmin(server, place.id) });
  await choosePictures(page, Buffer.from('%PDF-1.7'), photo);
  await expect(page.getByTestId('upload-failed')).toContainText('could not be read as a photo');
  await expect(page.getByTestId('own-photo')).toHaveCount(1);
  await page.getByTestId('upload-cancel').click();

  await app.network('silent');
  const sending = page.waitForRequest(/\/upload\?/);
  await choosePictures(page, photo);
  await sending;
  await expect(page.getByRole('progressbar', { name: 'Sending' })).toBeVisible();
  await app.network('normal');
  await expect(page.getByTestId('upload-failed')).toContainText('could not be reached');
  await page.getByTestId('upload-retry').click();
  await expect(page.getByTestId('own-photo')).toHaveCount(2);

  await button(page, 'Photo 1').click();
  await button(page, 'Make it the cover').click();
  await button(page, 'Photo 2').click();
  await button(page, 'Remove the photo').click();
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('own-photo')).toHaveText(['Cover']);
  expect(files()).toHaveLength(1);
});

test.describe('an owner abroad', () => {
  test.use({ timezoneId: 'Europe/Brussels' });

  test("edits the page, and an event that keeps India's time", async ({ page, app, server }) => {
    const { place } = await makeTrust(server);
    const stored = () => allRows(server.db, ownPosts, [place.id]);
    const location = { latitude: 51.22, longitude: 4.4 };
    await app.open(`admin/${place.id}`, { as: await makeAdmin(server, place.id), location });

    await button(page, 'Edit the page').click();
    await page.getByLabel('About the trust').fill('Built in 1890.');
    await button(page, 'Use where I am now').click();
    await expect(page.getByRole('alert')).toContainText('far from the pincode');
    await page.getByLabel('Position on the map').fill('34.17, 77.59');
    await button(page, 'Save').click();
    await button(page, 'See it as devotees do').click();
    await expect(page.getByText('Built in 1890.')).toBeVisible();
    await button(page, 'Back').click();

    await button(page, 'Notices, news and events').click();
    await button(page, 'Write a post').click();
    await page.getByLabel('Title').fill('Rath Yatra');
    await page.getByLabel('Details').fill('From the main gate.');
    await app.network('dropping');
    await button(page, 'Publish').click();
    await expect(page.getByRole('alert')).toContainText('could not be reached');
    await app.network('normal');
    await button(page, 'Publish').click();

    await page.getByRole('button', { name: 'Rath Yatra' }).click();
    await page.getByRole('radio', { name: 'Event' }).click();
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('Choose when the event starts.');
    await page.getByTestId('starts-date').click();
    await page.getByTestId('date-picker').fill('2040-04-19');
    await page.getByTestId('date-picker-done').click();
    await button(page, 'Save').click();
    await expect(page.getByTestId('own-post')).toContainText(/19 April 2040.*9:00\sam/);
    expect(await stored()).toMatchObject([{ startsAt: Date.parse('2040-04-19T09:00+05:30') }]);

    await page.getByTestId('own-post').click();
    await button(page, 'Remove').click();
    await page.getByTestId('confirm').click();
    await expect(page.getByText('Nothing posted yet')).toBeVisible();
  });
});
