import { z } from 'zod';

import { toLatinDigits } from '../core/digits';

// firestore.rules holds the same three patterns.
const EMAIL = /^[\w.+-]+@[a-z0-9-]+(\.[a-z0-9-]+)*\.[a-z]{2,}$/;
const LINK = /^https:\/\/[a-z0-9-]+(\.[a-z0-9-]+)*\.[a-z]{2,}([/?#]\S*)?$/;
const MOBILE = /\D(91|0)?[6-9]\d{9}(\D|$)/;

const isPhoneNumber = (contact: string) =>
  /^[\d\s()+-]{7,}$/.test(contact) || (LINK.test(contact) && MOBILE.test(contact));

/** People leave out `https://`, and their keyboard begins with a capital. */
function tidy(typed: string): string {
  const text = toLatinDigits(typed.trim());
  const contact = text.replace(/^(https:\/\/)?[^/?#]*/i, (start) => start.toLowerCase());
  return LINK.test(`https://${contact}`) ? `https://${contact}` : contact;
}

/** An e-mail address or an https link, and never a phone number. */
export const contactSchema = z
  .string()
  .overwrite(tidy)
  .max(200, 'ads:error.contactTooLong')
  .refine((contact) => !isPhoneNumber(contact), 'ads:error.contactIsPhone')
  .refine((contact) => EMAIL.test(contact) || LINK.test(contact), 'ads:error.contactFormat');

export const isEmail = (contact: string): boolean => EMAIL.test(contact);
