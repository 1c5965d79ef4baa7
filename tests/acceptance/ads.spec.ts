import { DAY, MINUTE } from '@domain/core/time';

import { expect, test } from '../support/browser/fixtures';
import { devOperator } from '../support/operator';

test('an ad is posted, rejected, corrected, approved, and expires', async ({ page, app }) => {
  const title = `Sweets ${Date.now()}`;
  const reference = async () => (await devOperator('ads', 'list')).match(`(\\S+)\n  ${title}`)[1];
  const ad = page.getByTestId('ad').filter({ hasText: title, visible: true });
  await app.open('ads', { as: 'fresh' });
  await page.getByRole('button', { name: 'Choose a city' }).click();
  await page.getByTestId('town-search').fill('Indore');
  await page.getByTestId('town-suggestion').first().click();

  await page.getByRole('button', { name: 'Post ad' }).click();
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('What you offer').fill('<b>Fresh</b> each morning');
  await page.getByLabel('E-mail or website').fill('98765 43210');
  await page.getByRole('button', { name: 'Send for review' }).click();
  await expect(page.getByText('An ad cannot show a phone number.')).toBeVisible();
  await page.getByLabel('E-mail or website').fill('Example.com/sweets');
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('choose-picture').click();
  await (await chooser).setFiles('assets/icon.png');
  await page.getByTestId('picture-preview').waitFor();
  await page.getByRole('button', { name: 'Send for review' }).click();
  await expect(ad).toContainText('In review');

  await devOperator('ads', 'reject', await reference(), '--reason', 'Name the shop.');
  await page.reload();
  await expect(ad).toContainText('Name the shop.');
  await ad.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('What you offer').fill('<b>Namuna Sweets</b>');
  await page.getByRole('button', { name: 'Send for review' }).click();
  await expect(ad).toContainText('In review');

  await devOperator('ads', 'approve', await reference());
  await page.goto('ads');
  await expect(ad).toContainText('<b>Namuna Sweets</b>');
  await expect(ad.locator('img[src*="publicFile"]')).toBeVisible();

  // No sweep has run: the stored status is still "approved". Screens go by whole minutes.
  await page.clock.setSystemTime(Date.now() + 30 * DAY + MINUTE);
  await page.reload();
  await expect(page.getByText('No ads in this city yet')).toBeVisible();
  await page.goto('my-ads');
  await expect(ad).toContainText('Expired');
});

test('a reader reports an ad and hides its poster, without signing in', async ({ page, app }) => {
  await app.open('ads', { stores: { ads: { city: 'Jaipur, Rajasthan' } } });
  const yatra = page.getByTestId('ad').filter({ hasText: 'Namuna Yatra' });
  await yatra.getByRole('button', { name: 'Report or hide' }).click();
  await page.getByRole('button', { name: 'It is false or a fraud' }).click();
  await expect(page.getByText('We will look at this ad.')).toBeVisible();

  await yatra.getByRole('button', { name: 'Report or hide' }).click();
  await page.getByRole('button', { name: 'Hide all ads from this person' }).click();
  await page.reload();
  await expect(page.getByText('Namuna Puja Bhandar')).toBeVisible();
  await expect(yatra).toBeHidden();
});
