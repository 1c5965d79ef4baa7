import fc from 'fast-check';

import { sumPaise } from '../money/tally';
import { outstandingOf, pledgeStatusOf } from './pledge';
import { oldestFirst, splitPayment, totalOutstandingOf } from './split';

function pledge(id, rupees, more = {}) {
  const row = {
    id,
    placeId: 'trust',
    categoryId: id,
    amountPaise: rupees * 100,
    paidPaise: 0,
    createdAt: 0,
    status: 'open',
    ...more,
  };
  return { ...row, status: pledgeStatusOf(row) };
}
const share = (pledgeId, rupees) => ({ pledgeId, amountPaise: rupees * 100 });

const anyPayment = fc
  .array(
    fc.record({
      due: fc.integer({ min: 1, max: 200_000 }),
      paid: fc.nat(5000),
      category: fc.nat(4),
      createdAt: fc.nat(20),
      part: fc.nat(100),
    }),
    { minLength: 1, maxLength: 100, size: 'max' },
  )
  .map((rows) => ({
    pledges: rows.map(({ due, paid, category, createdAt }, index) =>
      pledge(`p${index}`, due + paid, {
        paidPaise: paid * 100,
        categoryId: `c${category}`,
        createdAt,
      }),
    ),
    chosen: rows.map(({ due, part }, index) => share(`p${index}`, Math.ceil((due * part) / 100))),
  }))
  .filter(({ chosen }) => sumPaise(chosen) > 0);
const always = (check) => fc.assert(fc.property(anyPayment, check), { seed: 24, numRuns: 200 });

test('₹1,200 fills the oldest pledge of ₹1,000, and gives ₹200 to the next', () => {
  const pledges = [
    pledge('bhojan', 500, { createdAt: 2 }),
    pledge('dhara', 1000),
    pledge('aangi', 9, { createdAt: 3 }),
  ];
  expect(splitPayment(pledges, 120_000)).toMatchObject({
    shares: [share('dhara', 1000), share('bhojan', 200)],
    receiptCount: 2,
    fault: null,
  });
});

test('shares of one category make one receipt', () => {
  const pledges = [pledge('a', 100), pledge('b', 100, { categoryId: 'a' })];
  expect(splitPayment(pledges, 20_000).receiptCount).toBe(1);
});

test('any split adds up, overfills nothing, and leaves no older pledge short', () => {
  always(({ pledges, chosen }) => {
    const amount = sumPaise(chosen);
    const split = splitPayment(pledges, amount);
    const ordered = [...pledges].sort(oldestFirst).slice(0, split.shares.length);
    const room = split.shares.map(
      ({ amountPaise }, index) => outstandingOf(ordered[index]) - amountPaise,
    );
    expect(split.fault).toBeNull();
    expect(sumPaise(split.shares)).toBe(amount);
    expect(split.shares.map(({ pledgeId }) => pledgeId)).toEqual(ordered.map(({ id }) => id));
    expect(room.pop()).toBeGreaterThanOrEqual(0);
    expect(room.filter(Boolean)).toEqual([]);
    expect(splitPayment([...pledges].reverse(), amount, split.shares)).toEqual(split);
  });
});

test('chosen shares stand as they are, and one rupee too many is always found', () => {
  always(({ pledges, chosen }) => {
    const amount = sumPaise(chosen);
    const { shares, fault } = splitPayment(pledges, amount, chosen);
    expect(fault).toBeNull();
    expect(sumPaise(shares)).toBe(amount);
    expect(splitPayment(pledges, amount + 100, chosen).fault).not.toBeNull();

    const overfilled = [share('p0', outstandingOf(pledges[0]) / 100 + 1), ...chosen.slice(1)];
    expect(splitPayment(pledges, sumPaise(overfilled), overfilled).fault).toContain('exceeds');
    expect(splitPayment(pledges, totalOutstandingOf(pledges) + 100).fault).toContain('exceeds');
  });
});

test.each([
  ['noneSelected', [], [share('a', 1)]],
  ['twoTrusts', [pledge('a', 5), pledge('b', 5, { placeId: 'other' })], [share('a', 1)]],
  ['listedTwice', [pledge('a', 5), pledge('a', 5)], [share('a', 1), share('a', 1)]],
  ['notFound', [pledge('a', 5)], [share('b', 1)]],
  ['exceedsOutstanding', [pledge('a', 5, { status: 'cancelled' })], [share('a', 1)]],
  ['amountNegative', [pledge('a', 5), pledge('b', 5)], [share('a', 3), share('b', -1)]],
  ['amountHasPaise', [pledge('a', 5), pledge('b', 5)], [share('a', 1.5), share('b', 0.5)]],
  ['amountTooSmall', [pledge('a', 5)], [share('a', 0)]],
])('finds the fault %s', (fault, pledges, shares) => {
  expect(splitPayment(pledges, sumPaise(shares), shares).fault).toContain(fault);
});
