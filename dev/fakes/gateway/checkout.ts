import Mustache from 'mustache';

import { formatRupees } from '@domain/money/amount';
import { places } from '@domain/places/place';

import { getRow } from '../../../functions/src/core/documents';
import type { Endpoint } from '../../../functions/src/core/feature';
import { checkoutPage } from './checkoutPage';
import type { FakeGateway, FakeOrder } from './fakeGateway';
import { playsFor } from './plays';
import type { Webhook } from './webhooks';

const ORDERS_LISTED = 30;
const loopbackOrigin = /^http:\/\/(localhost|127\.0\.0\.1):\d+(?=\/|$)/;

const viewOf = (order: FakeOrder) => ({
  ...order,
  amount: formatRupees(order.amountPaise),
  standing: order.refunded ? 'refunded' : order.state.status.replace('created', 'not yet paid'),
});

/** A browser cannot follow the deep link, so it goes back to the app on this machine that sent it. */
function returnUrlOf(order: FakeOrder, cameFrom: string): string {
  const origin = loopbackOrigin.exec(cameFrom)?.[0];
  return origin ? `${origin}/payment/${order.paymentId}` : order.returnUrl;
}

/** Serves an order's checkout page, or the list of orders when the address names none. */
export const checkoutEndpoint = (
  gateway: FakeGateway,
  deliver: (webhook: Webhook) => Promise<unknown>,
): Endpoint => ({
  async handle({ db }, request, response) {
    const order = gateway.orderOf(String(request.query.order));
    if (!order) {
      const newest = gateway.orders().sort((a, b) => b.expiresAt - a.expiresAt);
      const orders = newest.slice(0, ORDERS_LISTED).map(viewOf);
      response.send(Mustache.render(checkoutPage, { orders }));
      return;
    }

    const { usual, rare } = playsFor(gateway, order);
    if (request.method !== 'POST') {
      const trust = await getRow(db, places, order.placeId);
      const cameFrom = request.get('referer');
      response.send(
        Mustache.render(checkoutPage, { order: viewOf(order), trust, usual, rare, cameFrom }),
      );
      return;
    }

    const chosen = [...usual, ...rare].find(({ name }) => name === request.body.play);
    for (const webhook of chosen?.play() ?? []) await deliver(webhook);
    const next =
      'stay' in request.query
        ? `?order=${order.orderId}&stay`
        : returnUrlOf(order, String(request.body.cameFrom));
    response.redirect(303, next);
  },
});
