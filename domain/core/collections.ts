import { z } from 'zod';

/** A document id that is safe inside a Firestore path and a storage key. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

/** A top-level collection. Readers add the document's `id` to its fields before parsing. */
export interface Collection<Row extends { id: string } = { id: string }> {
  name: string;
  schema: z.ZodType<Row>;
}

export function defineCollection<Row extends { id: string }>(
  name: string,
  schema: z.ZodType<Row>,
): Collection<Row> {
  return { name, schema };
}
