import { randomBytes, randomInt } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { defineCollection } from '@domain/core/collections';
import { Refusal, type MessageKey } from '@domain/core/refusal';

import type { Context } from './context';
import { docRef, getRows } from './documents';
import { keyedHash } from './keyedHash';
import { purgeAt, purgedCollections } from './purging';

/** At most `max` uses in any `per` milliseconds. */
export interface RateLimit {
  name: string;
  max: number;
  per: number;
  reason?: MessageKey;
}

/** A limit, and whom it counts: a user id, a mobile number, an address. */
export type Charge = readonly [limit: RateLimit, subject: string];

export interface Spent {
  refund(): Promise<void>;
}

/** Each use is `INSTANT:NONCE`, in the order in which Firestore took them. */
const useLogs = defineCollection(
  purgedCollections.rateLimits,
  z.object({ id: z.string(), uses: z.array(z.string()) }),
);

/** A larger limit is shared out among several logs, so that none grows large or hot. */
const USES_PER_LOG = 250;

function logFor(context: Context, [limit, subject]: Charge) {
  const shards = Math.max(1, Math.ceil(limit.max / USES_PER_LOG));
  const hash = keyedHash(context, limit.name, subject, String(randomInt(shards)));
  return { ...limit, id: hash, max: Math.floor(limit.max / shards) };
}

/**
 * Takes one use from each limit, or from none and refuses. A use is appended first, and counts only
 * if it then stands among the first `max`: parallel calls are admitted exactly, and unlike
 * transactions they never wait on each other.
 */
export async function spend(context: Context, ...charges: Charge[]): Promise<Spent> {
  const { db, clock } = context;
  const now = clock.now();
  const use = `${now}:${randomBytes(6).toString('base64url')}`;
  const logs = charges.map((charge) => logFor(context, charge));

  async function readLogs() {
    const ids = logs.map((log) => log.id);
    const stored = await getRows(db, useLogs, ids);
    return logs.map((log) => {
      const uses = stored.find((row) => row.id === log.id)?.uses ?? [];
      const isLive = (entry: string) => Number.parseInt(entry, 10) > now - log.per;
      const earlier = uses.includes(use) ? uses.slice(0, uses.indexOf(use)) : uses;
      const isFull = earlier.filter(isLive).length >= log.max;
      return { ...log, isFull, stale: uses.filter((entry) => !isLive(entry)) };
    });
  }

  async function writeLogs(change: FieldValue, read: Awaited<ReturnType<typeof readLogs>>) {
    const batch = db.batch();
    for (const { id, per, stale } of read) {
      const ref = docRef(db, useLogs, id);
      batch.set(ref, { uses: change, ...purgeAt(now + per) }, { merge: true });
      if (stale.length > 0) batch.update(ref, { uses: FieldValue.arrayRemove(...stale) });
    }
    await batch.commit();
  }

  const before = await readLogs();
  const refund = () => writeLogs(FieldValue.arrayRemove(use), before);
  let full = before.find((log) => log.isFull);
  if (!full) {
    await writeLogs(FieldValue.arrayUnion(use), before);
    full = (await readLogs()).find((log) => log.isFull);
    if (!full) return { refund };
    await refund();
  }
  throw new Refusal('resource-exhausted', full.reason ?? 'common:error.tooManyRequests');
}
