import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';

import { toLatinDigits } from '../core/digits';

const TYPED_MAX = 40;

/** The number in E.164, or null if it is no mobile number. One without a country code is Indian. */
export function parseMobile(typed: string): string | null {
  const number = parsePhoneNumberFromString(toLatinDigits(typed), 'IN');
  return number?.isValid() && !number.ext ? number.number : null;
}

export const mobileSchema = z
  .string()
  .max(TYPED_MAX, 'common:error.mobileFormat')
  .transform(parseMobile)
  .pipe(z.string('common:error.mobileFormat'));

/** `+919876543210` as people write it: `+91 98765 43210`. */
export const formatMobile = (mobile: string): string =>
  parsePhoneNumberFromString(mobile)?.formatInternational() ?? mobile;
