import { places } from '@domain/places/place';

import { updateRow } from '../../../functions/src/core/documents';
import { reversePayment } from '../../../functions/src/features/giving/settlement/reversal';
import { erasePledges } from '../../../functions/src/features/pledges/erase';
import { makeAdmin, makeTrust } from '../../support/makers';
import { testTreasurer } from './treasurer';

const { world, trust } = testTreasurer();
const { context, dump, pledge } = world;
const { act, about, stored, payOn } = trust;
const lowering = (row, from, to, reason = 'Cash') => ({
  ...about(row),
  fromPaise: from * 100,
  toPaise: to * 100,
  reason,
});
const promise = async () => (await act('promise', trust.boli(), world.user)).pledge;

it('lets a devotee withdraw their own pledge', async () => {
  const own = await promise();
  await act('withdraw', { pledgeId: own.id }, world.user);
  expect(await stored(own)).toMatchObject({ status: 'cancelled', userId: world.user.id });
});

it('lowers a pledge once for each adjustment, down to what was paid, and issues no receipt', async () => {
  const boli = await pledge(5100);
  await payOn([boli, 1100]);
  await Promise.all([1, 2].map(() => act('adjust', lowering(boli, 5100, 3100))));
  await act('adjust', lowering(boli, 3100, 1100, 'Book receipt 215'));
  expect(await stored(boli)).toMatchObject({
    status: 'fulfilled',
    amountPaise: 110_000,
    adjustments: [
      { fromPaise: 510_000, reason: 'Cash' },
      { toPaise: 110_000, reason: 'Book receipt 215' },
    ],
  });
  expect((await context.db.collection('receipts').get()).size).toBe(1);
});

it('refuses what may not be done to a pledge, and writes nothing', async () => {
  const [unpaid, paid, own] = [await pledge(500), await pledge(500), await promise()];
  const ownUnpaid = await promise();
  await payOn([paid, 200], [own, 1]);
  const other = (await makeTrust(context)).place;
  const outsider = await makeAdmin(context, other.id);
  const correction = (row) => ({
    ...about(row),
    idempotencyKey: 'k',
    contact: '9811114321',
    devoteeName: 'A',
  });
  const before = await dump();
  for (const [action, input, who, reason] of [
    ['cancel', about(paid), trust.owner, 'alreadyPaid'],
    ['cancel', about(unpaid), world.user, 'notAllowed'],
    ['cancel', about(unpaid), outsider, 'notAllowed'],
    ['cancel', { ...about(unpaid), placeId: other.id }, outsider, 'notFound'],
    ['correct', correction(paid), trust.owner, 'alreadyPaid'],
    ['correct', correction(ownUnpaid), trust.owner, 'recordedByDevotee'],
    ['correct', { ...correction(unpaid), placeId: other.id }, outsider, 'notFound'],
    ['adjust', lowering(paid, 500, 300), trust.editor, 'notAllowed'],
    ['adjust', { ...lowering(paid, 500, 300), placeId: other.id }, outsider, 'notFound'],
    ['adjust', lowering(paid, 500, 199), trust.owner, 'belowPaid'],
    ['adjust', lowering(paid, 500, 600), trust.owner, 'notLower'],
    ['adjust', lowering(paid, 700, 300), trust.owner, 'changedMeanwhile'],
    ['adjust', lowering(paid, 500, 300, ' '), trust.owner, 'reasonMissing'],
    ['withdraw', { pledgeId: own.id }, world.user, 'alreadyPaid'],
    ['withdraw', { pledgeId: unpaid.id }, world.user, 'recordedByTrust'],
    ['withdraw', { pledgeId: ownUnpaid.id }, trust.owner, 'notFound'],
    ['disown', { pledgeId: paid.id }, world.user, 'alreadyPaid'],
    ['disown', { pledgeId: ownUnpaid.id }, world.user, 'recordedByDevotee'],
    ['disown', { pledgeId: unpaid.id }, outsider, 'notFound'],
  ]) {
    await expect(act(action, input, who)).rejects.toThrow(reason);
  }
  expect(await dump()).toEqual(before);
});

it('refuses shares that an adjustment made stale, and any payment to a suspended trust', async () => {
  const boli = await pledge(500);
  await act('adjust', lowering(boli, 500, 300));
  await expect(world.startForPledges([boli, 500])).rejects.toThrow('exceedsOutstanding');
  await updateRow(context.db, places, world.place.id, { status: 'suspended' });
  await expect(world.startForPledges([boli, 300])).rejects.toThrow('trustNotAccepting');
  expect(context.gateway.orders()).toEqual([]);
});

it("closes a deleted account's pledges at what was paid, and a refund does not reopen them", async () => {
  const [partly, own] = [await trust.record(world.user.authSubject), await promise()];
  await world.runTriggers();
  const payment = await payOn([partly, 200]);
  await act('adjust', lowering(partly, 1000, 900, 'Cash from Kanta'));
  for (const { id } of [world.user, world.user, trust.editor]) await erasePledges(context, id);

  const both = [await stored(partly), await stored(own)];
  expect(both).toMatchObject([
    {
      status: 'fulfilled',
      amountPaise: 20_000,
      adjustments: [{ toPaise: 90_000 }, { toPaise: 20_000 }],
    },
    { status: 'cancelled' },
  ]);
  expect(JSON.stringify(both)).not.toMatch(
    new RegExp(`kanta|•|${world.user.id}|${trust.editor.id}`, 'i'),
  );
  await reversePayment(context, payment.id);
  expect(await stored(partly)).toMatchObject({ status: 'cancelled', paidPaise: 0 });
});
