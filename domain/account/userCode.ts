import { toLatinDigits } from '../core/digits';

// Digits can be read aloud in any language, and the leading letter tells a code from a mobile number.
const PREFIX = 'P';
const SERIAL_DIGITS = 7;

export const USER_CODE_COUNT = 10 ** SERIAL_DIGITS;

// Damm's quasigroup: its check digit catches every wrong digit and every swap of neighbours.
const DAMM_TABLE = [
  '0317598642',
  '7092154863',
  '4206871359',
  '1750983426',
  '6123045978',
  '3674209581',
  '5869720134',
  '8945362017',
  '9438617205',
  '2581436790',
].join('');

const checkDigit = (digits: string): number =>
  [...digits].reduce((row, digit) => Number(DAMM_TABLE[row * 10 + Number(digit)]), 0);

/** The code, such as `P00005724`, of a serial below `USER_CODE_COUNT`. */
export function userCodeOf(serial: number): string {
  const digits = String(serial).padStart(SERIAL_DIGITS, '0');
  return `${PREFIX}${digits}${checkDigit(digits)}`;
}

/** The code as it is stored, or null if it was mistyped. */
export function parseUserCode(typed: string): string | null {
  const code = toLatinDigits(typed)
    .replace(/[\s.\u2010-\u2015-]/g, '')
    .toUpperCase();
  return /^P\d{8}$/.test(code) && checkDigit(code.slice(1)) === 0 ? code : null;
}

/** `P00005724` as it is shown: `P-0000-5724`. */
export const formatUserCode = (code: string): string =>
  [code.slice(0, 1), code.slice(1, 5), code.slice(5)].join('-');
