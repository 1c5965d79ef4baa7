import { Refusal } from '@domain/core/refusal';
import type { PledgeChange } from '@domain/pledges/changes';
import { pledgeDeliveries } from '@domain/pledges/delivery';
import { pledges, type Pledge } from '@domain/pledges/pledge';

import type { Context } from '../../core/context';
import { docRef } from '../../core/documents';
import { commitGuarded, type GuardedBatch } from '../giving/guardedBatch';

/** Also the answer about a pledge that is someone else's. */
export const noSuchPledge = () => new Refusal('not-found', 'pledges:error.notFound');

/** Decides again if a payment, or anything else, changed the pledge in the meantime. */
export async function changePledge(
  { db }: Context,
  pledgeId: string,
  decide: (pledge: Pledge, batch: GuardedBatch) => PledgeChange | Promise<PledgeChange>,
): Promise<{ before: Pledge; pledge: Pledge }> {
  const { before, pledge } = await commitGuarded(db, async (batch) => {
    const stored = await batch.get(pledges, pledgeId);
    if (!stored) throw noSuchPledge();
    const change = await decide(stored, batch);
    if (Object.keys(change).length > 0) batch.update(pledges, pledgeId, change);
    return { before: stored, pledge: { ...stored, ...change } };
  });
  if (before.deliveryId && before.deliveryId !== pledge.deliveryId) {
    await docRef(db, pledgeDeliveries, before.deliveryId).delete();
  }
  return { before, pledge };
}
