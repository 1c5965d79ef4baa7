import { randomUUID } from 'node:crypto';

import { givingCalls } from '@domain/payments/calls';
import { payments } from '@domain/payments/payment';
import { newPledge, pledges } from '@domain/pledges/pledge';
import { receiptIdsOf, receipts } from '@domain/receipts/receipt';

import { getRow, getRows, setRow } from '../../../functions/src/core/documents';
import { sweepPayments } from '../../../functions/src/features/giving/settlement/sweep';
import { receiveWebhook } from '../../../functions/src/features/giving/settlement/webhook';
import { testBackend } from '../../support/backend';
import { expectSoundLedger } from '../../support/ledger';
import { makeTrust, makeUser } from '../../support/makers';
import { textOfPdf } from '../../support/pdf';

export const meena = { name: 'Meena Shah', pan: 'ABCDE1234F', address: '14 Tilak Nagar' };

/** Gives each test of a file a new donor and 80G trust, and ends it with the audit. */
export function testDonor() {
  const backend = testBackend();
  const { context } = backend;
  const ask = (action, input, uid = world.user.id) => backend.call(givingCalls, action, input, uid);
  const deliver = (webhook) => receiveWebhook(context, webhook);
  const stored = ({ id }) => getRow(context.db, payments, id);
  const receiptsOf = (payment) => getRows(context.db, receipts, receiptIdsOf(payment));
  const anyForm = () => ({
    idempotencyKey: randomUUID(),
    placeId: world.place.id,
    donor: meena,
    remark: null,
    evenIfPending: true,
  });

  const form = (changes = {}) => ({
    ...anyForm(),
    categoryId: world.categories[0].id,
    amountPaise: 50_100,
    ...changes,
  });
  const start = async (changes = {}) => (await ask('startDonation', form(changes))).payment;

  /** Takes pairs of a pledge and its share in rupees. */
  const pledgeForm = (...shares) => ({
    ...anyForm(),
    amountPaise: shares.reduce((sum, [, rupees]) => sum + rupees * 100, 0),
    shares: shares.map(([{ id }, rupees]) => ({ pledgeId: id, amountPaise: rupees * 100 })),
  });

  /** Pays at the gateway, delivers the webhook, and gives the receipts. */
  async function pay(payment, unusual = {}) {
    await deliver(context.gateway.attempt(payment.orderId, 'paid', unusual));
    return receiptsOf(payment);
  }

  async function pledge(rupees, category = world.categories[0], userId = world.user.id) {
    context.clock.advance(1);
    const row = newPledge({ ...world.place, id: category.placeId }, category, {
      id: randomUUID(),
      userId,
      devoteeName: 'Meenaben Kothari',
      amountPaise: rupees * 100,
      createdAt: context.clock.now(),
    });
    await setRow(context.db, pledges, row);
    return row;
  }

  async function beginAnew() {
    await backend.reset();
    context.clock.set('2026-09-14T10:00+05:30');
    Object.assign(world, await makeTrust(context), { user: await makeUser(context) });
  }

  const world = {
    ...backend,
    user: null,
    place: null,
    categories: [],
    beginAnew,
    ask,
    deliver,
    stored,
    receiptsOf,
    form,
    start,
    pay,
    pledge,
    pledgeForm,
    startForPledges: async (...shares) =>
      (await ask('startPledgePayment', pledgeForm(...shares))).payment,
    donate: async (changes = {}) => (await pay(await start(changes)))[0],
    sweep: () => sweepPayments(context),
    textOfPdf: (key) => textOfPdf(context.media.read(key)),
  };

  beforeEach(beginAnew);
  afterEach(async () => {
    jest.restoreAllMocks();
    await expectSoundLedger(context);
  });
  return world;
}
