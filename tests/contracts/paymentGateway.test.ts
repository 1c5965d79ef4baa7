import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createFakeGateway } from '../../dev/fakes/gateway/fakeGateway';
import { memoryOrders, ordersOnDisk } from '../../dev/fakes/gateway/orderStore';
import { paymentGatewayContract } from './paymentGatewayContract';

const folder = mkdtempSync(join(tmpdir(), 'orders-'));
afterAll(() => rmSync(folder, { recursive: true }));

const fakeOn = (store) =>
  createFakeGateway({ store, clock: Date, checkoutUrl: 'http://127.0.0.1/checkout' });

paymentGatewayContract('the fake in memory', () => {
  const gateway = fakeOn(memoryOrders());
  return { gateway, vendorId: 'vendor', attempt: gateway.attempt };
});

paymentGatewayContract('two fakes that share a folder', () => ({
  gateway: fakeOn(ordersOnDisk(folder)),
  vendorId: 'vendor',
  attempt: fakeOn(ordersOnDisk(folder)).attempt,
}));
