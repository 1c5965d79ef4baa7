import { HOUR } from '@domain/core/time';
import type { Payment } from '@domain/payments/payment';
import { donationCategories } from '@domain/places/donationCategory';
import { receiptIdsOf } from '@domain/receipts/receipt';

import type { DevContext } from '../../dev/context';
import { knownTrusts } from '../../dev/seed/knownTrusts';
import { updateRow } from '../../functions/src/core/documents';
import { reversePayment } from '../../functions/src/features/giving/settlement/reversal';
import { makeDonor, type TestDonor } from '../support/donors';
import type { Scene, Step } from './scene';

const { mandir80G, mandirNon80G, suspended } = knownTrusts;
const donate = `donate/${mandir80G.place.id}`;
const ofPayment = ({ id }: Payment) => `payment/${id}`;
const ofReceipt = (payment: Payment) => `receipt/${receiptIdsOf(payment)}`;
const ofRepeat = ({ id, placeId }: Payment) => `donate/${placeId}?repeatPaymentId=${id}`;

/** A scene with a donor of its own, whose past `pathAfter` arranges. */
const afterGiving = (
  name: string,
  pathAfter: (donor: TestDonor, server: DevContext) => Promise<string>,
  ...steps: Step[]
): Scene => ({
  name,
  path: '',
  steps,
  async prepare(server) {
    const donor = await makeDonor(server);
    return { as: donor.user, path: await pathAfter(donor, server) };
  },
});

async function refunded({ give }: TestDonor, server: DevContext): Promise<Payment> {
  const payment = await give(9_99_999);
  await reversePayment(server, payment.id);
  return payment;
}

export const scenes: Scene[] = [
  {
    name: 'donate',
    path: donate,
    as: 'devotee',
    steps: [
      { tap: `category-${mandir80G.categories.shantiDhara.id}` },
      { tap: 'customary-110000' },
    ],
  },
  {
    name: 'donate-faults',
    path: donate,
    as: 'newcomer',
    steps: [{ see: 'donor-remember' }, { tap: 'pay' }],
  },
  {
    name: 'donate-offline',
    path: `donate/${mandirNon80G.place.id}`,
    steps: [{ see: 'pay' }, { network: 'none' }],
  },
  {
    name: 'donate-closed',
    path: `donate/${suspended.place.id}`,
    steps: [{ see: 'not-accepting' }],
  },
  afterGiving(
    'donate-again-changed',
    async ({ give, shantiDhara }, { db }) => {
      const payment = await give(501);
      await updateRow(db, donationCategories, shantiDhara.id, { active: false });
      return ofRepeat(payment);
    },
    { fill: 'donor-name', text: 'Meena Jain' },
  ),
  afterGiving(
    'same-gift',
    ({ give }) => give(501, { outcome: 'pending' }).then(ofRepeat),
    { tap: 'pay' },
    { see: 'same-gift' },
  ),

  afterGiving('payment-unpaid', ({ give }) => give(501, { outcome: 'untried' }).then(ofPayment), {
    see: 'resume',
  }),
  afterGiving(
    'payment-processing',
    ({ give }) => give(501, { outcome: 'pending' }).then(ofPayment),
    { see: 'payment-processing' },
  ),
  afterGiving('payment-failed', ({ give }) => give(501, { outcome: 'failed' }).then(ofPayment), {
    see: 'try-again',
  }),
  afterGiving(
    'payment-paid',
    ({ give }) => give(501, { remark: 'In memory of દાદીમા and दादाजी' }).then(ofPayment),
    { see: 'receipt' },
  ),
  afterGiving(
    'payment-of-pledges',
    async ({ pledge, payPledges, shantiDhara, bhojan }, { gateway }) => {
      const [first, second] = [await pledge(1000, shantiDhara), await pledge(500, bhojan)];
      const slow = await payPledges(
        [
          [first, 1000],
          [second, 200],
        ],
        { outcome: 'pending' },
      );
      await payPledges([[first, 100]]);
      gateway.attempt(slow.orderId, 'paid');
      return ofPayment(slow);
    },
    { see: 'payment-excess' },
  ),
  afterGiving(
    'payment-held',
    async ({ give }, { gateway }) => {
      const payment = await give(501, { outcome: 'pending' });
      gateway.attempt(payment.orderId, 'paid', { amountPaise: 51_100 });
      return ofPayment(payment);
    },
    { see: 'payment-held' },
  ),
  afterGiving(
    'payment-made-later',
    async ({ give }) => {
      const failed = await give(501, { outcome: 'failed' });
      await give(501);
      return ofPayment(failed);
    },
    { see: 'later-try' },
  ),
  afterGiving(
    'payment-expired',
    ({ give }) => give(501, { at: Date.now() - HOUR, outcome: 'pending' }).then(ofPayment),
    { see: 'try-again' },
  ),
  afterGiving('payment-refunded', (...given) => refunded(...given).then(ofPayment), {
    see: 'receipt',
  }),
  afterGiving('receipt', ({ give }) => give(5100).then(ofReceipt), { see: 'receipt' }),
  afterGiving('receipt-void', (...given) => refunded(...given).then(ofReceipt), { see: 'receipt' }),
  { name: 'receipt-error', path: 'receipt/unknown', as: 'fresh', steps: [{ see: 'error-state' }] },
  {
    name: 'payment-offline',
    path: 'payment/unseen',
    as: 'fresh',
    network: 'none',
    steps: [{ see: 'error-state' }],
  },

  {
    name: 'history',
    path: 'daan',
    as: 'devotee',
    steps: [{ see: 'filter-year' }, { see: 'payment-row' }],
  },
  {
    name: 'history-offline-filter',
    path: 'daan',
    as: 'devotee',
    steps: [{ see: 'payment-row' }, { tap: 'filter-trust' }, { network: 'none' }],
  },
  { name: 'history-empty', path: 'daan', as: 'fresh', steps: [{ see: 'no-donations' }] },
  { name: 'history-signed-out', path: 'daan', steps: [{ see: 'sign-in' }] },
  { name: 'statements', path: 'statements', as: 'devotee', steps: [{ see: 'statement' }] },
  { name: 'statements-empty', path: 'statements', as: 'fresh', steps: [{ see: 'no-statements' }] },
];
