import { givingCalls } from '@domain/payments/calls';
import { payments } from '@domain/payments/payment';

import { connectToStack } from '../../../dev/connect';
import { deliverWebhook, signWebhook, withoutSignature } from '../../../dev/fakes/gateway/webhooks';
import { getRow, newId } from '../../../functions/src/core/documents';
import { auditLedger } from '../../../functions/src/features/giving/audit/audit';
import { callOverHttp, functionUrl, idTokenOf } from '../../support/http';
import { makeTrust, makeUser } from '../../support/makers';
import { meena } from './donor';

const stack = connectToStack();
afterAll(() => stack.db.terminate());

const deliver = (webhook) => deliverWebhook(functionUrl('paymentWebhook'), webhook);
const settlementOf = async ({ id }) => (await getRow(stack.db, payments, id)).settlement;

async function start() {
  const [{ place, categories }, user] = await Promise.all([makeTrust(stack), makeUser(stack)]);
  const form = {
    idempotencyKey: newId(),
    placeId: place.id,
    categoryId: categories[0].id,
    amountPaise: 50_100,
    donor: meena,
    remark: null,
  };
  const token = await idTokenOf(stack, user.id);
  return (await callOverHttp(givingCalls, 'startDonation', form, token)).payment;
}

it('answers a signed webhook only after the receipt exists, and refuses an unsigned one', async () => {
  const payment = await start();
  const webhook = stack.gateway.attempt(payment.orderId, 'paid');
  expect(await deliver(withoutSignature(webhook))).toBe(401);
  expect((await fetch(functionUrl('paymentWebhook'))).status).toBe(401);
  expect(await deliver(signWebhook({ kind: 'other' }))).toBe(200);
  expect(await settlementOf(payment)).toBeNull();

  // As a gateway does when a busy instance asks for it.
  while ((await deliver(webhook)) === 503);
  expect(await settlementOf(payment)).toBe('done');
});

it.each([
  ['', 'parvadeep:/'],
  ['https://example.org/', 'parvadeep:/'],
  ['http://localhost:8081/donate', 'http://localhost:8081'],
])('returns from a checkout opened by "%s" to the app only', async (cameFrom, app) => {
  const payment = await start();
  expect(await (await fetch(payment.checkoutUrl)).text()).toContain('Pay ₹501');
  const body = new URLSearchParams({ play: 'pay', cameFrom });
  const { headers } = await fetch(payment.checkoutUrl, {
    method: 'POST',
    body,
    redirect: 'manual',
  });
  expect(headers.get('location')).toBe(`${app}/payment/${payment.id}`);
  expect(await settlementOf(payment)).toBe('done');
});

it('passes the audit on these payments and the seed', async () => {
  expect((await auditLedger(stack)).breaches).toEqual([]);
});
