import { doc, getDoc, setDoc } from 'firebase/firestore/lite';

import { idSchema, type Collection } from '@domain/core/collections';

import { cloud } from '../outside';
import { reach } from './reach';
import { rowsOf } from './rows';

type Identified = { id: string };

const reference = (from: Collection, id: string) => doc(cloud().firestore, from.name, id);

/** Null for a missing or malformed document. */
export async function readDocument<Row extends Identified>(
  from: Collection<Row>,
  id: string,
): Promise<Row | null> {
  // Ids arrive in deep links, where a slash would name another document.
  if (!idSchema.safeParse(id).success) return null;
  return rowsOf(from, [await reach(() => getDoc(reference(from, id)))])[0] ?? null;
}

/**
 * Creates the document, or sets these fields of it. A write that timed out may still land, so a
 * retry must reuse its id.
 */
export function writeDocument<Row extends Identified>(
  into: Collection<Row>,
  { id, ...fields }: Partial<NoInfer<Row>> & Identified,
): Promise<void> {
  return reach(() => setDoc(reference(into, id), fields, { merge: true }));
}
