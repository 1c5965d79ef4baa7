import { devicesOfUser, ticketsByMobile, ticketsOfUser } from '@domain/account/queries';
import { users } from '@domain/account/user';

import { getRow } from '../../functions/src/core/documents';
import { allRows } from '../../functions/src/core/queries';
import { expect, test } from '../support/browser/fixtures';
import { freshMobile, makeUser } from '../support/makers';
import { devOperator } from '../support/operator';

const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();
const tapNotification = (page, link) =>
  page.evaluate(
    (detail) => dispatchEvent(new CustomEvent('dev/notificationTap', { detail })),
    link,
  );

test('a ticket is answered, its push opens the answer, and the token leaves at sign-out', async ({
  page,
  app,
  server,
}) => {
  const user = await makeUser(server);
  const devices = () => allRows(server.db, devicesOfUser, [user.id]);
  await app.open('support?message=Verse 3 has a mistake', { as: user });
  await expect(page.getByLabel('Your message')).toHaveValue('Verse 3 has a mistake');
  await tap(page, 'Send');
  await tap(page, 'Allow notifications');
  await expect.poll(devices).toHaveLength(1);
  await tap(page, 'Done');

  const [ticket] = await allRows(server.db, ticketsOfUser, [user.id]);
  await devOperator('tickets', 'answer', ticket.id, 'Thank you, it is mended.');
  const [push] = server.push.sent(user.id);
  expect(push.tokens).toHaveLength(1);
  await tapNotification(page, 'a-screen-of-a-later-version');
  await tapNotification(page, push.link);
  await expect(page.getByTestId('ticket')).toContainText('Thank you, it is mended.');
  await tap(page, 'Back');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await tap(page, 'Notifications');
  await page.getByRole('switch', { name: 'Support' }).click();
  await expect
    .poll(() => getRow(server.db, users, user.id))
    .toMatchObject({ mutedTopics: ['support'] });

  await app.network('none');
  await page.getByRole('switch', { name: 'Pledges' }).click();
  await expect(page.getByRole('alert').filter({ hasText: 'could not be reached' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Pledges' })).toBeChecked();
  await tap(page, 'Back');
  await page.getByTestId('sign-out').click();
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('sign-in')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('sign-in')).toBeVisible();
  await app.network('normal');
  await expect.poll(devices).toEqual([]);
});

test('a message written signed out keeps its text when the answer is lost, and arrives once', async ({
  page,
  app,
  server,
}) => {
  const mobile = freshMobile();
  await app.open('support');
  await page.getByLabel('Your message').fill('મને કોડ મળતો નથી');
  await page.getByLabel('Mobile number').fill(mobile.slice(3));
  await app.network('dropping');
  await tap(page, 'Send');
  await expect(page.getByText('could not be reached').filter({ visible: true })).toBeVisible();
  await app.network('normal');
  await tap(page, 'Send');

  await expect(page.getByText('We will reach you on the number')).toBeVisible();
  expect(await allRows(server.db, ticketsByMobile, [mobile])).toMatchObject([
    { message: 'મને કોડ મળતો નથી', userId: null },
  ]);
});

test('deleting an account warns first, survives a failure, and leaves nothing on the phone', async ({
  page,
  app,
  server,
}) => {
  const user = await makeUser(server);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await app.open('profile', { as: user, sect: 'shwetambar' });
  await tap(page, 'Delete account');
  await expect(page.getByText('can no longer certify your 80G gifts')).toBeVisible();
  await page.getByTestId('statements').click();
  await expect(page).toHaveURL(/statements/);
  await tap(page, 'Back');

  await tap(page, 'Delete my account');
  await app.network('dropping');
  await tap(page, 'Yes, delete it');
  await expect(page.getByText('It is safe to try again.')).toBeVisible();
  expect(await stored()).toContain(user.id);
  await app.network('normal');
  await tap(page, 'Yes, delete it');

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await tap(page, 'Done');
  await expect(page.getByTestId('sign-in')).toBeVisible();
  expect(await getRow(server.db, users, user.id)).toBeNull();
  expect(await stored()).not.toContain(user.id);
  expect(await stored()).toContain('shwetambar');
});
