import AxeBuilder from '@axe-core/playwright';

import { playCheckout } from '../support/browser/checkout';
import { expect, test } from '../support/browser/fixtures';
import { button, sharedPdfText } from '../support/browser/giving';
import { openApp } from '../support/browser/openApp';
import { smallPhone } from '../support/browser/phone';
import { choosePictures } from '../support/browser/pictures';
import { signInByCode } from '../support/browser/signIn';
import { functionUrl } from '../support/http';
import { freshMobile } from '../support/makers';
import { devOperator } from '../support/operator';
import { phonePhoto } from '../support/pictures';

test('a trust registers, is approved, fills its page, and is found and given to', async ({
  browser,
  page,
  app,
  server,
}) => {
  test.slow();
  const mobile = freshMobile();
  const name = `<b>Shri</b> "Shanti" &amp; Seva ${mobile.slice(-5)}`;

  await test.step('the applicant registers, in a browser without JavaScript', async () => {
    const web = await browser.newPage({ ...smallPhone, javaScriptEnabled: false });
    await web.goto(`${functionUrl('register')}?lang=hi`);
    await web.getByLabel('ट्रस्ट का नाम').fill(name);
    await button(web, 'English').click();
    await web.getByLabel('Mandir').check();
    await web.getByLabel('Digambar').check();
    await web.getByLabel('Address').fill('4 Namuna Marg');
    await web.getByLabel('City or village').fill('Dimapur');
    await web.getByLabel('Pincode').fill('79711');
    await web.getByLabel('Your name').fill('Asha Jain');
    await web.getByLabel('Mobile number').fill(mobile.slice(3));
    await web.keyboard.press('Enter');

    await expect(web.getByLabel('Pincode')).toHaveAccessibleDescription(/six digits/);
    await expect(web.getByLabel('Name of the trust')).toHaveValue(name);
    await web.getByLabel('Pincode').fill('797 112');
    await button(web, 'Send code').click();

    await expect(web.getByRole('heading', { name })).toBeVisible();
    await web.getByLabel('Six-digit code').fill(server.sms.inbox(mobile)[0].code);
    await button(web, 'Register the trust').click();
    await expect(web.getByRole('status')).toContainText('We have your registration.');
    await web.close();
  });

  await test.step('the operator approves it', async () => {
    const listed = (await devOperator('trusts', 'list', '--status', 'pending')).split('\n');
    const [id] = listed.find((line) => line.includes(name)).split(' ');
    await devOperator('trusts', 'approve', id);
    expect(await devOperator('trusts', 'vendor', id, 'acc_7')).toContain('Donations are on.');
  });

  await test.step('the owner signs in for the first time, and fills the page', async () => {
    const back = () => page.getByRole('button', { name: 'Back' }).click();
    await app.open('profile');
    await page.getByTestId('sign-in').click();
    await signInByCode(page, mobile);
    await page.getByTestId('managed-trust').click();

    await button(page.getByTestId('standing'), 'Add category').click();
    await page.getByLabel('New category').fill('Jirnoddhar');
    await button(page, 'Add category').click();
    await expect(page.getByTestId('own-category')).toContainText('Jirnoddhar');
    await back();
    await expect(page.getByTestId('standing')).toHaveCount(0);

    await button(page, 'Photos').click();
    await choosePictures(page, await phonePhoto());
    await expect(button(page, 'Cover')).toBeVisible();
    await back();

    await button(page, 'Notices, news and events').click();
    await button(page, 'Write a post').click();
    await page.getByRole('radio', { name: 'Event' }).click();
    await page.getByTestId('starts-date').click();
    await page.getByTestId('date-picker-done').click();
    await page.getByTestId('starts-time').click();
    await page.getByTestId('date-picker').fill('18:30');
    await page.getByTestId('date-picker-done').click();
    await page.getByLabel('Title').fill('Dhwaja Arohan');
    await page.getByLabel('Details').fill('All are welcome.');
    await button(page, 'Publish').click();
    await expect(page.getByTestId('own-post')).toContainText('Dhwaja Arohan');
  });

  await test.step('a devotee finds it and donates', async () => {
    const phone = await browser.newPage(smallPhone);
    await openApp(phone, server, 'explore', { as: 'fresh' });
    await phone.getByTestId('town-search').fill('797112');
    await phone.getByRole('button', { name }).click();
    await expect(phone.getByTestId('trust-photo').locator('img[src*=publicFile]')).toHaveJSProperty(
      'naturalHeight',
      1600,
    );
    await phone.getByTestId('trust-tab-event').click();
    await expect(phone.getByRole('button', { name: 'Dhwaja Arohan' })).toContainText(/6:30\spm/);

    await phone.getByTestId('donate').click();
    await phone.getByRole('radio', { name: 'Jirnoddhar' }).click();
    await phone.getByTestId('amount').fill('501');
    await phone.getByTestId('pay').click();
    await playCheckout(phone, 'pay');
    await expect(phone.getByTestId('receipt')).toContainText(name);
    await expect(phone.getByTestId('receipt')).toContainText('Jirnoddhar');
    expect(await sharedPdfText(phone)).toContain(name);
    await phone.close();
  });
});

test('the web form and its faults are accessible, and fit in Tamil at twice the size', async ({
  page,
}) => {
  await page.goto(`${functionUrl('register')}?lang=ta`);
  await page.locator('.main').click();
  await expect(page.locator('#name')).toBeFocused();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  }

  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', smallPhone.viewport.width);
});
