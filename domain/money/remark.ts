import { z } from 'zod';

export const REMARK_MAX = 120;

/** Text as it is printed: composed, on one line, without control characters. */
export const asOneLine = (typed: string): string =>
  typed
    .normalize('NFC')
    .replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ')
    .trim();

/** Counts code points, since Hermes has no `Intl.Segmenter` and the server must agree with it. */
export const remarkLength = (typed: string): number => Array.from(asOneLine(typed)).length;

/** An empty remark becomes `null`. */
export const remarkSchema = z
  .string()
  .max(REMARK_MAX * 10, { error: 'giving:error.remarkTooLong', abort: true })
  .refine((typed) => remarkLength(typed) <= REMARK_MAX, 'giving:error.remarkTooLong')
  .nullable()
  .transform((typed) => asOneLine(typed ?? '') || null);
