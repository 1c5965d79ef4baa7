import { users } from '@domain/account/user';

import { getRow } from '../../functions/src/core/documents';
import { expect, test } from '../support/browser/fixtures';
import { signInByCode } from '../support/browser/signIn';
import { makeUser } from '../support/makers';

test('onboarding speaks the chosen language from its first screen, and is asked once', async ({
  page,
  app,
}) => {
  await app.open('', { onboarded: false });
  await page.getByRole('radio', { name: 'ગુજરાતી' }).click();
  await page.getByRole('button', { name: 'આગળ વધો' }).click();
  await page.getByRole('radio', { name: 'શ્વેતાંબર' }).click();
  await expect(page.getByRole('heading', { name: 'તમારી પરંપરા' })).toBeVisible();
  await page.getByRole('radio').first().click();
  await page.getByTestId('place-skip').click();
  await expect(page.getByRole('tab', { name: 'જિનવાણી' })).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'પ્રોફાઇલ' }).click();
  await expect(page.getByTestId('change-sect')).toContainText('શ્વેતાંબર');
});

test('a sign-in outlasts a restart, and sign-out leaves nothing of the account', async ({
  page,
  app,
  server,
}) => {
  const user = await makeUser(server);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await app.open('profile');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await signInByCode(page, user.authSubject.replace('+91', '0'));

  await page.getByRole('button', { name: 'Name and PAN' }).click();
  await page.getByLabel('PAN (optional)').fill('abcde 1234 f');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Stay here' }).click();
  await page.getByLabel('Your name').fill('');
  await expect(page.getByLabel('PAN (optional)')).toHaveValue('');
  await page.getByRole('button', { name: 'It is the same person' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toHaveText('Enter the name for the receipt.');
  await page.getByLabel('Your name').fill('Ashaben Jain');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await page.goto('profile');
  await expect(page.getByText('******234F')).toBeVisible();
  expect(await stored()).not.toContain('ABCDE1234F');
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await expect
    .poll(() => getRow(server.db, users, user.id))
    .toMatchObject({ language: 'hi', pan: 'ABCDE1234F' });

  await page.getByTestId('sign-out').click();
  await page.getByTestId('confirm').click();
  await expect(page.getByRole('button', { name: 'साइन इन करें' })).toBeVisible();
  await expect.poll(stored).not.toContain(user.id);
});
