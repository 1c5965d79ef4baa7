import { isMessageKey, type MessageKey } from '@domain/core/refusal';
import {
  editableRupees,
  MAX_PAYMENT_PAISE,
  payableSchema,
  typedPaiseSchema,
} from '@domain/money/amount';
import { sumPaise } from '@domain/money/tally';
import { PLEDGES_PER_PAYMENT_MAX } from '@domain/payments/calls';
import {
  shareFault,
  splitPayment,
  totalOutstandingOf,
  type Payable,
  type Share,
} from '@domain/pledges/split';

/** The text of each share's field, by pledge id. */
export type ShareTexts = Readonly<Record<string, string>>;

export const textsOf = (shares: readonly Share[]): ShareTexts =>
  Object.fromEntries(shares.map((share) => [share.pledgeId, editableRupees(share.amountPaise)]));

export const wholeAmountOf = (pledges: readonly Payable[]): string =>
  editableRupees(Math.min(totalOutstandingOf(pledges), MAX_PAYMENT_PAISE));

const faultIn = (error?: { issues: { message: string }[] }): MessageKey | null =>
  error?.issues.map(({ message }) => message).find(isMessageKey) ?? null;

function readShare(pledge: Payable, text = '') {
  const { data: amountPaise = 0, error } = typedPaiseSchema.safeParse(text.trim() || '0');
  return {
    pledgeId: pledge.id,
    amountPaise,
    fault: faultIn(error) ?? shareFault(pledge, amountPaise),
  };
}

/** What the payment form shows for what was typed. Without texts, the oldest pledge fills first. */
export function readDraft(
  ticked: readonly Payable[],
  amountText: string,
  texts: ShareTexts | null,
) {
  const { data: amountPaise = 0, error } = typedPaiseSchema.safeParse(amountText);
  const typed = texts && ticked.map((pledge) => readShare(pledge, texts[pledge.id]));
  const automatic = splitPayment(ticked, amountPaise);
  const split = typed ? splitPayment(ticked, amountPaise, typed) : automatic;

  const payableFault = faultIn(payableSchema.safeParse(amountPaise).error);
  const countFault =
    split.shares.length > PLEDGES_PER_PAYMENT_MAX ? 'giving:error.tooManyPledges' : null;
  const typingFault = ticked.length > 0 ? faultIn(error) : null;
  const amountFault = typingFault ?? automatic.fault ?? payableFault ?? countFault;
  return {
    amountPaise,
    amountFault,
    shares: split.shares.map(({ pledgeId, amountPaise }) => ({ pledgeId, amountPaise })),
    sharedPaise: sumPaise(split.shares),
    shareTexts: texts ?? textsOf(split.shares),
    shareFaults: new Map(typed?.map(({ pledgeId, fault }) => [pledgeId, fault])),
    receiptCount: split.receiptCount,
    fault: amountFault ?? typed?.find(({ fault }) => fault)?.fault ?? split.fault,
  };
}
