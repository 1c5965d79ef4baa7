import fc from 'fast-check';
import { WriteBatch } from 'firebase-admin/firestore';

import { DAY, HOUR, MINUTE } from '@domain/core/time';
import { sumPaise } from '@domain/money/tally';

import { withoutSignature } from '../../../dev/fakes/gateway/webhooks';
import { reversePayment } from '../../../functions/src/features/giving/settlement/reversal';
import { expectSoundLedger } from '../../support/ledger';
import { testDonor } from './donor';

jest.mock('firebase-functions/logger');

const world = testDonor();
const { context, ask, deliver } = world;
const { gateway, clock } = context;

const GIFTS = 4;
const step = fc.record({
  gift: fc.nat(GIFTS - 1),
  event: fc.constantFrom(
    ...['paid', 'paid', 'paid', 'failed', 'pending', 'wrongAmount'],
    ...['lateWebhooks', 'recheck', 'sweep', 'refund', 'triggers'],
  ),
  webhook: fc.constantFrom('once', 'doubled', 'late', 'missing', 'unsigned'),
  wait: fc.constantFrom(0, 0, MINUTE, 40 * MINUTE, 9 * HOUR),
  crashAt: fc.constantFrom(Infinity, Infinity, Infinity, 0, 1, 2, 3, 4, 5, 6, 7),
});

/** Each write and each call to a provider has a point before it and one after it to crash at. */
function crashPoints() {
  let pointsLeft = Infinity;
  const pass = () => {
    if (pointsLeft-- <= 0) throw new Error('The instance crashed.');
  };
  for (const [owner, method] of [
    [WriteBatch.prototype, 'commit'],
    [gateway, 'createOrder'],
    [gateway, 'verify'],
    [context.media, 'upload'],
  ]) {
    const original = owner[method];
    jest.spyOn(owner, method).mockImplementation(async function (...args) {
      pass();
      const result = await original.apply(this, args);
      pass();
      return result;
    });
  }
  /** Resolves with whether `work` reached that point. From there on it can do nothing more. */
  return async (crashAt, work) => {
    pointsLeft = crashAt;
    const results = await Promise.allSettled([work()].flat());
    const crashed = pointsLeft < 0;
    pointsLeft = Infinity;
    if (!crashed) expect(results.flatMap(({ reason }) => reason ?? [])).toEqual([]);
    return crashed;
  };
}

function play({ event, webhook }, { id, orderId, amountPaise }, late) {
  if (event === 'lateWebhooks') return late.splice(0).reverse().map(deliver);
  if (event === 'recheck') return ask('recheck', { paymentId: id });
  if (event === 'sweep') return world.sweep();
  if (event === 'triggers') return world.runTriggers();
  if (event === 'refund') return reversePayment(context, id);

  const sent =
    gateway.orderOf(orderId).state.status === 'paid'
      ? gateway.webhooksOf(orderId)[0]
      : event === 'wrongAmount'
        ? gateway.attempt(orderId, 'paid', { amountPaise: amountPaise / 100 })
        : gateway.attempt(orderId, event);
  if (webhook === 'late') late.push(sent);
  const now = { once: [sent], doubled: [sent, sent], unsigned: [withoutSignature(sent)] };
  return (now[webhook] ?? []).map(deliver);
}

it('gives each rupee taken exactly one receipt, in any history of webhooks and crashes', async () => {
  const crashing = crashPoints();
  const seen = new Set();

  async function runHistory(steps) {
    await world.beginAnew();
    const bolis = [await world.pledge(1000), await world.pledge(500, world.categories[1])];
    const overlapping = () => world.pledgeForm([bolis[0], 700], [bolis[1], 500]);
    const started = [];
    for (const form of [world.form(), world.form(), overlapping(), overlapping()]) {
      const start = () => ask(form.shares ? 'startPledgePayment' : 'startDonation', form);
      await crashing(steps[started.length].crashAt, start);
      started.push((await start()).payment);
    }

    const late = [];
    for (const each of steps) {
      clock.advance(each.wait);
      const payment = started[each.gift];
      const crashed = await crashing(each.crashAt, () => play(each, payment, late));
      if (crashed) seen.add(`crashed with settlement ${(await world.stored(payment)).settlement}`);
    }
    clock.advance(8 * DAY);
    await world.sweep();

    await expectSoundLedger(context);
    expect(gateway.orders()).toHaveLength(GIFTS);
    for (const payment of await Promise.all(started.map(world.stored))) {
      seen.add(payment.status);
      if (payment.status === 'refunded') continue;
      const taken = gateway.orderOf(payment.orderId).state.amountPaise ?? 0;
      const isHeld = taken > 0 && taken !== payment.amountPaise;
      expect(payment.status === 'held').toBe(isHeld);
      expect(sumPaise(await world.receiptsOf(payment))).toBe(isHeld ? 0 : taken);
    }
  }

  const history = fc.array(step, { minLength: 8, maxLength: 16 });
  await fc.assert(fc.asyncProperty(history, runHistory), {
    seed: 2027,
    numRuns: 12,
    endOnFailure: true,
  });
  expect([...seen]).toEqual(
    expect.arrayContaining([
      'paid',
      'failed',
      'expired',
      'held',
      'refunded',
      'crashed with settlement due',
    ]),
  );
}, 180_000);
