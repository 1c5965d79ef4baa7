import { appendFileSync, existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { OrderDetails } from '../../../functions/src/providers/paymentGateway';

export interface Opened extends OrderDetails {
  type: 'opened';
  placeId: string;
  amountPaise: number;
}

/** The next entry decides an attempt that is pending. */
export interface Attempted {
  type: 'attempted';
  status: 'pending' | 'paid' | 'failed';
  amountPaise: number;
  at: number;
}

export type OrderEntry = Opened | Attempted | { type: 'refunded' };

/** Each order is a log that only grows, so that several processes can share it without a lock. */
export interface OrderStore {
  append(orderId: string, entry: OrderEntry): void;
  entriesOf(orderId: string): OrderEntry[];
  orderIds(): string[];
}

export function memoryOrders(): OrderStore {
  const logs = new Map<string, OrderEntry[]>();
  const entriesOf = (orderId: string) => logs.get(orderId) ?? [];
  return {
    append: (orderId, entry) => void logs.set(orderId, [...entriesOf(orderId), entry]),
    entriesOf,
    orderIds: () => [...logs.keys()],
  };
}

export function ordersOnDisk(folder: string): OrderStore {
  const fileOf = (orderId: string) => join(folder, `${encodeURIComponent(orderId)}.jsonl`);
  return {
    append(orderId, entry) {
      mkdirSync(folder, { recursive: true });
      appendFileSync(fileOf(orderId), `${JSON.stringify(entry)}\n`);
    },
    entriesOf(orderId) {
      if (!existsSync(fileOf(orderId))) return [];
      const lines = readFileSync(fileOf(orderId), 'utf8').split('\n').slice(0, -1);
      return lines.map((line) => JSON.parse(line) as OrderEntry);
    },
    orderIds: () =>
      existsSync(folder) ? readdirSync(folder).map((name) => name.replace('.jsonl', '')) : [],
  };
}
