import * as logger from 'firebase-functions/logger';

import { DAY, MINUTE } from '@domain/core/time';
import { givingSummaries, givenInYear } from '@domain/payments/givingSummary';
import { outcomeOf, payments } from '@domain/payments/payment';
import { donationCategories } from '@domain/places/donationCategory';
import { places } from '@domain/places/place';
import { receipts } from '@domain/receipts/receipt';

import { withoutSignature } from '../../../dev/fakes/gateway/webhooks';
import { docRef, getRow, updateRow } from '../../../functions/src/core/documents';
import { GuardedBatch } from '../../../functions/src/features/giving/guardedBatch';
import { drain } from '../../../functions/src/features/giving/settlement/drain';
import { resolvePayment } from '../../../functions/src/features/giving/settlement/held';
import { receiveWebhook } from '../../../functions/src/features/giving/settlement/webhook';
import { breachesIn } from '../../support/ledger';
import { testDonor } from './donor';

jest.mock('firebase-functions/logger');

const world = testDonor();
const { context, start, pay, donate, deliver, stored, receiptsOf, sweep } = world;
const { db, gateway, clock } = context;

it('counts a repeated webhook once', async () => {
  const payment = await start();
  const webhook = gateway.attempt(payment.orderId, 'paid');
  await Promise.all([deliver(webhook), deliver(webhook), deliver(webhook)]);
  await deliver(webhook);
  const summary = await getRow(db, givingSummaries, world.user.id);
  expect(givenInYear(summary, '2026-27')).toEqual({ paise: 50_100, count: 1 });
  expect((await donate()).number).toBe('2026-27/000002');
});

it('believes no unsigned webhook', async () => {
  const payment = await start();
  expect(await deliver(withoutSignature(gateway.attempt(payment.orderId, 'paid')))).toBe(false);
  expect((await stored(payment)).status).toBe('created');
});

it('lets a failed payment become paid, and never the other way', async () => {
  const payment = await start();
  const failure = gateway.attempt(payment.orderId, 'failed');
  await deliver(failure);
  expect([(await stored(payment)).status, await receiptsOf(payment)]).toEqual(['failed', []]);
  expect(await pay(payment)).toHaveLength(1);
  await deliver(failure);
  expect((await stored(payment)).status).toBe('paid');
});

it('does not let an old failure overtake an attempt that is pending', async () => {
  const payment = await start();
  const failure = gateway.attempt(payment.orderId, 'failed');
  await deliver(gateway.attempt(payment.orderId, 'pending'));
  await deliver(failure);
  expect((await stored(payment)).status).toBe('pending');
});

it('holds an amount charged that differs from the amount recorded, until it is resolved', async () => {
  const payment = await start();
  expect(await pay(payment, { amountPaise: 501 })).toEqual([]);
  clock.advance(DAY);
  await sweep();
  expect(outcomeOf(await stored(payment))).toBe('processing');
  await resolvePayment(context, payment.id);
  expect(await receiptsOf(payment)).toMatchObject([{ amountPaise: 501 }]);
});

it('puts a gift at 23:59 IST on 31 March in the old year, however late its webhook', async () => {
  clock.set('2027-03-31T23:59+05:30');
  const [last, first] = [await start(), await start()];
  const late = gateway.attempt(last.orderId, 'paid');
  clock.set('2027-03-31T18:30:00Z');
  expect(await pay(first)).toMatchObject([{ number: '2027-28/000001' }]);
  await deliver(late);
  expect(await receiptsOf(last)).toMatchObject([{ number: '2026-27/000001' }]);
  expect((await stored(first)).financialYear).toBe('2027-28');
});

it('leaves an old receipt as it was when its trust and category are renamed', async () => {
  const receipt = await donate();
  await updateRow(db, places, receipt.placeId, {
    name: 'Renamed',
    addressText: 'Renamed',
    reg80GText: 'Renamed',
  });
  await updateRow(db, donationCategories, receipt.categoryId, { name: 'Renamed' });
  await world.runTriggers();
  const later = await getRow(db, receipts, receipt.id);
  expect({ ...later, pdfKey: null }).toEqual(receipt);
  expect(world.textOfPdf(later.pdfKey)).toContain(world.place.name);
  expect(await donate()).toMatchObject({ placeName: 'Renamed', categoryName: 'Renamed' });
});

it('receipts money that was taken though the trust was suspended during checkout', async () => {
  const payment = await start();
  const { writeTime } = await docRef(db, places, world.place.id).update({ status: 'suspended' });
  expect(await pay(payment)).toHaveLength(1);
  expect((await docRef(db, places, world.place.id).get()).updateTime).toEqual(writeTime);
});

it('numbers a crowd without gap or repeat when three instances settle at once', async () => {
  const crowd = [];
  while (crowd.length < 15) crowd.push(await start());
  const webhooks = crowd.map(({ orderId }) => gateway.attempt(orderId, 'paid'));
  const instances = [context, { ...context }, { ...context }];
  await Promise.all(
    instances.flatMap((instance) => webhooks.map((each) => receiveWebhook(instance, each))),
  );
  expect((await Promise.all(crowd.map(receiptsOf))).flat()).toHaveLength(15);
});

it.each([
  ['another instance settles it', () => drain({ ...context }, world.place.id), true],
  ['the trust loses its 80G', () => updateRow(db, places, world.place.id, { is80G: false }), false],
])('reads again, and raises no alarm, when %s in mid-drain', async (_, interfere, is80G) => {
  const payment = await start();
  const getAll = db.getAll.bind(db);
  const spy = jest.spyOn(db, 'getAll').mockImplementation(async (...refs) => {
    if (refs[0].parent.id !== places.name) return getAll(...refs);
    spy.mockRestore();
    const [place] = await getAll(refs[0]);
    await interfere();
    return [place, ...(await getAll(...refs.slice(1)))];
  });
  logger.error.mockClear();
  expect(await pay(payment)).toMatchObject([{ number: '2026-27/000001', is80G }]);
  expect(logger.error).not.toHaveBeenCalled();
});

it('sets aside a payment that cannot be settled, and it blocks no other', async () => {
  const [damaged, sound] = [await start(), await start()];
  const half = { ...damaged.lines[0], amountPaise: 25_050 };
  await updateRow(db, payments, damaged.id, { lines: [half, half] });
  const [, [receipt]] = await Promise.all([pay(damaged), pay(sound)]);
  expect(receipt.number).toBe('2026-27/000001');
  expect(await breachesIn(context)).toEqual([
    `payments/${damaged.id} was set aside without receipts.`,
  ]);

  await updateRow(db, payments, damaged.id, { lines: damaged.lines });
  expect((await resolvePayment(context, damaged.id)).settlement).toBe('done');
});

describe('the sweep', () => {
  it('receipts a payment whose instance died after marking it paid', async () => {
    const payment = await start();
    jest.spyOn(GuardedBatch.prototype, 'find').mockRejectedValueOnce(new Error('died'));
    await expect(pay(payment)).rejects.toThrow('died');
    expect((await stored(payment)).settlement).toBe('due');
    await sweep();
    expect(await receiptsOf(payment)).toHaveLength(1);
  });

  it('finds a payment whose webhook never came, and does not expire it', async () => {
    const payment = await start();
    gateway.attempt(payment.orderId, 'paid');
    clock.advance(31 * MINUTE);
    await sweep();
    expect(await receiptsOf(payment)).toHaveLength(1);
  });

  it('expires a payment after 30 minutes, and still receipts it five days later', async () => {
    const payment = await start();
    const statusAfter = async (wait) => {
      clock.advance(wait);
      await sweep();
      return (await stored(payment)).status;
    };
    expect(await statusAfter(29 * MINUTE)).toBe('created');
    expect(await statusAfter(MINUTE)).toBe('expired');
    expect(await statusAfter(5 * DAY)).toBe('expired');
    gateway.attempt(payment.orderId, 'paid');
    expect(await statusAfter(2 * DAY)).toBe('paid');
  });

  it('expires nothing while the gateway cannot be asked', async () => {
    const payment = await start();
    jest.spyOn(gateway, 'verify').mockRejectedValue(new Error('down'));
    clock.advance(8 * DAY);
    await sweep();
    expect(await stored(payment)).toMatchObject({
      status: 'created',
      nextCheckAt: expect.any(Number),
    });
  });
});
