import type { Page } from '@playwright/test';

import { HOUR } from '@domain/core/time';
import { receipts } from '@domain/receipts/receipt';

import { playCheckout, reachCheckout } from '../support/browser/checkout';
import { button, expect, test } from '../support/browser/giving';
import { asha, ramesh } from '../support/donors';

async function chooseGift(page: Page) {
  await expect(page.getByLabel('PAN')).toHaveValue(asha.pan);
  await page.getByRole('radio', { name: 'Shanti Dhara' }).check();
  await page.getByLabel('Amount').fill('501');
}

test('check 9: a failed donation has no receipt, and is tried again with its form', async ({
  page,
  app,
  server,
  donor,
}) => {
  await app.open(`donate/${donor.place.id}`, { as: donor.user });
  await chooseGift(page);
  await page.getByLabel("Donor's name").fill(ramesh.name);
  await page.getByLabel('PAN').fill(ramesh.pan);
  await page.getByLabel('Remark').fill('दादीजी की स्मृति में');
  await button(page, 'Pay ₹501').click();
  await playCheckout(page, 'fail');

  await expect(page.getByRole('heading', { name: 'Payment failed' })).toBeVisible();
  const issued = server.db.collection(receipts.name).where('placeId', '==', donor.place.id);
  expect((await issued.get()).size).toBe(0);

  await button(page, 'Try again').click();
  await expect(page.getByLabel('PAN')).toHaveValue(ramesh.pan);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(ramesh.pan);
  await button(page, 'Pay ₹501').click();
  await playCheckout(page, 'pay');
  await expect(page.getByTestId('receipt-remark')).toHaveText('दादीजी की स्मृति में');
  const made = await donor.payments();
  expect(made.map(({ status }) => status)).toEqual(['paid', 'failed']);

  // The push about the failure is opened only now.
  await page.goto(`payment/${made[1]?.id}`);
  await button(page, 'See that payment').click();
  await expect(page.getByTestId('receipt-number')).toContainText('/000001');
});

test('a pending payment guards against a second one, and turns into its receipt', async ({
  page,
  app,
  server,
  donor,
}) => {
  await app.open(`donate/${donor.place.id}`, { as: donor.user });
  await chooseGift(page);
  await button(page, 'Pay ₹501').click();
  await playCheckout(page, 'pending');
  await expect(page.getByRole('heading', { name: 'Payment processing' })).toBeVisible();

  await page.clock.install();
  await page.goto(`donate/${donor.place.id}`);
  await chooseGift(page);
  await button(page, 'Pay ₹501').click();
  await expect(page.getByTestId('same-gift')).toContainText('no need to pay again');
  await button(page, 'See that payment').click();
  await expect(page.getByText('checking every 10 seconds')).toBeVisible();

  const made = await donor.payments();
  expect(made).toHaveLength(1);
  // No webhook is sent.
  for (const { orderId } of made) server.gateway.attempt(orderId, 'paid');
  await page.clock.fastForward('10');
  await expect(page.getByTestId('receipt-amount')).toHaveText('₹501');
});

test('a lost answer and a restart in mid-checkout leave one order, which is paid', async ({
  page,
  app,
  donor,
}) => {
  await app.open(`donate/${donor.place.id}`, { as: donor.user });
  await chooseGift(page);
  await app.network('none');
  await expect(button(page, 'Pay ₹501')).toBeDisabled();
  await app.network('normal');

  await page.route(
    '**/giving',
    (route) => route.fetch().then(() => route.abort('connectionreset')),
    { times: 1 },
  );
  await button(page, 'Pay ₹501').click();
  await expect(page.getByRole('alert')).toContainText('safe to try again');
  expect(await donor.payments()).toHaveLength(1);
  await button(page, 'Pay ₹501').click();
  await reachCheckout(page);

  await app.network('none');
  await page.goto('/');
  await expect(page.getByText('If you have paid, do not pay again')).toBeVisible();
  await app.network('normal');
  await button(page, 'Continue to pay').click();
  await playCheckout(page, 'pay');
  await expect(page.getByTestId('receipt-amount')).toHaveText('₹501');
  expect(await donor.payments()).toHaveLength(1);

  await page.goto('/');
  await page.getByTestId('tab-Daan').click();
  await expect(page.getByTestId('payment-row')).toBeVisible();
});

test('an expired payment that the bank confirms late is not paid again', async ({
  page,
  app,
  server,
  donor,
}) => {
  const { id, orderId } = await donor.give(501, { at: Date.now() - HOUR, outcome: 'pending' });
  await app.open(`payment/${id}`, { as: donor.user });
  await expect(page.getByRole('heading', { name: 'Payment expired' })).toBeVisible();
  await button(page, 'Try again').click();

  server.gateway.attempt(orderId, 'paid');
  await button(page, 'Pay ₹501').click();
  await expect(page.getByTestId('receipt-amount')).toHaveText('₹501');
  expect(await donor.payments()).toHaveLength(1);
});

test('the same gift can be given again on purpose, and a wrong amount is held', async ({
  page,
  app,
  donor,
}) => {
  const { id } = await donor.give(501, { outcome: 'pending' });
  await app.open(`donate/${donor.place.id}?repeatPaymentId=${id}`, { as: donor.user });
  await button(page, 'Pay ₹501').click();
  await button(page, 'Give another ₹501').click();
  await playCheckout(page, 'wrongAmount');

  await expect(page.getByTestId('payment-processing')).toContainText('reported another amount');
  await button(page, 'Go to My Donations').click();
  await expect(page.getByTestId('payment-row')).toHaveText([/Processing/, /Processing/]);
});
