import type { Collection } from '@domain/core/collections';

interface Snapshot {
  id: string;
  data(): object | undefined;
}

/** Leaves out what is missing or malformed, so that one bad document never blanks a screen. */
export function rowsOf<Row extends { id: string }>(
  from: Collection<Row>,
  snapshots: Snapshot[],
): Row[] {
  return snapshots.flatMap((snapshot) => {
    const fields = snapshot.data();
    return (fields && from.schema.safeParse({ ...fields, id: snapshot.id }).data) ?? [];
  });
}
