import { z } from 'zod';

import { toLatinDigits } from '../core/digits';
import type { MessageKey } from '../core/refusal';

export const RUPEE = 100;
export const MAX_PAYMENT_PAISE = 10_00_000 * RUPEE;
export const customaryAmountsPaise = [101, 251, 501, 1100, 2100, 5100].map(
  (rupees) => rupees * RUPEE,
);

/** Any stored sum of money. */
export const paiseSchema = z.int().nonnegative();

export const wholeRupeesUpTo = (maxPaise: number, tooLarge: MessageKey) =>
  z
    .number('giving:error.amountNotNumber')
    .nonnegative({ error: 'giving:error.amountNegative', abort: true })
    .max(maxPaise, { error: tooLarge, abort: true })
    .refine((paise) => paise % RUPEE === 0, { error: 'giving:error.amountHasPaise', abort: true });

/** What one payment may be: whole rupees, from ₹1 to ₹10,00,000. */
export const payableSchema = wholeRupeesUpTo(MAX_PAYMENT_PAISE, 'giving:error.amountTooLarge').min(
  RUPEE,
  'giving:error.amountTooSmall',
);

const TYPED_MAX = 40;
const rupeeWord = '₹|(?:₨|rs|re|inr|rupees?|रु|रू|रुपये|रुपए|રૂ|રુ|રૂપિયા|ರೂ|ರೂಪಾಯಿ|ரூ|ரூபாய்)\\.?';
const typedAmount = new RegExp(
  `^([-−–]?) ?(?:${rupeeWord})? ?([-−–]?)(\\d(?:[\\d, ]*\\d)?)?(?:\\.(\\d*))? ?(?:/[-=]?)? ?(?:${rupeeWord})?$`,
  'i',
);
// In lakhs or in thousands. Anything else, such as 501,50, may hide a decimal comma or a slip.
const wellGrouped = /^(\d+|\d{1,2}([, ]\d\d)*[, ]\d{3}|\d{1,3}([, ]\d{3})+)$/;

function readPaise(typed: string): number | MessageKey {
  if (typed.length > TYPED_MAX) return 'giving:error.amountNotNumber';
  const text = toLatinDigits(typed).replace(/\s+/g, ' ').trim();
  if (!text) return 'giving:error.amountMissing';
  const [, minusFirst, minusAfterSign, whole, fraction = ''] = typedAmount.exec(text) ?? [];
  if (!whole && !fraction) return 'giving:error.amountNotNumber';
  if (minusFirst || minusAfterSign) return 'giving:error.amountNegative';
  // 1.000 is a thousand to some and one rupee to others.
  if (fraction.length > 2 || (whole && !wellGrouped.test(whole))) {
    return 'giving:error.amountGrouping';
  }
  return Number(whole?.replace(/\D/g, '') ?? 0) * RUPEE + Number(fraction.padEnd(2, '0'));
}

/** Rupees as people type them, to paise, with no limits yet. */
export const typedPaiseSchema = z.string().transform((typed, context) => {
  const paise = readPaise(typed);
  if (typeof paise === 'number') return paise;
  context.addIssue(paise);
  return z.NEVER;
});

/** A form's amount field: text in, payable paise out. */
export const typedAmountSchema = typedPaiseSchema.pipe(payableSchema);

/** `₹1,00,000` in every language. Grouped here, since a phone's `Intl` depends on its locale data. */
export function formatRupees(paise: number): string {
  const size = Math.abs(paise);
  const rupees = String(Math.floor(size / RUPEE)).replace(/\B(?=(\d\d)*\d{3}$)/g, ',');
  const fraction = size % RUPEE ? `.${String(size % RUPEE).padStart(2, '0')}` : '';
  return `${paise < 0 ? '-' : ''}₹${rupees}${fraction}`;
}

/** Without commas, which would stand in the wrong places as soon as a digit is changed. */
export const editableRupees = (paise: number): string => (paise > 0 ? String(paise / RUPEE) : '');
