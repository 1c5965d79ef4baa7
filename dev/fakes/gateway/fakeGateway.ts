import { createHash } from 'node:crypto';

import type { OrderState, PaymentGateway } from '../../../functions/src/providers/paymentGateway';
import type { Attempted, Opened, OrderStore } from './orderStore';
import { readWebhook, signWebhook, type Webhook } from './webhooks';

export interface FakeOrder extends Opened {
  orderId: string;
  state: OrderState;
  attempts: Attempted[];
  refunded: boolean;
  expired: boolean;
}

/** Besides the gateway's own face, the donor's and the bank's. Nothing here sends a webhook. */
export interface FakeGateway extends PaymentGateway {
  orderOf(orderId: string): FakeOrder | undefined;
  orders(): FakeOrder[];
  /** Decides the pending attempt, or else makes a new one. An `at` in the future delays it. */
  attempt(
    orderId: string,
    status: Attempted['status'],
    unusual?: { amountPaise?: number; at?: number },
  ): Webhook;
  refund(orderId: string): Webhook;
  /** One for each step of each attempt so far, oldest first. */
  webhooksOf(orderId: string): Webhook[];
}

function stateOfAttempt(orderId: string, { status, amountPaise, at }: Attempted): OrderState {
  if (status !== 'paid') return { status };
  const chance = createHash('sha256').update(orderId).digest().readUIntBE(0, 6);
  const mode = (['card', 'netbanking'] as const)[chance % 8] ?? 'upi';
  return { status, amountPaise, paidAt: at, mode, bankReference: String(chance).slice(-12) };
}

function stateOfOrder(orderId: string, attempts: Attempted[]): OrderState {
  const deciding = attempts.find(({ status }) => status === 'paid') ?? attempts.at(-1);
  return deciding ? stateOfAttempt(orderId, deciding) : { status: 'created' };
}

const webhookOf = ({ orderId, paymentId }: FakeOrder, attempted: Attempted): Webhook =>
  signWebhook({ kind: 'attempt', paymentId, orderId, state: stateOfAttempt(orderId, attempted) });

export function createFakeGateway(options: {
  store: OrderStore;
  clock: { now(): number };
  checkoutUrl: string;
}): FakeGateway {
  const { store, clock, checkoutUrl } = options;

  function orderOf(orderId: string): FakeOrder | undefined {
    const [opened, ...entries] = store.entriesOf(orderId);
    if (opened?.type !== 'opened') return undefined;
    const attempts = entries
      .filter((entry) => entry.type === 'attempted')
      .filter(({ at }) => at <= clock.now());
    return {
      ...opened,
      orderId,
      attempts,
      state: stateOfOrder(orderId, attempts),
      refunded: entries.some(({ type }) => type === 'refunded'),
      expired: clock.now() >= opened.expiresAt,
    };
  }

  function knownOrder(orderId: string): FakeOrder {
    const order = orderOf(orderId);
    if (!order) throw new Error(`The gateway has no order ${orderId}.`);
    return order;
  }

  return {
    async createOrder(placeId, amountPaise, details) {
      const orderId = `order_${details.paymentId}`;
      store.append(orderId, { type: 'opened', placeId, amountPaise, ...details });
      return { orderId, checkoutUrl: `${checkoutUrl}?order=${orderId}` };
    },
    verify: async (orderId) => knownOrder(orderId).state,
    readWebhook,

    orderOf,
    orders: () => store.orderIds().flatMap((orderId) => orderOf(orderId) ?? []),
    attempt(orderId, status, unusual) {
      const order = knownOrder(orderId);
      const attempted: Attempted = {
        type: 'attempted',
        status,
        amountPaise: unusual?.amountPaise ?? order.amountPaise,
        at: unusual?.at ?? clock.now(),
      };
      store.append(orderId, attempted);
      return webhookOf(order, attempted);
    },
    refund(orderId) {
      store.append(knownOrder(orderId).orderId, { type: 'refunded' });
      return signWebhook({ kind: 'other' });
    },
    webhooksOf(orderId) {
      const order = knownOrder(orderId);
      return order.attempts.map((attempted) => webhookOf(order, attempted));
    },
  };
}
