import { doc, getDocFromServer, setDoc, type DocumentSnapshot } from 'firebase/firestore';

import { idSchema, type Collection } from '@domain/core/collections';

import { cloud } from '../outside';
import { reach } from './reach';

type Identified = { id: string };

const reference = (from: Collection, id: string) => doc(cloud().firestore, from.name, id);

/** Null for a missing or malformed document, so that one bad row never blanks a screen. */
export function rowOf<Row extends Identified>(
  from: Collection<Row>,
  snapshot: DocumentSnapshot,
): Row | null {
  if (!snapshot.exists()) return null;
  return from.schema.safeParse({ ...snapshot.data(), id: snapshot.id }).data ?? null;
}

export async function readDocument<Row extends Identified>(
  from: Collection<Row>,
  id: string,
): Promise<Row | null> {
  // Ids arrive in deep links, where a slash would name another document.
  if (!idSchema.safeParse(id).success) return null;
  return rowOf(from, await reach(() => getDocFromServer(reference(from, id))));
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
