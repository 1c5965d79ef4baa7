import { randomUUID } from 'expo-crypto';

/** For a new document's id, or a form's idempotency key. */
export const newId = (): string => randomUUID();
