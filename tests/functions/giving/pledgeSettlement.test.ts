import { donationCategories } from '@domain/places/donationCategory';
import { pledges } from '@domain/pledges/pledge';

import { getRows, updateRow } from '../../../functions/src/core/documents';
import { resolvePayment } from '../../../functions/src/features/giving/settlement/held';
import { reversePayment } from '../../../functions/src/features/giving/settlement/reversal';
import { makeTrust } from '../../support/makers';
import { testDonor } from './donor';

const world = testDonor();
const { context, ask, pledge, pledgeForm, startForPledges, pay, receiptsOf } = world;
const { db } = context;

const standingOf = async (...some) =>
  (
    await getRows(
      db,
      pledges,
      some.map(({ id }) => id),
    )
  ).map(({ status, paidPaise }) => `${status} ${paidPaise / 100}`);

it('gives one receipt a category, and a reversal restores every pledge', async () => {
  const bhojan = world.categories[1];
  const all = [await pledge(1000), await pledge(500, bhojan), await pledge(300)];
  await updateRow(db, donationCategories, bhojan.id, { active: false });
  const payment = await startForPledges([all[1], 200], [all[0], 1000], [all[2], 100]);
  expect(await pay(payment)).toMatchObject([
    { categoryName: 'Shanti Dhara', amountPaise: 110_000, pledge: { outstandingPaise: 20_000 } },
    { categoryName: 'Bhojan', amountPaise: 20_000, pledge: { outstandingPaise: 30_000 } },
  ]);
  expect(await standingOf(...all)).toEqual([
    'fulfilled 1000',
    'partly_paid 200',
    'partly_paid 100',
  ]);

  await Promise.all([reversePayment(context, payment.id), reversePayment(context, payment.id)]);
  await world.deliver(context.gateway.webhooksOf(payment.orderId)[0]);
  expect(await standingOf(...all)).toEqual(['open 0', 'open 0', 'open 0']);
  expect(await receiptsOf(payment)).toMatchObject([
    { number: '2026-27/000001', status: 'void' },
    { number: '2026-27/000002', status: 'void' },
  ]);
});

it('makes a donation of what two phones overpay, on the same receipt, and tells the donor', async () => {
  const boli = await pledge(1000);
  const phones = [await startForPledges([boli, 700]), await startForPledges([boli, 700])];
  const issued = (await Promise.all(phones.map((payment) => pay(payment)))).flat();
  expect(issued.sort((a, b) => a.sequence - b.sequence)).toMatchObject([
    { amountPaise: 70_000, pledge: { paidPaise: 70_000, excessPaise: 0 } },
    { amountPaise: 70_000, pledge: { paidPaise: 30_000, excessPaise: 40_000 } },
  ]);
  expect(await standingOf(boli)).toEqual(['fulfilled 1000']);
  await world.runTriggers();
  expect(JSON.stringify(context.push.sent(world.user.id))).toContain('₹400 was no longer due');
});

it.each([
  ['cancelled', { status: 'cancelled' }],
  ['given to someone else', { userId: 'another' }],
])('makes a donation of a share whose pledge is %s during checkout', async (_, change) => {
  const boli = await pledge(500);
  const payment = await startForPledges([boli, 500]);
  await updateRow(db, pledges, boli.id, change);
  expect(await pay(payment)).toMatchObject([{ pledge: { paidPaise: 0, excessPaise: 50_000 } }]);
});

it.each([
  [60_050, ['partly_paid 600', 'open 0'], [60_050]],
  [160_000, ['fulfilled 1000', 'fulfilled 500'], [110_000, 50_000]],
])('fits a held payment of %i paise to its pledges', async (amountPaise, standing, receipted) => {
  const both = [await pledge(1000), await pledge(500, world.categories[1])];
  const payment = await startForPledges([both[0], 1000], [both[1], 500]);
  await pay(payment, { amountPaise });
  expect(await standingOf(...both)).toEqual(['open 0', 'open 0']);
  await resolvePayment(context, payment.id);
  expect(await standingOf(...both)).toEqual(standing);
  expect((await receiptsOf(payment)).map((receipt) => receipt.amountPaise)).toEqual(receipted);
});

it('refuses shares that are wrong, and writes nothing', async () => {
  const [mine, other] = [await pledge(300), await pledge(300)];
  const theirs = await pledge(300, world.categories[0], 'another');
  const elsewhere = await pledge(300, (await makeTrust(context)).categories[0]);
  const before = await world.dump();
  for (const [form, reason] of [
    [pledgeForm([theirs, 100]), 'pledges:error.notFound'],
    [pledgeForm([{ id: 'missing' }, 100]), 'pledges:error.notFound'],
    [pledgeForm([mine, 100], [elsewhere, 100]), 'twoTrusts'],
    [pledgeForm([elsewhere, 100]), 'twoTrusts'],
    [pledgeForm([mine, 100], [mine, 100]), 'listedTwice'],
    [pledgeForm([mine, 400]), 'exceedsOutstanding'],
    [pledgeForm([mine, 200], [other, -100]), 'amountNegative'],
    [pledgeForm([mine, 100.5], [other, 99.5]), 'amountHasPaise'],
    [{ ...pledgeForm([mine, 300]), amountPaise: 100 }, 'sharesDoNotAddUp'],
  ]) {
    await expect(ask('startPledgePayment', form)).rejects.toThrow(reason);
  }
  expect(await world.dump()).toEqual(before);
});
