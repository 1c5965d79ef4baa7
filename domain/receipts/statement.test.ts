import { statementsOf } from './statement';

const sequencesFor = (...donors) =>
  statementsOf(
    donors.map(([name, pan], sequence) => ({
      donor: { name, pan, address: null },
      receipt: { sequence, paidAt: sequence, paymentId: `p${sequence}`, status: 'issued' },
    })),
  ).map(({ receipts }) => receipts.map(({ sequence }) => sequence));

it('joins a gift without a PAN to the PAN that its name has used', () => {
  expect(
    sequencesFor(['meena  shah', null], ['Aarav', null], ['Meena Shah', 'AAAAA1111A']),
  ).toEqual([[0, 2], [1]]);
});

it('does not guess when one name has used two PANs', () => {
  const [one, other] = [
    ['R Shah', 'AAAAA1111A'],
    ['R Shah', 'BBBBB2222B'],
  ];
  expect(sequencesFor(one, other, one, ['R Shah', null])).toEqual([[0, 2], [1], [3]]);
});
