import assert from 'node:assert/strict';

import type { Context } from '../../functions/src/core/context';
import { auditLedger } from '../../functions/src/features/giving/audit/audit';

/** The operator's audit, with no grace for a payment that still waits for its receipts. */
export const breachesIn = async ({ db }: Pick<Context, 'db'>): Promise<string[]> =>
  (await auditLedger({ db, clock: { now: () => Infinity } })).breaches;

/** Every test that moves money ends with this. */
export async function expectSoundLedger(context: Pick<Context, 'db'>): Promise<void> {
  assert.equal((await breachesIn(context)).join('\n'), '');
}
