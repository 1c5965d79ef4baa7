import type { z } from 'zod';

import { MINUTE } from '@domain/core/time';
import { givingCalls } from '@domain/payments/calls';
import type { Payment } from '@domain/payments/payment';

import { newId } from '../../functions/src/core/documents';
import { startPayment } from '../../functions/src/features/giving/checkout';
import { receiveWebhook } from '../../functions/src/features/giving/settlement/webhook';
import type { DevContext } from '../context';

const { startDonation, startPledgePayment } = givingCalls.actions;
type Form<Schema extends z.ZodType> = Omit<z.input<Schema>, 'idempotencyKey'>;

export interface PastPayment {
  userId: string;
  at: number;
  form: Form<typeof startDonation.input> | Form<typeof startPledgePayment.input>;
  outcome?: 'paid' | 'failed' | 'pending' | 'untried';
}

/** Makes past payments by the code that real ones take. Receipts are numbered in the order given. */
export async function seedPayments(context: DevContext, past: PastPayment[]): Promise<Payment[]> {
  const orders = await Promise.all(
    past.map(async ({ userId, at, form, outcome = 'paid' }) => {
      const { input } = 'shares' in form ? startPledgePayment : startDonation;
      const { payment } = await startPayment(
        { ...context, clock: { now: () => at - MINUTE } },
        input.parse({ ...form, idempotencyKey: newId(), evenIfPending: true }),
        { uid: userId, address: 'seed' },
      );
      const webhook =
        outcome !== 'untried' && context.gateway.attempt(payment.orderId, outcome, { at });
      return { payment, webhook };
    }),
  );
  for (const { webhook } of orders) if (webhook) await receiveWebhook(context, webhook);
  return orders.map(({ payment }) => payment);
}
