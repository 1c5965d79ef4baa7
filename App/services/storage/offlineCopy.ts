import { z } from 'zod';

import { useSession } from '@/state/sessionStore';

import { entryKey, readEntry, writeEntry, type Scope } from './entries';

const slotsSchema = z.array(z.object({ key: z.string(), savedAt: z.number(), data: z.unknown() }));

export interface Saved<Data> {
  savedAt: number;
  data: Data;
}

export interface OfflineCopy<Data> {
  read(key: string): Promise<Saved<Data> | undefined>;
  write(key: string, saved: Saved<Data>): Promise<void>;
}

/**
 * The latest answers to one kind of query. Android gives an app 6 MB in all, so each kind has a
 * budget in characters; the oldest answers make room, and one that alone is too large is not kept.
 */
export function defineOfflineCopy<Data>(options: {
  name: string;
  scope: Scope;
  schema: z.ZodType<Data>;
  budget?: number;
}): OfflineCopy<Data> {
  const { name, scope, schema, budget = 60_000 } = options;
  const entry = entryKey(scope, `copy/${name}`);
  const readSlots = async () => (await readEntry(entry, slotsSchema)) ?? [];
  let lastWrite = Promise.resolve();

  async function save(key: string, saved: Saved<Data>, owner: string | null) {
    const others = (await readSlots()).filter((slot) => slot.key !== key);
    let used = 0;
    const slots = [{ key, ...saved }, ...others].filter(
      (slot) => (used += JSON.stringify(slot).length) <= budget,
    );
    const ownerLeft = scope === 'account' && (!owner || useSession.getState().userId !== owner);
    if (slots.length > 0 && !ownerLeft) await writeEntry(entry, slots);
  }

  return {
    async read(key) {
      await lastWrite;
      const slot = (await readSlots()).find((candidate) => candidate.key === key);
      if (!slot) return undefined;
      const parsed = schema.safeParse(slot.data);
      return parsed.success ? { savedAt: slot.savedAt, data: parsed.data } : undefined;
    },

    write(key, saved) {
      const owner = useSession.getState().userId;
      lastWrite = lastWrite.then(() => save(key, saved, owner)).catch(console.warn);
      return lastWrite;
    },
  };
}
