import { DAY } from '@domain/core/time';
import { financialYearOf } from '@domain/money/financialYear';

import { reversePayment } from '../../functions/src/features/giving/settlement/reversal';
import { receiveWebhook } from '../../functions/src/features/giving/settlement/webhook';
import { button, expect, sharedPdfText, test } from '../support/browser/giving';
import { asha, ramesh } from '../support/donors';
import { makeTrust } from '../support/makers';

test('the history has totals by year, filters, void receipts and statements', async ({
  page,
  app,
  server,
  donor,
}) => {
  const at = Date.parse('2025-03-31T23:59+05:30');
  const gaushala = await makeTrust(server, { name: 'Pariksha Gaushala' }, ['Gau Gras']);
  await donor.give(2100, { at: at - DAY, donor: ramesh });
  await donor.give(1100, { at });
  const refunded = await donor.give(5100, { at: at - 2 * DAY });
  await donor.give(251, { category: gaushala.categories[0] });
  await app.open('daan', { as: donor.user });
  const rows = page.getByTestId('payment-row');
  await expect(rows.first()).toContainText('Gau Gras');
  await expect(page.getByTestId(`year-${financialYearOf(Date.now())}`)).toContainText('₹251');

  await page.getByTestId('filter-year').click();
  await page.getByRole('radio', { name: '2024-25' }).click();
  await expect(page.getByTestId('year-2024-25')).toContainText(/3 gifts.*₹8,300/);
  await expect(rows.filter({ hasText: 'Gau Gras' })).toHaveCount(0);
  await expect(rows.filter({ hasText: '₹2,100' })).toContainText(ramesh.name);
  await reversePayment(server, refunded.id);
  await page.getByTestId('open-paid').filter({ hasText: '₹5,100' }).click();
  await expect(page.getByTestId('receipt')).toContainText('This receipt is void');
  await button(page, 'Back').click();
  await expect(page.getByTestId('open-refunded')).toBeVisible();
  await expect(page.getByTestId('year-2024-25')).toContainText(/2 gifts.*₹3,200/);

  await page.getByTestId('year-2024-25').click();
  await expect(page.getByTestId('statement')).toHaveText([/321L.*₹2,100/, /234F.*₹1,100/]);
  const pdf = await sharedPdfText(page, page.getByTestId('statement').last());
  expect(pdf).toMatch(new RegExp(`${asha.name}.*₹1,100.*certificate`, 's'));
  expect(pdf).not.toMatch(/2,100|5,100/);
  await button(page, 'Back').click();

  await page.getByTestId('filter-trust').click();
  await page.getByRole('radio', { name: 'Pariksha Gaushala' }).click();
  await button(page, 'Show all').click();
  await expect(rows.filter({ hasText: 'Gau Gras' })).toBeVisible();
});

test('the history pages, stays readable offline, and leaves at sign-out', async ({ page, app }) => {
  await app.open('daan', { as: 'devotee' });
  const oldGift = page.getByTestId('open-paid').filter({ hasText: /Jirnoddhar.*₹21,000/ });
  async function openOldGift() {
    await page.getByTestId('filter-year').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(oldGift).toBeInViewport({ timeout: 700 });
    }).toPass({ intervals: [100] });
    await oldGift.click();
  }
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));

  await openOldGift();
  await expect(page.getByTestId('receipt-remark')).toHaveText('For the new shikhar');
  await button(page, 'Back').click();
  await app.network('none');
  await page.goto('daan');
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await openOldGift();
  await expect(page.getByTestId('receipt-remark')).toHaveText('For the new shikhar');
  await button(page, 'Share PDF').click();
  await expect(page.getByRole('alert')).toContainText('Check your internet');

  await app.network('normal');
  expect(await stored()).toContain('shikhar');
  await page.goto('profile');
  await page.getByTestId('sign-out').click();
  await page.getByTestId('confirm').click();
  await expect.poll(stored).not.toContain('shikhar');
  await page.getByTestId('tab-Daan').click();
  await expect(page.getByText('kept with your mobile number')).toBeVisible();
});

test('pledge payments are in the history, with Pay the rest and an excess explained', async ({
  page,
  app,
  server,
  donor,
}) => {
  const dhara = await donor.pledge(1000, donor.shantiDhara);
  const bhojan = await donor.pledge(500, donor.bhojan);
  const slow = await donor.payPledges([[bhojan, 500]], { outcome: 'pending' });
  await donor.payPledges([
    [dhara, 1000],
    [bhojan, 200],
  ]);
  await app.open('daan', { as: donor.user });
  await page.getByTestId('open-paid').click();
  await expect(page.getByTestId('receipt')).toHaveText([/Dhara₹1,000/, /Bhojan₹200.*₹300/]);
  await button(page, 'Back').click();
  await button(page, 'Pay the rest').click();
  await expect(button(page, 'Pay ₹300')).toBeVisible();
  await button(page, 'Back').click();

  await receiveWebhook(server, server.gateway.attempt(slow.orderId, 'paid'));
  await expect(page.getByTestId(/^year-/)).toContainText('₹1,700');
  await expect(page.getByRole('button', { name: /Pay the rest|Donate again/ })).toHaveCount(0);
  await page.goto(`payment/${slow.id}`);
  await expect(page.getByTestId('payment-excess')).toContainText('₹200 became a donation');
  await expect(page.getByTestId('receipt-toPledge')).toHaveText('₹300');
});
