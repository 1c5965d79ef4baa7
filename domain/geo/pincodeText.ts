import { toLatinDigits } from '../core/digits';

/** The pincode in what was typed: `302 001`, `३०२००१` and `Jaipur - 302001` all hold 302001. */
export function readPincode(text: string): string | null {
  const digits = toLatinDigits(text).replace(/\D/g, '');
  return /^[1-9]\d{5}$/.test(digits) ? digits : null;
}
