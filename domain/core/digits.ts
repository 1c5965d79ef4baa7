const indicDigit = /[०-९૦-૯೦-೯௦-௯]/g;

/** Rewrites Devanagari, Gujarati, Kannada and Tamil digits as 0-9. */
export function toLatinDigits(text: string): string {
  // Each of these Unicode blocks keeps its zero at a code point that ends in 6.
  return text.replace(indicDigit, (digit) => String((digit.charCodeAt(0) & 0xf) - 6));
}
