import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { editableRupees } from '@domain/money/amount';
import type { Pledge } from '@domain/pledges/pledge';

import { donorFormSchema, donorFormValues } from '@/components/common/donorForm';
import type { EarlierGift } from '@/services/giving/payments';

import { readDraft, textsOf, wholeAmountOf } from './draft';

// The amount and the shares are checked together, by `readDraft`, at each keystroke.
const resolver = zodResolver(
  donorFormSchema.extend({
    amount: z.string(),
    tickedIds: z.array(z.string()),
    shareTexts: z.record(z.string(), z.string()).nullable(),
  }),
);

const among = (pledges: readonly Pledge[], ids: readonly string[]) =>
  pledges.filter(({ id }) => ids.includes(id));

function firstSplit(ticked: readonly Pledge[], earlier: EarlierGift | null) {
  if (!earlier) return { amount: wholeAmountOf(ticked), shareTexts: null };
  const amount = editableRupees(earlier.payment.amountPaise);
  const texts = textsOf(earlier.payment.shares);
  const automatic = readDraft(ticked, amount, null).shareTexts;
  const wasEdited = ticked.some(({ id }) => texts[id] !== automatic[id]);
  return { amount, shareTexts: wasEdited ? texts : null };
}

export function usePaymentForm(
  pledges: readonly Pledge[],
  firstIds: string[],
  earlier: EarlierGift | null,
) {
  const form = useForm({
    resolver,
    defaultValues: {
      ...donorFormValues(earlier),
      ...firstSplit(among(pledges, firstIds), earlier),
      tickedIds: firstIds,
    },
  });
  const { control, getValues, setValue } = form;
  const [amount, tickedIds, shareTexts] = useWatch({
    control,
    name: ['amount', 'tickedIds', 'shareTexts'],
  });

  /** The amount follows the ticks for as long as it is all that they lack. */
  const toggle = useCallback(
    (id: string) => {
      const before = getValues('tickedIds');
      const after = before.includes(id) ? before.filter((other) => other !== id) : [...before, id];
      const isWhole = getValues('amount') === wholeAmountOf(among(pledges, before));
      setValue('tickedIds', after);
      if (isWhole) setValue('amount', wholeAmountOf(among(pledges, after)));
    },
    [pledges, getValues, setValue],
  );

  const editShare = useCallback(
    (id: string, text: string) => {
      const now = getValues();
      const shown = readDraft(among(pledges, now.tickedIds), now.amount, now.shareTexts).shareTexts;
      setValue('shareTexts', { ...shown, [id]: text });
    },
    [pledges, getValues, setValue],
  );

  const draft = readDraft(among(pledges, tickedIds), amount, shareTexts);
  return {
    form,
    draft,
    tickedIds,
    toggle,
    editShare,
    hasOwnShares: shareTexts !== null,
    fillOldestFirst: () => setValue('shareTexts', null),
    takeSumOfShares: () => setValue('amount', editableRupees(draft.sharedPaise)),
  };
}

export type PaymentForm = ReturnType<typeof usePaymentForm>;
