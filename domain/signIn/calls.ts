import { z } from 'zod';

import { mobileSchema } from '../account/mobile';
import { defineCalls } from '../core/calls';
import { toLatinDigits } from '../core/digits';
import { languageSchema } from '../core/languages';
import { sectSchema } from '../core/sects';

export const CODE_DIGITS = 6;
export const CODE_VALID_MINUTES = 10;

export const codeSchema = z
  .string()
  .max(20, 'profile:error.codeFormat')
  .transform((typed) => toLatinDigits(typed).replace(/[\s-]/g, ''))
  .pipe(z.string().regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), 'profile:error.codeFormat'));

export const signInCalls = defineCalls('signIn', {
  sendCode: {
    input: z.strictObject({ mobile: mobileSchema, language: languageSchema }),
    output: z.object({}),
  },
  /** The language and sect begin the profile of a number that is new. */
  checkCode: {
    input: z.strictObject({
      mobile: mobileSchema,
      code: codeSchema,
      language: languageSchema,
      sect: sectSchema,
    }),
    output: z.object({ token: z.string() }),
  },
});
