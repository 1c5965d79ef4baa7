import { readFile } from 'node:fs/promises';

import { seedPayments } from '../../dev/seed/payments';
import { expect, test } from '../support/browser/fixtures';
import { freshMobile, makeAdmin, makeTrust, makeUser } from '../support/makers';

const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });

async function typeIn(page, ...fields) {
  await expect(page.getByTestId('contact')).toBeFocused();
  for (const text of fields) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }
}

test('a treasurer records bolis from the keyboard, loses none to the network, and mends them', async ({
  page,
  app,
  server,
}) => {
  const { place } = await makeTrust(server);
  const devotee = await makeUser(server);
  await app.open(`admin/${place.id}/pledges`, { as: await makeAdmin(server, place.id) });
  await page.getByTestId('record-pledge').click();
  await page.getByRole('radio', { name: 'Bhojan' }).click();
  await typeIn(page, devotee.userCode, 'Kanta Devi', '5100');
  await expect(page.getByTestId('footer-note')).toHaveText('Saved: Kanta Devi, ₹5,100');
  await expect(page.getByRole('radio', { name: 'Bhojan' })).toBeChecked();

  await app.network('silent');
  await typeIn(page, freshMobile(), 'Mohan Lal', '1100');
  await expect(page.getByTestId('save-and-next')).toBeDisabled();
  await page.keyboard.type('98');
  await expect(page.getByTestId('amount')).toHaveValue('1100');
  await app.network('dropping');
  await page.getByTestId('save-and-next').click();
  await expect(page.getByTestId('footer-note')).toContainText('No answer came');
  await app.network('normal');
  await page.getByTestId('save-and-next').click();
  await expect(page.getByTestId('recorded-total')).toHaveText('2 pledges · ₹6,200');

  await shown(page, 'back').click();
  await expect(page.getByTestId('totals')).toContainText(/2 pledges.*₹6,200/);
  await page.getByRole('button', { name: /Mohan Lal/ }).click();
  await page.getByTestId('correct').click();
  await page.getByTestId('name').fill('Sohan Lal');
  await page.getByTestId('contact').fill(freshMobile());
  await page.getByTestId('confirm').click();
  await page.getByRole('button', { name: /Sohan Lal/ }).click();
  await page.getByTestId('cancel').click();
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('pledge-entry')).toHaveCount(1);
  await page.getByRole('button', { name: /Kanta Devi/ }).click();
  await page.getByTestId('adjust').click();
  await page.getByTestId('adjust-amount').fill('2000');
  await page.getByTestId('reason').fill('Cash, book receipt 214');
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('totals').getByTestId('outstanding')).toHaveText('₹3,100');

  await app.open('daan/pledges', { as: devotee });
  await page.getByRole('link', { name: /Bhojan/ }).click();
  await expect(page.getByText('First pledged: ₹5,100')).toBeVisible();
  await expect(page.getByTestId('adjustment')).toContainText(/₹2,000 to ₹3,100.*book receipt 214/);
});

test('a pledge whose answer was lost comes back after a restart, and is recorded once', async ({
  page,
  app,
  server,
}) => {
  const { place } = await makeTrust(server, {}, ['Bhojan']);
  const inBook = async () =>
    (await server.db.collection('pledges').where('placeId', '==', place.id).get()).size;
  await app.open(`admin/${place.id}/record-pledge`, { as: await makeAdmin(server, place.id) });
  await page.getByTestId('contact').focus();
  await app.network('dropping');
  await typeIn(page, freshMobile(), 'Mohan Lal', '1100');
  await expect(page.getByTestId('footer-note')).toContainText('No answer came');
  await expect.poll(inBook).toBe(1);

  await app.network('normal');
  await page.reload();
  await expect(page.getByTestId('name')).toHaveValue('Mohan Lal');
  await expect(page.getByTestId('footer-note')).toContainText('No answer came');
  await page.getByTestId('save-and-next').click();
  await expect(page.getByTestId('footer-note')).toHaveText('Saved: Mohan Lal, ₹1,100');
  expect(await inBook()).toBe(1);
  await page.reload();
  await expect(page.getByTestId('name')).toHaveValue('');
});

test('the owner narrows the payments and exports them', async ({ page, app, server }) => {
  const { place, categories } = await makeTrust(server);
  const owner = await makeAdmin(server, place.id);
  const gift = (name, category, amountPaise) => ({
    userId: owner.id,
    at: Date.now(),
    form: {
      placeId: place.id,
      categoryId: category.id,
      amountPaise,
      remark: '=1+1',
      donor: { name, pan: 'ABCDE1234F', address: null },
    },
  });
  await seedPayments(server, [
    gift('હંસાબેન શાહ', categories[0], 50_100),
    gift('હંસાબેન શાહ', categories[1], 10_100),
    gift('Ravi Doshi', categories[1], 110_000),
  ]);
  await app.open(`admin/${place.id}/payments`, { as: owner });
  await expect(page.getByTestId('received')).toHaveText('₹1,702');
  await page.getByTestId('category').click();
  await page.getByRole('radio', { name: 'Bhojan' }).click();
  await expect(page.getByTestId('received')).toHaveText('₹1,201');
  await page.getByTestId('search').click();
  await page.getByTestId('search-name').fill('શાહ');
  await expect(page.getByTestId('received')).toHaveText('₹101');
  await expect(page.getByTestId('receipt-entry')).toHaveCount(1);

  await page.getByTestId('export').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('confirm').click(),
  ]);
  const [, ...lines] = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
  expect(lines).toEqual([expect.stringMatching(/હંસાબેન શાહ,ABCDE1234F,,Bhojan,101,.*"'=1\+1"$/)]);

  await page.getByTestId('period').click();
  await page.getByTestId('period-choice-chosen').click();
  await page.getByTestId('lastDay').click();
  await page.getByTestId('date-picker').fill('2020-01-31');
  await page.getByTestId('date-picker-done').click();
  await expect(page.getByTestId('empty-book')).toBeVisible();
});
