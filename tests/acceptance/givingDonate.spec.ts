import { donationCategories } from '@domain/places/donationCategory';
import { places } from '@domain/places/place';

import { updateRow } from '../../functions/src/core/documents';
import { playCheckout } from '../support/browser/checkout';
import { button, expect, sharedPdfText, test } from '../support/browser/giving';
import { signInByCode } from '../support/browser/signIn';
import { asha, ramesh } from '../support/donors';
import { freshMobile, makeTrust } from '../support/makers';
import { textOfPdf } from '../support/pdf';

test('check 3: a newcomer gives ₹501 to an 80G trust, and holds the receipt', async ({
  page,
  app,
  donor,
}) => {
  const remark = 'In memory of grandmother';
  await app.open(`trust/${donor.place.id}`);
  await page.getByTestId('donate').click();
  await page.getByRole('radio', { name: 'Shanti Dhara' }).click();
  await page.getByRole('radio', { name: '₹501' }).click();
  await page.getByLabel('PAN').fill('Pan no: abcde 1234 f');

  await button(page, 'Sign in to pay').click();
  await signInByCode(page, freshMobile());

  await expect(page.getByRole('radio', { name: 'Shanti Dhara' })).toBeChecked();
  await expect(page.getByText('Five Hundred One Rupees Only')).toBeVisible();
  await page.getByLabel("Donor's name").pressSequentially('Meena Shah');
  await expect(page.getByLabel('PAN')).toHaveValue('ABCDE1234F');
  await page.getByRole('switch', { name: 'Remember for next time' }).click();
  await page.getByLabel('Remark').fill(remark);
  await button(page, 'Pay ₹501').click();
  await playCheckout(page, 'pay');

  const printed = ['₹501', remark, '******234F', 'Meena Shah', 'Shanti Dhara', '/000001'];
  for (const text of [...printed, donor.place.name, String(donor.place.reg80GText)]) {
    await expect(page.getByTestId('receipt')).toContainText(text);
  }
  const pdf = await sharedPdfText(page);
  for (const text of [...printed, 'DEMO80G1001F2021']) expect(pdf).toContain(text);
  expect(pdf).not.toContain('ABCDE1234F');
  const printing = page.context().waitForEvent('request', (sent) => sent.url().includes('.pdf'));
  await button(page, 'Print').click();
  expect(textOfPdf(await (await page.request.get((await printing).url())).body())).toBe(pdf);

  await page.goto(`donate/${donor.place.id}`);
  await expect(page.getByLabel("Donor's name")).toHaveValue('Meena Shah');
  await expect(page.getByLabel('PAN')).toHaveValue('ABCDE1234F');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('ABCDE1234F');
});

test('check 4: a trust without 80G asks for no PAN, and prints none', async ({
  page,
  app,
  server,
  donor,
}) => {
  const { place } = await makeTrust(server, { is80G: false, reg80GText: null }, ['Sadharan']);
  await app.open(`trust/${place.id}`, { as: donor.user });
  await page.getByTestId('donate').click();
  await expect(page.getByLabel("Donor's name")).toHaveValue(asha.name);
  await expect(page.getByTestId('donate-form')).not.toContainText(/PAN|Address/);

  await page.getByLabel('Amount').fill('૧,૦૦,૦૦૦');
  await page.getByLabel('Remark').fill('<b>આંગી</b>');
  await button(page, 'Pay ₹1,00,000').click();
  await playCheckout(page, 'silent');
  await expect(page.getByTestId('receipt-remark')).toHaveText('<b>આંગી</b>');
  await expect(page.getByTestId('receipt')).toContainText('One Lakh Rupees Only');
  await expect(page.getByTestId('receipt')).not.toContainText(/PAN|80G/);
});

test('the form names each fault, and another name never keeps the PAN', async ({
  page,
  app,
  donor,
}) => {
  await app.open(`trust/${donor.place.id}`, { as: donor.user });
  await page.getByTestId('donate').click();
  const name = page.getByLabel("Donor's name");
  const pan = page.getByLabel('PAN');
  await expect(pan).toHaveValue(asha.pan);

  await name.fill(ramesh.name);
  await expect(pan).toHaveValue('');
  await expect(page.getByLabel('Address')).toHaveValue('');
  await pan.fill(ramesh.pan);
  await name.fill('asha  jain');
  await expect(pan).toHaveValue(asha.pan);
  await name.pressSequentially(' Shah');
  await expect(pan).toHaveValue('');
  await button(page, 'It is the same person').click();
  await expect(page.getByLabel('Address')).toHaveValue(asha.address);

  await pan.fill('ABCDEF1234G');
  await page.getByLabel('Remark').fill('क'.repeat(121));
  await expect(page.getByText('121 / 120')).toBeVisible();
  await button(page, 'Pay').click();
  await expect(page.getByText('Choose what your gift is for.')).toBeInViewport();
  await expect(page.getByRole('alert')).toHaveText([/Choose/, /amount/, /five letters/, /120/]);

  for (const [typed, shown] of [
    ['501.50', 'without paise'],
    ['0', 'smallest amount'],
    ['-5', 'minus sign'],
    ['1e3', 'in digits'],
    ['10,00,001', 'at most ₹10,00,000'],
    ['Rs. 501/-', 'Pay ₹501'],
    ['₹ 1,100', 'Pay ₹1,100'],
    ['௫௦௧', 'Five Hundred One Rupees'],
  ] as const) {
    await page.getByLabel('Amount').fill(typed);
    await expect(page.getByText(shown)).toBeVisible();
  }

  await button(page, 'Back').click();
  await button(page, 'Stay here').click();
  await expect(name).toHaveValue('asha  jain Shah');
  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await page.getByTestId('donate').click();
  await expect(page.getByText(`Receipt for ${asha.name}`)).toBeInViewport();
  await expect(pan).toHaveValue(asha.pan);
  await button(page, 'Back').click();
  await expect(page.getByTestId('donate')).toBeVisible();
  expect(await donor.payments()).toEqual([]);
});

test('check 5: Donate again fills the form, and a second tap pays', async ({
  page,
  app,
  donor,
}) => {
  await donor.give(1100, { category: donor.bhojan, donor: ramesh, remark: 'On a birthday' });
  await app.open('daan', { as: donor.user });
  await button(page, 'Donate again').click();

  await expect(page.getByTestId('donate-form')).toContainText(donor.place.name);
  await expect(page.getByRole('radio', { name: 'Bhojan' })).toBeChecked();
  await expect(page.getByLabel('Amount')).toHaveValue('1100');
  await expect(page.getByLabel('Address')).toHaveValue(ramesh.address);
  await expect(page.getByLabel('Remark')).toHaveValue('');
  await button(page, 'Pay ₹1,100').dblclick();
  await playCheckout(page, 'pay');

  await expect(page.getByTestId('receipt-donor')).toHaveText(ramesh.name);
  await expect(page.getByTestId('receipt-pan')).toHaveText('******321L');
  await button(page, 'Done').click();
  await expect(page.getByTestId(/^year-/)).toContainText(/2 gifts.*₹2,200/);
  expect(await donor.payments()).toHaveLength(2);
});

test('Donate again meets a closed category, and then a suspended trust', async ({
  page,
  app,
  server,
  donor,
}) => {
  await donor.give(251);
  await updateRow(server.db, donationCategories, donor.shantiDhara.id, { active: false });
  await app.open('daan', { as: donor.user });
  await button(page, 'Donate again').click();
  await expect(page.getByTestId('category-needed')).toContainText('Please choose another');
  await button(page, 'Pay ₹251').click();
  await page.getByRole('radio', { name: 'Bhojan' }).click();
  await expect(page.getByTestId('category-needed')).toBeHidden();

  await updateRow(server.db, places, donor.place.id, { status: 'suspended' });
  await button(page, 'Pay ₹251').click();
  await expect(page.getByTestId('not-accepting')).toContainText('not taking donations');
  await button(page, 'Back').click();
  await button(page, 'Donate again').click();
  await expect(page.getByTestId('not-accepting')).toBeVisible();

  await button(page, 'Back').click();
  await page.getByTestId('open-paid').click();
  await expect(page.getByTestId('receipt-amount')).toHaveText('₹251');
  expect(await donor.payments()).toHaveLength(1);
});
