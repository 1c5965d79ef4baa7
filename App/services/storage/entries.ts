import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

/** What is kept for the `account` leaves the phone at sign-out. */
export type Scope = 'device' | 'account';

const FORMAT_VERSION = 1;
const envelopeSchema = z.object({ state: z.unknown(), version: z.literal(FORMAT_VERSION) });

export const entryKey = (scope: Scope, name: string): string => `parvadeep/${scope}/${name}`;

function open(stored: string | null): unknown {
  try {
    return envelopeSchema.parse(JSON.parse(stored ?? '')).state;
  } catch {
    return undefined;
  }
}

/** Undefined for a missing, damaged or unreadable entry. */
export async function readEntry<State>(
  key: string,
  schema: z.ZodType<State>,
): Promise<State | undefined> {
  return schema.safeParse(open(await AsyncStorage.getItem(key).catch(() => null))).data;
}

/** Rejects when the phone's store is full, and then leaves the old entry whole. */
export const writeEntry = (key: string, state: unknown): Promise<void> =>
  AsyncStorage.setItem(key, JSON.stringify({ state, version: FORMAT_VERSION }));

export const removeEntry = (key: string): Promise<void> => AsyncStorage.removeItem(key);

export async function readEntries(pattern: RegExp): Promise<Map<string, unknown>> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => pattern.test(key));
  const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return new Map(pairs.map(([key, stored]) => [key, open(stored)]));
}

export async function removeEntriesUnder(prefix: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
