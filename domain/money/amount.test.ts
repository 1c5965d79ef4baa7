import fc from 'fast-check';

import { formatRupees, payableSchema, typedAmountSchema } from './amount';

const causesOf = (result) => result.error?.issues.map(({ message }) => message);

describe('a typed amount', () => {
  it.each([
    ['501', 501],
    ['₹ 1,100', 1100],
    ['Rs. 501/-', 501],
    ['Rs.501', 501],
    ['1,00,000', 100_000],
    ['100,000', 100_000],
    ['10,00,000', 1_000_000],
    ['501.00', 501],
    ['501.', 501],
    ['५०१', 501],
    ['૫૦૧', 501],
    ['೫೦೧', 501],
    ['௫௦௧', 501],
    ['रु. १,१००/-', 1100],
    ['૨૫૧ રૂપિયા', 251],
    [' inr\u00a05 100 ', 5100],
    ['Re 1', 1],
  ])('%s is ₹%i', (typed, rupees) => {
    expect(typedAmountSchema.parse(typed)).toBe(rupees * 100);
  });

  it.each([
    ['', 'amountMissing'],
    ['501.50', 'amountHasPaise'],
    ['.5', 'amountHasPaise'],
    ['₹.50', 'amountHasPaise'],
    ['0', 'amountTooSmall'],
    ['-5', 'amountNegative'],
    ['₹ -5', 'amountNegative'],
    ['1e3', 'amountNotNumber'],
    ['0x10', 'amountNotNumber'],
    ['5 lakh', 'amountNotNumber'],
    ['₹', 'amountNotNumber'],
    ['10,00,001', 'amountTooLarge'],
    ['9'.repeat(30), 'amountTooLarge'],
    ['501,50', 'amountGrouping'],
    ['1.100', 'amountGrouping'],
  ])('"%s" is refused as %s', (typed, cause) => {
    expect(causesOf(typedAmountSchema.safeParse(typed))).toEqual([`giving:error.${cause}`]);
  });
});

it.each([
  [-100, 'amountNegative'],
  [100.5, 'amountHasPaise'],
  [NaN, 'amountNotNumber'],
  ['100', 'amountNotNumber'],
])('a sent amount of %p paise is refused as %s', (paise, cause) => {
  expect(causesOf(payableSchema.safeParse(paise))).toEqual([`giving:error.${cause}`]);
});

describe('formatting', () => {
  it('groups a lakh as 1,00,000 and not as 100,000', () => {
    expect([0, 501, 10_000_000, -110_000].map(formatRupees)).toEqual([
      '₹0',
      '₹5.01',
      '₹1,00,000',
      '-₹1,100',
    ]);
  });

  it('agrees with en-IN, and reads back as the same amount', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1_000_000 }), (rupees) => {
        expect(formatRupees(rupees * 99_900)).toBe(`₹${(rupees * 999).toLocaleString('en-IN')}`);
        expect(typedAmountSchema.parse(formatRupees(rupees * 100))).toBe(rupees * 100);
      }),
      { seed: 1 },
    );
  });
});
