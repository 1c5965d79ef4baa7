import { createHmac, timingSafeEqual } from 'node:crypto';

import type { WebhookEvent, WebhookRequest } from '../../../functions/src/providers/paymentGateway';

const SECRET = 'known-to-every-developer';
const HEADER = 'x-gateway-signature';

export interface Webhook extends WebhookRequest {
  headers: Record<string, string>;
}

const signatureOf = (rawBody: Buffer): Buffer =>
  createHmac('sha256', SECRET).update(rawBody).digest();

export const withoutSignature = ({ rawBody }: Pick<Webhook, 'rawBody'>): Webhook => ({
  rawBody,
  headers: { 'content-type': 'application/json' },
});

export function signWebhook(event: WebhookEvent): Webhook {
  const { rawBody, headers } = withoutSignature({ rawBody: Buffer.from(JSON.stringify(event)) });
  return { rawBody, headers: { ...headers, [HEADER]: signatureOf(rawBody).toString('hex') } };
}

export async function readWebhook({ rawBody, headers }: WebhookRequest): Promise<WebhookEvent> {
  const given = Buffer.from(String(headers[HEADER]), 'hex');
  const expected = signatureOf(rawBody);
  const isGenuine = given.length === expected.length && timingSafeEqual(given, expected);
  return isGenuine ? (JSON.parse(rawBody.toString()) as WebhookEvent) : { kind: 'unsigned' };
}

/** Resolves with the HTTP status. */
export async function deliverWebhook(url: string, { rawBody, headers }: Webhook): Promise<number> {
  const response = await fetch(url, { method: 'POST', headers, body: rawBody.toString() });
  await response.text();
  return response.status;
}
