import { DAY, MINUTE } from '@domain/core/time';

import { changeAfter } from './transitions';

const expiresAt = 30 * MINUTE;
const paymentThatIs = (status) => ({
  status,
  amountPaise: 100,
  createdAt: 0,
  expiresAt,
  nextCheckAt: MINUTE,
});
const stateThatIs = (status) => ({ status, amountPaise: 100, paidAt: 0 });

it.each(['created', 'pending', 'failed', 'expired'])('lets %s become paid', (status) => {
  expect(changeAfter(paymentThatIs(status), stateThatIs('paid'), 9 * DAY).status).toBe('paid');
});

it.each(['paid', 'held', 'refunded'])('lets the gateway change nothing once %s', (status) => {
  for (const reported of ['created', 'pending', 'failed', 'paid']) {
    expect(changeAfter(paymentThatIs(status), stateThatIs(reported), DAY)).toEqual({});
  }
});

it('asks again about a failed order less and less often, for seven days', () => {
  const checks = [];
  for (let payment = paymentThatIs('failed'); payment.nextCheckAt !== null;) {
    checks.push(payment.nextCheckAt);
    payment = { ...payment, ...changeAfter(payment, stateThatIs('failed'), payment.nextCheckAt) };
  }
  const afterExpiry = checks.filter((at) => at >= expiresAt).slice(0, -1);
  const waits = afterExpiry.slice(1).map((at, index) => at - afterExpiry[index]);
  expect(waits).toEqual([...new Set(waits)].sort((a, b) => a - b));
  expect(checks.at(-1)).toBe(expiresAt + 7 * DAY);
  expect(checks.length).toBeLessThan(30);
});
