import { receipts } from '@domain/receipts/receipt';

import { openBooks } from '../../../functions/src/features/giving/audit/books';
import { breachesIn } from '../../support/ledger';
import { operate } from '../../support/operator';
import { testDonor } from './donor';

const world = testDonor();
const { context, start, pay, donate } = world;

/** Runs `look` while a document is changed, or removed if `change` is null. */
async function whilePlanted(path, change, look) {
  const ref = context.db.doc(path);
  const original = (await ref.get()).data();
  await (change ? ref.update(change) : ref.delete());
  await look();
  await ref.set(original);
}

it('finds each breach that is planted', async () => {
  const boli = await world.pledge(500);
  const first = await donate();
  const [second] = await pay(await world.startForPledges([boli, 200]));
  const year = `${world.place.id}_2026-27`;

  for (const [path, change, finding] of [
    [`receipts/${first.id}`, null, 'stands at ₹501, but its receipts add up to ₹0'],
    [`receipts/${first.id}`, null, 'has a gap at number 1'],
    [
      `payments/${first.paymentId}`,
      { status: 'failed' },
      'stands at ₹0, but its receipts add up to ₹501',
    ],
    [`payments/${first.paymentId}`, { takenPaise: 100 }, 'another amount than was taken'],
    [`payments/${first.paymentId}`, { amountPaise: '501' }, 'has a bad amountPaise'],
    [`receipts/${second.id}`, { sequence: 1, number: first.number }, 'repeats the number'],
    [`receipts/${first.id}`, { donorName: 'Someone Else' }, 'changed after its issue'],
    [`receipts/${first.id}`, { status: 'void' }, 'void without a refund'],
    [`receiptCounters/${year}`, { last: 1 }, 'behind its receipts'],
    [`pledges/${boli.id}`, { paidPaise: 30_000 }, 'settled shares add up to ₹200'],
    [`pledges/${boli.id}`, { amountPaise: 10_000 }, 'is overpaid'],
    [`pledges/${boli.id}`, { status: 'fulfilled' }, 'cannot be fulfilled'],
    [`donations/${first.id}`, null, 'donation and pledge shares add up to ₹0'],
    [`trustTotals/${year}`, { categories: {} }, 'receipts add up to ₹701'],
    [`givingSummaries/${world.user.id}`, { years: {} }, 'receipts add up to ₹701'],
  ]) {
    await whilePlanted(path, change, async () => {
      expect((await breachesIn(context)).join('\n')).toContain(finding);
    });
  }
});

it('reads one instant, so that a payment which settles meanwhile raises no alarm', async () => {
  await donate();
  const books = await openBooks(context.db);
  await donate();
  const numbers = [];
  for await (const { number } of books.rowsOf(receipts)) numbers.push(number);
  expect(numbers).toEqual(['2026-27/000001']);
});

describe('the operator', () => {
  it('gets a failing exit code from a breach', async () => {
    const { id } = await donate();
    expect(await operate(context, 'audit')).toMatchObject({ exitCode: 0 });
    await whilePlanted(`receipts/${id}`, { remark: 'Edited' }, async () => {
      expect(await operate(context, 'audit')).toMatchObject({
        exitCode: 1,
        output: expect.stringContaining(id),
      });
    });
  });

  it('sees a held payment, resolves it and reverses it', async () => {
    const held = await start();
    await pay(held, { amountPaise: 51_100 });
    expect((await operate(context, 'audit')).output).toMatch(new RegExp(`${held.id} +₹501 +₹511`));
    expect((await operate(context, 'payments', 'resolve', held.id)).output).toBe(
      'Receipted for ₹511: 2026-27/000001',
    );
    expect((await operate(context, 'payments', 'reverse', held.id)).output).toBe(
      'Reversed. Void receipts: 2026-27/000001',
    );
  });

  it('can give a held payment back without a receipt', async () => {
    const held = await start();
    await pay(held, { amountPaise: 100 });
    expect((await operate(context, 'payments', 'reverse', held.id)).output).toContain('none');
    expect((await operate(context, 'audit')).output).not.toContain(held.id);
  });

  it.each(['resolve', 'reverse'])('cannot %s a payment that has no money', async (command) => {
    const { id } = await start();
    expect(await operate(context, 'payments', command, id)).toMatchObject({
      exitCode: 1,
      errors: expect.stringContaining('no money'),
    });
    expect((await operate(context, 'payments', command, '2026-27/1')).errors).toContain(
      'no payment',
    );
  });
});
