import { z } from 'zod';

import { parseMobile } from '../account/mobile';
import { personNameSchema } from '../account/user';
import { formatUserCode, parseUserCode } from '../account/userCode';
import { toLatinDigits } from '../core/digits';
import { RUPEE, wholeRupeesUpTo } from '../money/amount';
import { asOneLine } from '../money/remark';

/** Above one payment's limit, since a large boli is paid in parts. */
const MAX_PLEDGE_PAISE = 50_00_00_000 * RUPEE;
const REASON_MAX = 120;
const CONTACT_MAX = 40;

/** What a pledge may stand at. It is zero after all of it was paid in cash. */
export const standingPaiseSchema = wholeRupeesUpTo(
  MAX_PLEDGE_PAISE,
  'pledges:error.amountTooLarge',
);

export const pledgedPaiseSchema = standingPaiseSchema.min(RUPEE, 'giving:error.amountTooSmall');

export const devoteeNameSchema = personNameSchema
  .overwrite(asOneLine)
  .min(1, 'pledges:error.nameMissing');

export const reasonSchema = z
  .string()
  .max(REASON_MAX, 'pledges:error.reasonTooLong')
  .overwrite(asOneLine)
  .min(1, 'pledges:error.reasonMissing');

export const isUserCode = (contact: string): boolean => /^p/i.test(contact);

/**
 * A mobile number in E.164, or a user code. A phone's keypad has no P, so eight digits alone are a
 * code; its check digit tells most such from a number with two digits missing.
 */
export const contactSchema = z
  .string()
  .max(CONTACT_MAX, 'pledges:error.contactFormat')
  .transform((text, context) => {
    const typed = toLatinDigits(text).trim();
    const contact = isUserCode(typed)
      ? parseUserCode(typed)
      : (parseMobile(typed) ?? parseUserCode(`P${typed}`));
    if (contact) return contact;
    context.addIssue(
      isUserCode(typed) ? 'common:error.userCodeFormat' : 'pledges:error.contactFormat',
    );
    return z.NEVER;
  });

export const contactHintOf = (contact: string): string =>
  isUserCode(contact) ? formatUserCode(contact) : `••••••${contact.slice(-4)}`;
