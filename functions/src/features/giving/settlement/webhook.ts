import * as logger from 'firebase-functions/logger';

import { Refusal } from '@domain/core/refusal';

import type { Context } from '../../../core/context';
import type { Endpoint } from '../../../core/feature';
import type { WebhookRequest } from '../../../providers/paymentGateway';
import { within } from '../deadline';
import { recordResult } from './results';

/** Gateways wait five seconds. */
const ANSWER_WITHIN_MS = 4500;

/** Resolves with whether the webhook was the gateway's. */
export async function receiveWebhook(context: Context, request: WebhookRequest): Promise<boolean> {
  const event = await context.gateway.readWebhook(request);
  if (event.kind === 'attempt') {
    const { paymentId, orderId } = event;
    // A success is final. Any other attempt may have been overtaken, so ask how the order stands.
    const state =
      event.state.status === 'paid' ? event.state : await context.gateway.verify(orderId);
    await recordResult(context, { id: paymentId, orderId }, state);
  }
  return event.kind !== 'unsigned';
}

export const paymentWebhook: Endpoint = {
  async handle(context, { rawBody, headers }, response) {
    try {
      const received = receiveWebhook(context, { rawBody: rawBody ?? Buffer.alloc(0), headers });
      response.sendStatus((await within(ANSWER_WITHIN_MS, received)) ? 200 : 401);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      logger.warn('A webhook was not finished, and the gateway will send it again.', error);
      response.sendStatus(503);
    }
  },
};
