import { pledges } from '@domain/pledges/pledge';

import { getRows } from '../../functions/src/core/documents';
import { playCheckout } from '../support/browser/checkout';
import { expect, test } from '../support/browser/fixtures';
import { makeTrust, makeUser } from '../support/makers';
import { makePledges } from '../support/pledges';

const cardOf = (page, { id }) => page.getByTestId(`pledge-${id}`);
const shareOf = (page, { id }) => page.getByTestId(`share-${id}`);
const stored = (server, rows) =>
  getRows(
    server.db,
    pledges,
    rows.map(({ id }) => id),
  );

/** A finger that rests on the screen, and lifts once the pledge is ticked. */
async function longPress(page, card) {
  await card.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await card.boundingBox();
  const screen = await page.context().newCDPSession(page);
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await expect(card).toHaveAttribute('aria-checked', 'true');
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('check 6: a long press and a tick select two pledges, and ₹1,200 makes two receipts', async ({
  page,
  app,
  server,
}) => {
  const user = await makeUser(server);
  const [dhara, bhojan] = await makePledges(server, user.id, await makeTrust(server), [1000, 500]);
  await app.open('daan/pledges', { as: user });

  await longPress(page, cardOf(page, dhara));
  await cardOf(page, bhojan).click();
  await page.getByRole('button', { name: 'Pay 2 pledges' }).click();

  await expect(page.getByTestId('amount')).toHaveValue('1500');
  await page.getByTestId('amount').fill('1,200');
  await expect(shareOf(page, dhara)).toHaveValue(/^1,?000$/);
  await expect(shareOf(page, bhojan)).toHaveValue('200');
  await expect(page.getByTestId('footer-note')).toContainText('2 receipts');
  await page.getByTestId('pay').click();
  await playCheckout(page, 'pay');

  await expect(page.getByTestId('receipt')).toContainText(['Shanti Dhara', 'Bhojan']);
  await expect(page.getByTestId('receipt')).toContainText(['₹1,000', '₹200']);
  await page.getByTestId('payment-done').click();
  await expect(cardOf(page, bhojan)).toContainText(/Partly paid.*₹500.*₹200.*₹300/);
  await cardOf(page, bhojan).scrollIntoViewIfNeeded();
  await expect(cardOf(page, dhara)).toContainText('Fulfilled');
  expect(await stored(server, [dhara, bhojan])).toMatchObject([
    { status: 'fulfilled' },
    { status: 'partly_paid' },
  ]);

  await cardOf(page, dhara).click();
  await page.getByTestId('allocation').click();
  await expect(page).toHaveURL(/\/receipt\//);
});

test('check 7: more than is outstanding cannot be paid, and neither can anything offline', async ({
  page,
  app,
  server,
}) => {
  const user = await makeUser(server);
  const [pledge] = await makePledges(server, user.id, await makeTrust(server), [300]);
  await app.open('daan/pledges', { as: user });
  await page.getByTestId(`pay-${pledge.placeId}`).click();
  await page.getByTestId('amount').fill('400');
  await expect(page.getByText('Exceeds outstanding')).toBeVisible();
  await expect(page.getByTestId('pay')).toBeDisabled();
  await page.getByTestId('amount').fill('300');
  await expect(page.getByTestId('pay')).toBeEnabled();

  await page.getByTestId('back').click();
  await expect(page).toHaveURL(/daan/);
  await app.network('none');
  await page.reload();
  await expect(cardOf(page, pledge)).toContainText('₹300');
  await expect(page.getByTestId(`pay-${pledge.placeId}`)).toBeDisabled();
});

test('check 8: after a long press, another trust’s pledges cannot be selected', async ({
  page,
  app,
  server,
}) => {
  const user = await makeUser(server);
  const [held] = await makePledges(server, user.id, await makeTrust(server), [1000]);
  const gaushala = await makeTrust(server, { name: 'Gaushala' });
  const [elsewhere] = await makePledges(server, user.id, gaushala, [700]);
  await app.open('daan/pledges', { as: user });

  await longPress(page, cardOf(page, held));
  await cardOf(page, elsewhere).click({ force: true, delay: 700 });
  await expect(cardOf(page, elsewhere)).toBeDisabled();
  await expect(cardOf(page, elsewhere)).not.toBeChecked();
  await expect(page.getByTestId(`group-${elsewhere.placeId}`)).toContainText(
    'One payment goes to one trust',
  );
  await expect(page.getByTestId('pay-selected')).toHaveText('Pay 1 pledge');
});

test('check 9: a failed payment changes no pledge, and is tried again with its edited shares', async ({
  page,
  app,
  server,
}) => {
  const user = await makeUser(server);
  const both = await makePledges(
    server,
    user.id,
    await makeTrust(server, {}, ['Bhojan']),
    [1000, 500],
  );
  await app.open('daan/pledges', { as: user });
  await page.getByRole('button', { name: 'Select' }).click();
  await cardOf(page, both[0]).click();
  await page.getByTestId('pay-selected').click();
  await page.getByTestId(`tick-${both[1].id}`).click();
  await shareOf(page, both[0]).fill('1001');
  await expect(page.getByTestId('footer-note')).toHaveText('Exceeds outstanding');
  await shareOf(page, both[0]).fill('100');
  await expect(page.getByTestId('pay')).toBeDisabled();
  await page.getByRole('button', { name: 'Make the amount ₹600' }).click();
  await expect(page.getByText('You will get 1 receipt.')).toBeVisible();
  await page.getByTestId('pay').click();
  await playCheckout(page, 'fail');

  await expect(page.getByTestId('payment-failed')).toBeVisible();
  expect(await stored(server, both)).toEqual(both);
  expect((await server.db.collection('receipts').where('userId', '==', user.id).get()).size).toBe(
    0,
  );

  await page.getByTestId('try-again').click();
  await expect(shareOf(page, both[0])).toHaveValue('100');
  await page.getByRole('button', { name: 'Pay ₹600' }).click();
  await playCheckout(page, 'pay');
  await expect(page.getByTestId('receipt')).toHaveText([/₹600/]);
});

test('a devotee makes a pledge and withdraws it, and disowns one at a suspended trust', async ({
  page,
  app,
  server,
}) => {
  const user = await makeUser(server);
  const { place } = await makeTrust(server);
  const [wrong] = await makePledges(
    server,
    user.id,
    await makeTrust(server, { status: 'suspended' }),
    [700],
  );
  await app.open(`trust/${place.id}`, { as: user });
  await page.getByTestId('trust-pledge').click();
  await page.getByRole('radio', { name: 'Bhojan' }).click();
  await page.getByTestId('amount').fill('२१००');
  await expect(page.getByTestId('name')).toHaveValue(user.displayName);
  await page.getByTestId('save').click();
  await expect(page.getByTestId('pledge')).toContainText('₹2,100');
  await page.getByTestId('withdraw').click();
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('flash')).toContainText('withdrawn');

  await app.open('daan/pledges');
  await cardOf(page, wrong).click();
  await expect(page.getByTestId('trust-closed')).toContainText('suspended');
  await expect(page.getByTestId('pay-pledge')).toBeDisabled();
  await page.getByTestId('disown').click();
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('status')).toHaveText(['Cancelled']);
});

test('a long split table shows every ticked pledge, and the others on request', async ({
  page,
  app,
  server,
}) => {
  const user = await makeUser(server);
  const newest = (
    await makePledges(server, user.id, await makeTrust(server), Array(25).fill(100))
  ).at(-1);
  await app.open(`trust/${newest.placeId}/pay-pledges?pledgeIds=${newest.id}`, { as: user });
  await expect(shareOf(page, newest)).toHaveValue('100');
  await page.getByTestId(`tick-${newest.id}`).click();
  await expect(page.getByTestId(/^tick-/)).toHaveCount(21);
  await page.getByRole('button', { name: 'Show more' }).click();
  await expect(page.getByTestId(/^tick-/)).toHaveCount(25);
});
