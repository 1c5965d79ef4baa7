import { SECOND } from '@domain/core/time';
import { formatRupees, RUPEE } from '@domain/money/amount';

import type { FakeGateway, FakeOrder } from './fakeGateway';
import { type Webhook, withoutSignature } from './webhooks';

/** One button of the checkout page. `play` returns the webhooks to send, in their order. */
export interface Play {
  name: string;
  label: string;
  play: () => Webhook[];
}

/** What can happen next to an order: the everyday things, and the rest that gateways do. */
export function playsFor(gateway: FakeGateway, order: FakeOrder): { usual: Play[]; rare: Play[] } {
  const { orderId, amountPaise, state } = order;
  const attempt = gateway.attempt.bind(gateway, orderId);
  const button = (name: string, label: string, play: Play['play']): Play => ({ name, label, play });

  const resend = button('resend', 'Send the webhooks now, newest first', () =>
    gateway.webhooksOf(orderId).reverse(),
  );
  const confirm = button('confirm', 'The bank confirms late', () => [attempt('paid')]);
  const fail = button('fail', 'Fail', () => [attempt('failed')]);

  if (state.status === 'paid') {
    const refund = button('refund', 'Refund', () => [gateway.refund(orderId)]);
    return { usual: [resend], rare: order.refunded ? [] : [refund] };
  }
  if (state.status === 'pending') return { usual: [confirm, fail], rare: [resend] };
  if (order.expired) return { usual: [confirm], rare: [resend] };

  return {
    usual: [
      button('pay', `Pay ${formatRupees(amountPaise)}`, () => [attempt('paid')]),
      fail,
      button('pending', 'Leave pending', () => [attempt('pending')]),
    ],
    rare: [
      button('slow', 'The bank takes 25 seconds', () => {
        const pending = attempt('pending');
        attempt('paid', { at: Date.now() + 25 * SECOND });
        return [pending];
      }),
      button('silent', 'Paid, but no webhook comes', () => {
        attempt('paid');
        return [];
      }),
      button('thrice', 'Paid, and the webhook comes three times', () =>
        Array<Webhook>(3).fill(attempt('paid')),
      ),
      button('reordered', 'Paid at the second try, webhooks out of order', () =>
        [attempt('failed'), attempt('paid')].reverse(),
      ),
      button('unsigned', 'Paid, but the webhook is unsigned', () => [
        withoutSignature(attempt('paid')),
      ]),
      button('wrongAmount', 'Another amount is taken', () => [
        attempt('paid', { amountPaise: amountPaise + 10 * RUPEE }),
      ]),
    ],
  };
}
