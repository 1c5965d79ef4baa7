import * as logger from 'firebase-functions/logger';

import { payments } from '@domain/payments/payment';
import { paymentsToSettleAtTrust } from '@domain/payments/queries';

import type { Context } from '../../../core/context';
import { buildQuery } from '../../../core/queries';
import { commitGuarded, type GuardedBatch, type Wanted } from '../guardedBatch';
import { neededToSettle, settle } from './settle';

const PAYMENTS_PER_BATCH = 100;
/** A payment may touch a hundred pledges, and a commit may not exceed 10 MB. */
const READS_PER_BATCH = 1500;

async function fillBatch({ db, clock }: Context, placeId: string, batch: GuardedBatch) {
  const setAside = new Map<string, unknown>();
  function orSetAside(paymentId: string, step: () => void) {
    try {
      batch.wholly(step);
    } catch (cause) {
      setAside.set(paymentId, cause);
      batch.update(payments, paymentId, { settlement: 'setAside' });
    }
  }

  const due = buildQuery(db, paymentsToSettleAtTrust, ['due', placeId]);
  const found = await batch.find(due.limit(PAYMENTS_PER_BATCH));
  const taken: string[] = [];
  const needed: Wanted[] = [];
  for (const id of found) {
    if (needed.length >= READS_PER_BATCH) break;
    orSetAside(id, () => {
      needed.push(...neededToSettle(batch.existing(payments, id)));
      taken.push(id);
    });
  }
  await batch.load(needed);
  for (const id of taken) orSetAside(id, () => settle(batch, id, clock.now()));
  return {
    setAside,
    isFull: found.length === PAYMENTS_PER_BATCH || needed.length >= READS_PER_BATCH,
  };
}

/** Resolves with whether more may be waiting. */
async function settleBatch(context: Context, placeId: string): Promise<boolean> {
  const { setAside, isFull } = await commitGuarded(context.db, (batch) =>
    fillBatch(context, placeId, batch),
  );
  // Only now is it certain: a try that another instance overtakes also finds faults, but never commits.
  for (const [id, cause] of setAside)
    logger.error(`Payment ${id} is set aside for the audit.`, cause);
  return isFull;
}

interface Drain {
  hasBegun: boolean;
  done: Promise<void>;
}

/** The latest drain of each trust. An instance has one context. */
const drainsByInstance = new WeakMap<Context, Map<string, Drain>>();

/**
 * Receipts every payment to the trust that was marked paid before this call. A drain under way may
 * have read too early for that, so callers share the one that follows it.
 */
export function drain(context: Context, placeId: string): Promise<void> {
  const drains = drainsByInstance.get(context) ?? new Map<string, Drain>();
  drainsByInstance.set(context, drains);
  const previous = drains.get(placeId);
  if (previous && !previous.hasBegun) return previous.done;

  async function run() {
    await Promise.allSettled([previous?.done]);
    next.hasBegun = true;
    try {
      while (await settleBatch(context, placeId));
    } finally {
      if (drains.get(placeId) === next) drains.delete(placeId);
    }
  }
  const next: Drain = { hasBegun: false, done: run() };
  drains.set(placeId, next);
  return next.done;
}
