import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { entryKey, readEntries, writeEntry, type Scope } from './entries';

// A name with a slash in it is a large entry, which is read only when it is needed.
const SMALL_ENTRY = /^parvadeep\/\w+\/[^/]+$/;

let saved = new Map<string, unknown>();
const restorers: { scope: Scope; restore: () => void }[] = [];

/** Reads every store's entry in one go, so that a store is whole from the moment it is first used. */
export async function loadStoredState(): Promise<void> {
  saved = await readEntries(SMALL_ENTRY).catch(() => saved);
  for (const { restore } of restorers) restore();
}

export function resetAccountState(): void {
  for (const key of saved.keys()) if (key.startsWith(entryKey('account', ''))) saved.delete(key);
  for (const { scope, restore } of restorers) if (scope === 'account') restore();
}

/** A small store that outlasts a restart. A damaged field falls back alone, and the rest is kept. */
export function createStoredState<Shape extends Record<string, z.ZodType>>(options: {
  name: string;
  scope: Scope;
  schema: z.ZodObject<Shape>;
  initial: z.output<z.ZodObject<Shape>>;
}): UseBoundStore<StoreApi<z.output<z.ZodObject<Shape>>>> {
  const { name, scope, schema, initial } = options;
  const key = entryKey(scope, name);

  function savedState() {
    const stored: Record<string, unknown> = Object(saved.get(key));
    const sound = Object.entries(schema.shape).flatMap(([field, fieldSchema]) => {
      const parsed = field in stored ? fieldSchema.safeParse(stored[field]) : undefined;
      return parsed?.success ? [[field, parsed.data] as const] : [];
    });
    return { ...initial, ...Object.fromEntries(sound) };
  }

  let restored = savedState();
  const store = create<typeof initial>(() => restored);
  restorers.push({ scope, restore: () => store.setState((restored = savedState()), true) });
  store.subscribe((state) => {
    // On a full phone the choice still holds until the app closes.
    if (state !== restored) writeEntry(key, state).catch(console.warn);
  });
  return store;
}
