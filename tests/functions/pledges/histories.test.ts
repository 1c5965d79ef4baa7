import fc from 'fast-check';

import { Refusal } from '@domain/core/refusal';
import { sumPaise } from '@domain/money/tally';
import { originalPaiseOf } from '@domain/pledges/pledge';
import { splitPayment, totalOutstandingOf } from '@domain/pledges/split';

import { reversePayment } from '../../../functions/src/features/giving/settlement/reversal';
import { expectSoundLedger } from '../../support/ledger';
import { testTreasurer } from './treasurer';

const { world, trust } = testTreasurer();
const RUPEES = [1000, 500, 300];

const event = fc.record({
  kind: fc.constantFrom('start', 'start', 'start', 'pay', 'pay', 'adjust', 'cancel', 'refund'),
  target: fc.nat(RUPEES.length - 1),
  percent: fc.constantFrom(20, 50, 80, 100),
});
/** The events of one moment run at once. */
const history = fc.array(fc.array(event, { minLength: 1, maxLength: 3 }), {
  minLength: 5,
  maxLength: 8,
});

const rupeesAt = (percent, paise) => Math.ceil((paise * percent) / 100 / 100);

it('keeps the invariants in any history of two phones, adjusting, cancelling and refunds', async () => {
  const seen = new Set();

  async function runHistory(moments) {
    await world.beginAnew();
    await trust.appoint();
    let bolis = await Promise.all(
      RUPEES.map((rupees, index) => world.pledge(rupees, world.categories[index % 2])),
    );
    const atCheckout = [];
    const paid = [];

    async function play({ kind, target, percent }) {
      const boli = bolis[target];
      if (kind === 'start') {
        const { shares } = splitPayment(bolis, rupeesAt(percent, totalOutstandingOf(bolis)) * 100);
        atCheckout.push(
          await world.startForPledges(
            ...shares.map((share) => [{ id: share.pledgeId }, share.amountPaise / 100]),
          ),
        );
      } else if (kind === 'pay' && atCheckout.length > 0) {
        const payment = atCheckout.pop();
        await world.pay(payment);
        paid.push(payment);
      } else if (kind === 'refund' && paid.length > 0) {
        await reversePayment(world.context, paid[target % paid.length].id);
      } else if (kind === 'cancel') {
        await trust.act('cancel', trust.about(boli));
      } else if (kind === 'adjust') {
        const toPaise = rupeesAt(100 - percent, boli.amountPaise) * 100;
        await trust.act('adjust', {
          ...trust.about(boli),
          fromPaise: boli.amountPaise,
          toPaise,
          reason: 'Cash',
        });
        seen.add('adjusted');
      }
    }

    for (const moment of moments) {
      const results = await Promise.allSettled(moment.map(play));
      expect(results.filter(({ reason }) => reason && !(reason instanceof Refusal))).toEqual([]);
      bolis = await Promise.all(bolis.map(trust.stored));
    }
    while (atCheckout.length > 0) await play({ kind: 'pay' });

    await expectSoundLedger(world.context);
    bolis = await Promise.all(bolis.map(trust.stored));
    const payments = await Promise.all(paid.map(world.stored));
    const kept = payments.filter(({ status }) => status === 'paid');
    const excess = kept.reduce((sum, { excessPaise }) => sum + excessPaise, 0);
    const totals = await trust.act('pledgeTotals', trust.filter({ view: 'all' }));
    expect(totals.paidPaise + excess).toBe(sumPaise(kept));
    expect(totals.pledgedPaise - totals.paidPaise).toBe(totalOutstandingOf(bolis));
    expect(bolis.map((boli) => originalPaiseOf(boli) / 100)).toEqual(RUPEES);
    for (const { status } of [...bolis, ...payments]) seen.add(status);
    if (excess > 0) seen.add('excess');
  }

  await fc.assert(fc.asyncProperty(history, runHistory), {
    seed: 108,
    numRuns: 12,
    endOnFailure: true,
  });
  expect([...seen]).toEqual(
    expect.arrayContaining([
      'partly_paid',
      'fulfilled',
      'cancelled',
      'adjusted',
      'refunded',
      'excess',
    ]),
  );
}, 180_000);
