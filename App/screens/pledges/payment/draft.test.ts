import { readDraft, wholeAmountOf } from './draft';

const pledgesOf = (...rupees) =>
  rupees.map((amount, createdAt) => ({
    id: `p${createdAt}`,
    placeId: 'trust',
    categoryId: 'dhara',
    amountPaise: amount * 100,
    paidPaise: 0,
    status: 'open',
    createdAt,
  }));
const two = pledgesOf(1000, 500);

test('shows the split of an amount however it is typed', () => {
  expect(readDraft(two, '₹ ૧,૨૦૦/-', null)).toMatchObject({
    shareTexts: { p0: '1000', p1: '200' },
    fault: null,
  });
});

test('an emptied share is left out of the payment', () => {
  expect(readDraft(two, '500', { p0: ' ', p1: '५००' })).toMatchObject({
    shares: [{ pledgeId: 'p1', amountPaise: 50_000 }],
    fault: null,
  });
});

test('puts each fault beside the field that has it', () => {
  expect(readDraft(two, '1501', null).amountFault).toContain('exceedsOutstanding');
  expect(readDraft(two, '', null).amountFault).toContain('amountMissing');
  expect(readDraft([], '', null).amountFault).toContain('noneSelected');
  const draft = readDraft(two, '1000', { p0: '1000', p1: 'x' });
  expect(draft).toMatchObject({ amountFault: null, fault: 'giving:error.amountNotNumber' });
  expect([...draft.shareFaults.values()]).toEqual([null, draft.fault]);
});

test('keeps to the limits of one payment', () => {
  const large = pledgesOf(21_00_000);
  expect(wholeAmountOf(large)).toBe('1000000');
  expect(readDraft(large, '1000001', null).fault).toContain('amountTooLarge');
  const many = pledgesOf(...Array(101).fill(1));
  expect(readDraft(many, '100', null).fault).toBeNull();
  expect(readDraft(many, '101', null).fault).toContain('tooManyPledges');
});
