import { randomUUID } from 'node:crypto';

/**
 * What every PaymentGateway must do. `setUp` gives the adapter, a `vendorId` that its account knows,
 * and `attempt(orderId, status)`, which plays the donor and the bank and gives the webhook that
 * the gateway sends about it.
 */
export function paymentGatewayContract(name, setUp) {
  describe(`PaymentGateway: ${name}`, () => {
    let gateway, vendorId, attempt;
    beforeEach(async () => {
      ({ gateway, vendorId, attempt } = await setUp());
    });

    async function order(amountPaise = 50_100, paymentId = randomUUID()) {
      const created = await gateway.createOrder('trust', amountPaise, {
        paymentId,
        vendorId,
        expiresAt: Date.now() + 30 * 60_000,
        returnUrl: `parvadeep://payment/${paymentId}`,
      });
      return { ...created, paymentId };
    }

    it('opens an order with a checkout address and no attempt', async () => {
      const { orderId, checkoutUrl } = await order();
      expect(new URL(checkoutUrl).protocol).toMatch(/^https?:$/);
      expect(await gateway.verify(orderId)).toEqual({ status: 'created' });
    });

    it('makes one order for one payment id, and keeps its attempts', async () => {
      const first = await order();
      await attempt(first.orderId, 'paid');
      expect((await order(50_100, first.paymentId)).orderId).toBe(first.orderId);
      expect((await gateway.verify(first.orderId)).status).toBe('paid');
      expect((await order()).orderId).not.toBe(first.orderId);
    });

    it.each([100, 50_100, 100_000_000])('reports %i paise as paise', async (amountPaise) => {
      const { orderId } = await order(amountPaise);
      await attempt(orderId, 'paid');
      const state = await gateway.verify(orderId);
      expect(state).toMatchObject({ status: 'paid', amountPaise });
      expect(['upi', 'card', 'netbanking', 'wallet', 'other']).toContain(state.mode);
      expect(Math.abs(state.paidAt - Date.now())).toBeLessThan(5 * 60_000);
    });

    it.each([
      [['pending'], 'pending'],
      [['failed'], 'failed'],
      [['pending', 'failed'], 'failed'],
      [['failed', 'pending'], 'pending'],
      [['pending', 'paid'], 'paid'],
      [['failed', 'paid'], 'paid'],
    ])('sums up the attempts %j as %s', async (statuses, expected) => {
      const { orderId } = await order();
      for (const status of statuses) await attempt(orderId, status);
      expect((await gateway.verify(orderId)).status).toBe(expected);
    });

    it('rejects an order that it does not know, and does not call it unpaid', async () => {
      await expect(gateway.verify('order_unknown')).rejects.toThrow();
    });

    it('reads from a webhook the same as from verify', async () => {
      const { orderId, paymentId } = await order();
      const event = await gateway.readWebhook(await attempt(orderId, 'paid'));
      const state = await gateway.verify(orderId);
      expect(event).toEqual({ kind: 'attempt', orderId, paymentId, state });
    });

    it('believes no webhook whose signature is missing, or is for another body', async () => {
      const genuine = await attempt((await order()).orderId, 'paid');
      const another = await attempt((await order()).orderId, 'paid');
      for (const forged of [
        { ...genuine, headers: {} },
        { ...genuine, headers: another.headers },
        { ...genuine, rawBody: Buffer.concat([genuine.rawBody, Buffer.from(' ')]) },
        { ...genuine, rawBody: Buffer.alloc(0) },
      ]) {
        expect(await gateway.readWebhook(forged)).toEqual({ kind: 'unsigned' });
      }
    });
  });
}
