import { z } from 'zod';

import type { MessageKey } from '../core/refusal';
import { asOneLine } from '../money/remark';

/** Tidying only shortens text, so anything this much too long is refused unread. */
const UNTIDY = 4;

const asParagraphs = (typed: string): string =>
  typed
    .split(/\r\n?|\n/)
    .map(asOneLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

const tidied =
  (tidy: (typed: string) => string) => (least: number, most: number, error: MessageKey) =>
    z
      .string(error)
      .max(most * UNTIDY, error)
      .transform(tidy)
      .pipe(z.string().min(least, error).max(most, error));

export const lineSchema = tidied(asOneLine);
export const paragraphsSchema = tidied(asParagraphs);

/** As a refinement's `when`, this reports it together with the other fields' faults, not after them. */
export const isFilledIn = ({ value }: { value: unknown }): boolean =>
  typeof value === 'object' && value !== null;
