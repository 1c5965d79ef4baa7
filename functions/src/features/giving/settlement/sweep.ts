import { SECOND } from '@domain/core/time';
import { paymentsToCheck, paymentsToSettle } from '@domain/payments/queries';

import type { Context } from '../../../core/context';
import { buildQuery } from '../../../core/queries';
import { drain } from './drain';
import { askGateway, recordResult } from './results';

const PAYMENTS_PER_SWEEP = 2000;
const ASKED_AT_ONCE = 20;
/** What is left after this waits for the next minute's sweep. */
const ASKING_TIME = 50 * SECOND;

/** Reads single fields, so that one malformed payment cannot stop the sweep of the others. */
export async function sweepPayments(context: Context): Promise<void> {
  const { db, clock } = context;
  const began = clock.now();
  const [unsettled, unchecked] = await Promise.all([
    buildQuery(db, paymentsToSettle, ['due']).select('placeId').limit(PAYMENTS_PER_SWEEP).get(),
    buildQuery(db, paymentsToCheck, [began]).select('orderId').limit(PAYMENTS_PER_SWEEP).get(),
  ]);

  const placeIds = new Set(unsettled.docs.map((each) => String(each.get('placeId'))));
  const results = await Promise.allSettled([...placeIds].map((id) => drain(context, id)));

  const orders = unchecked.docs.map((each) => ({
    id: each.id,
    orderId: String(each.get('orderId')),
  }));
  while (orders.length > 0 && clock.now() < began + ASKING_TIME) {
    const asked = orders
      .splice(0, ASKED_AT_ONCE)
      .map(async (order) => recordResult(context, order, await askGateway(context, order.orderId)));
    results.push(...(await Promise.allSettled(asked)));
  }

  const failures = results.flatMap((result) => (result.status === 'rejected' ? result.reason : []));
  if (failures.length > 0) throw new AggregateError(failures, `The sweep failed: ${failures[0]}`);
}
