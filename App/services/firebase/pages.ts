import { z } from 'zod';

/** The last row's ordering values and its id: plain data, so it can be kept offline. */
export const cursorSchema = z.array(z.union([z.string(), z.number(), z.boolean(), z.null()]));
export type Cursor = z.infer<typeof cursorSchema>;

export interface RowPage<Row> {
  rows: Row[];
  next: Cursor | null;
}

export interface Pages<Row> {
  pages: RowPage<Row>[];
  pageParams: (Cursor | null)[];
}

/** The schema for the offline copy of a paged list. */
export const pagesOf = <Row>(row: z.ZodType<Row>): z.ZodType<Pages<Row>> =>
  z.object({
    pages: z.array(z.object({ rows: z.array(row), next: cursorSchema.nullable() })),
    pageParams: z.array(cursorSchema.nullable()),
  });
