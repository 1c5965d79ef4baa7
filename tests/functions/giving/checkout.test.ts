import { donationCategories } from '@domain/places/donationCategory';
import { places, placeSecrets } from '@domain/places/place';

import { updateRow } from '../../../functions/src/core/documents';
import { makeTrust, makeUser } from '../../support/makers';
import { meena, testDonor } from './donor';

jest.mock('firebase-functions/logger');

const world = testDonor();
const { context, ask, form, start, pay, deliver, dump } = world;
const { db, gateway } = context;

it('makes an order for the trust’s own account, and a receipt only once the gateway has the money', async () => {
  const { next, payment } = await ask(
    'startDonation',
    form({ remark: 'In memory of grandmother' }),
  );
  const recheck = () => ask('recheck', { paymentId: payment.id });
  expect(next).toBe('checkout');
  expect(gateway.orderOf(payment.orderId)).toMatchObject({
    amountPaise: 50_100,
    vendorId: `vendor-${world.place.id}`,
    returnUrl: `parvadeep://payment/${payment.id}`,
    expiresAt: context.clock.now() + 30 * 60_000,
  });
  expect(await recheck()).toMatchObject({ payment: { status: 'created' }, receipts: [] });

  gateway.attempt(payment.orderId, 'paid');
  const checked = await recheck();
  expect(checked.receipts).toMatchObject([
    {
      number: '2026-27/000001',
      amountPaise: 50_100,
      donorName: 'Meena Shah',
      remark: 'In memory of grandmother',
      panMasked: '******234F',
      reg80GText: world.place.reg80GText,
    },
  ]);
  expect(JSON.stringify(checked)).not.toMatch(/ABCDE|Tilak/);
});

it('makes one order of a double tap, and refuses its key with other content', async () => {
  const tapped = form({ evenIfPending: false });
  const started = await Promise.all([1, 2, 3].map(() => ask('startDonation', tapped)));
  expect(started).toEqual(Array(3).fill({ next: 'checkout', payment: started[0].payment }));
  for (const edit of [{ amountPaise: 100 }, { donor: { ...meena, pan: 'ZZZZZ1234F' } }]) {
    await expect(ask('startDonation', { ...tapped, ...edit })).rejects.toThrow('keyReused');
  }
  expect(gateway.orders()).toHaveLength(1);

  gateway.attempt(started[0].payment.orderId, 'paid');
  expect((await ask('startDonation', tapped)).next).toBe('result');
});

it('charges what it records when one key comes with two amounts at once', async () => {
  const tapped = form();
  const results = await Promise.allSettled(
    [100, 200].map((amountPaise) => ask('startDonation', { ...tapped, amountPaise })),
  );
  const made = results.flatMap((result) => result.value?.payment ?? []);
  expect(made).toHaveLength(1);
  expect(gateway.orders()).toMatchObject([{ amountPaise: made[0].amountPaise }]);
});

it('asks before starting the same gift while one is pending', async () => {
  const pending = await start();
  await deliver(gateway.attempt(pending.orderId, 'pending'));
  const again = (changes) => ask('startDonation', form({ evenIfPending: false, ...changes }));

  expect(await again()).toMatchObject({ next: 'confirm', payment: { id: pending.id } });
  expect(gateway.orders()).toHaveLength(1);
  expect((await again({ amountPaise: 10_100 })).next).toBe('checkout');
  expect((await again({ evenIfPending: true })).next).toBe('checkout');
});

it('verifies the last order before it tries again', async () => {
  const failed = await start();
  await deliver(gateway.attempt(failed.orderId, 'failed'));
  const tryAgain = () => ask('startDonation', form({ retryOf: failed.id }));
  expect((await tryAgain()).next).toBe('checkout');

  gateway.attempt(failed.orderId, 'paid');
  jest.spyOn(gateway, 'verify').mockRejectedValueOnce(new Error('down'));
  await expect(tryAgain()).rejects.toThrow('gatewayUnavailable');
  expect(await tryAgain()).toMatchObject({
    next: 'result',
    payment: { id: failed.id, status: 'paid' },
  });
  expect(gateway.orders()).toHaveLength(2);
});

it('asks before a pledge whose payment is with the bank is paid again, in any amount', async () => {
  const [dhara, bhojan] = [await world.pledge(1000), await world.pledge(500, world.categories[1])];
  const pending = await world.startForPledges([bhojan, 500]);
  gateway.attempt(pending.orderId, 'pending');
  const payOn = (...shares) =>
    ask('startPledgePayment', { ...world.pledgeForm(...shares), evenIfPending: false });

  expect(await payOn([dhara, 1000], [bhojan, 500])).toMatchObject({
    next: 'confirm',
    payment: { id: pending.id, status: 'pending' },
  });
  expect((await payOn([dhara, 1000])).next).toBe('checkout');
});

it('ends an order whose details were changed, and lets no second phone try it again', async () => {
  const abandoned = await start();
  const changed = await start({ retryOf: abandoned.id, amountPaise: 110_000 });
  await pay(changed);
  expect(await world.stored(abandoned)).toMatchObject({
    status: 'expired',
    replacedBy: changed.id,
  });
  expect(await ask('startDonation', form({ retryOf: abandoned.id }))).toMatchObject({
    next: 'result',
    payment: { id: changed.id },
  });
  expect(await pay(abandoned)).toMatchObject([{ amountPaise: 50_100 }]);
});

it('takes the same gift, typed anew, for the next try only if its donor is the same', async () => {
  const failed = await start();
  await deliver(gateway.attempt(failed.orderId, 'failed'));
  await world.donate({ evenIfPending: false, donor: { ...meena, name: 'Ravi Shah', pan: null } });
  expect((await world.stored(failed)).replacedBy).toBeNull();

  const anew = await start({ evenIfPending: false, donor: { ...meena, name: 'meena shah' } });
  expect(await world.stored(failed)).toMatchObject({ status: 'failed', replacedBy: anew.id });
  const insisted = await start({ evenIfPending: true });
  expect(await world.stored(anew)).toMatchObject({ status: 'expired', replacedBy: insisted.id });
});

it('says when the gateway is down, and takes the same request once it is back', async () => {
  const tapped = form();
  jest.spyOn(gateway, 'createOrder').mockRejectedValueOnce(new Error('down'));
  await expect(ask('startDonation', tapped)).rejects.toThrow('gatewayUnavailable');
  expect((await ask('startDonation', tapped)).next).toBe('checkout');
});

it.each(['before', 'during'])(
  'keeps no PAN for a trust that lost its 80G %s checkout',
  async (when) => {
    const lose80G = () => updateRow(db, places, world.place.id, { is80G: false });
    if (when === 'before') await lose80G();
    const payment = await start();
    if (when === 'before') expect(JSON.stringify(await dump())).not.toMatch(/234F|Tilak/);
    await lose80G();
    expect(await pay(payment)).toMatchObject([{ is80G: false, reg80GText: null }]);
    expect(JSON.stringify(await dump())).not.toMatch(/234F|Tilak/);
  },
);

it('refuses what cannot be given, and writes nothing', async () => {
  const closed = world.categories[1];
  const [suspended, unwilling, unbanked, stranger, mine] = await Promise.all([
    makeTrust(context, { status: 'suspended' }),
    makeTrust(context, { acceptsDonations: false }),
    makeTrust(context),
    makeUser(context),
    start(),
    updateRow(db, donationCategories, closed.id, { active: false }),
  ]);
  await updateRow(db, placeSecrets, unbanked.place.id, { gatewayVendorId: null });
  const at = ({ place, categories }) => ({ placeId: place.id, categoryId: categories[0].id });
  const before = await dump();

  for (const [changes, reason] of [
    [at(suspended), 'trustNotAccepting'],
    [at(unwilling), 'trustNotAccepting'],
    [at(unbanked), 'trustNotAccepting'],
    [{ categoryId: closed.id }, 'categoryClosed'],
    [{ categoryId: unbanked.categories[0].id }, 'categoryClosed'],
    [{ amountPaise: 0 }, 'amountTooSmall'],
    [{ amountPaise: 50_150 }, 'amountHasPaise'],
    [{ amountPaise: 100_000_100 }, 'amountTooLarge'],
    [{ remark: 'क'.repeat(121) }, 'remarkTooLong'],
    [{ donor: { ...meena, pan: 'ABCDE12345' } }, 'panFormat'],
  ]) {
    await expect(ask('startDonation', form(changes))).rejects.toThrow(reason);
  }
  await expect(ask('startDonation', form(), null)).rejects.toThrow('signInNeeded');
  await expect(ask('recheck', { paymentId: mine.id }, stranger.id)).rejects.toThrow(
    'paymentNotFound',
  );
  await expect(ask('startDonation', form({ retryOf: mine.id }), stranger.id)).rejects.toThrow(
    'paymentNotFound',
  );
  expect(await dump()).toEqual(before);
});
