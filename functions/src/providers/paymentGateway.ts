import type { PaymentMode } from '@domain/payments/payment';

export interface OrderDetails {
  /** Ours. Asking twice with one id must give the same order. */
  paymentId: string;
  /** The trust's account at the gateway, to which the money goes directly. */
  vendorId: string;
  /** No attempt may start after this. One that has started may still succeed. */
  expiresAt: number;
  /** The app's deep link, where the browser must end up after checkout. */
  returnUrl: string;
}

export interface Order {
  orderId: string;
  checkoutUrl: string;
}

export interface Capture {
  /** What was really taken, in paise whatever the gateway counts in. */
  amountPaise: number;
  paidAt: number;
  mode: PaymentMode;
  bankReference: string | null;
}

/**
 * An order's attempts, summed up: `paid` if any succeeded, even if it was refunded since; else
 * `pending` if any is undecided; else `failed` if there was one; else `created`.
 */
export type OrderState =
  { status: 'created' | 'pending' | 'failed' } | ({ status: 'paid' } & Capture);

export interface WebhookRequest {
  rawBody: Buffer;
  /** With names in lower case. */
  headers: Record<string, string | string[] | undefined>;
}

/** `attempt` tells of one attempt, which may be old news. `other` is genuine, but not about one. */
export type WebhookEvent =
  | { kind: 'attempt'; paymentId: string; orderId: string; state: OrderState }
  | { kind: 'other' }
  | { kind: 'unsigned' };

export interface PaymentGateway {
  createOrder(placeId: string, amountPaise: number, details: OrderDetails): Promise<Order>;
  /** Rejects when the gateway cannot be asked, or does not know the order. */
  verify(orderId: string): Promise<OrderState>;
  /** Checks the HMAC over the raw body before it reads anything. */
  readWebhook(request: WebhookRequest): Promise<WebhookEvent>;
}
