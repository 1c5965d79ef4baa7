import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatRupees, typedPaiseSchema } from '@domain/money/amount';
import type { TrustPledge } from '@domain/pledges/books';
import { loweringFault } from '@domain/pledges/changes';
import { reasonSchema, standingPaiseSchema } from '@domain/pledges/fields';
import { outstandingOf } from '@domain/pledges/pledge';

import { AmountField } from '@/components/common/AmountField';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Segments } from '@/components/ui/Segments';
import { usePledgeAction } from '@/hooks/pledges/usePledgeAction';

import { Sums } from '../parts/Sums';
import type { StepProps } from './MendingSteps';

/** Cash is known by what was handed over, and a slip by what the amount should have been. */
const ways = ['by', 'to'] as const;
const typedSchema = typedPaiseSchema.pipe(standingPaiseSchema);

const loweredTo = (pledge: TrustPledge, way: (typeof ways)[number], paise: number) =>
  way === 'to' ? paise : pledge.amountPaise - paise;

const schemaFor = (pledge: TrustPledge) =>
  z
    .object({ way: z.enum(ways), paise: typedSchema, reason: reasonSchema })
    .superRefine(({ way, paise }, context) => {
      const message = loweringFault(pledge, loweredTo(pledge, way, paise));
      if (message) context.addIssue({ code: 'custom', path: ['paise'], message });
    });

export function AdjustStep({ pledge, onSuccess }: StepProps) {
  const { id: pledgeId, placeId, amountPaise: fromPaise, paidPaise } = pledge;
  const { t } = useTranslation('pledges');
  const adjust = usePledgeAction('adjust');
  const resolver = useMemo(() => zodResolver(schemaFor(pledge)), [pledge]);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver,
    defaultValues: { way: ways[0], paise: '', reason: '' },
  });
  const [way, typed] = useWatch({ control, name: ['way', 'paise'] });
  const typedPaise = typedSchema.safeParse(typed).data;
  const toPaise = typedPaise === undefined ? fromPaise : loweredTo(pledge, way, typedPaise);
  const save = handleSubmit(({ reason }) =>
    adjust.mutate({ placeId, pledgeId, fromPaise, toPaise, reason }, { onSuccess }),
  );
  const shouldValidate = formState.isSubmitted;

  return (
    <>
      <Sums pledged={fromPaise} paid={paidPaise} outstanding={outstandingOf(pledge)} />
      <Segments
        label={t('adjust.action')}
        choices={ways.map((value) => ({ value, label: t(`adjust.${value}`) }))}
        value={way}
        onChange={(chosen) => setValue('way', chosen, { shouldValidate })}
        testID="lower"
      />
      <AmountField
        control={control}
        name="paise"
        label={t(`adjust.${way}`)}
        testID="adjust-amount"
      />
      <FormField
        control={control}
        name="reason"
        label={t('adjust.reason')}
        hint={t('adjust.reasonHint')}
        testID="reason"
      />
      {!loweringFault(pledge, toPaise) && (
        <Notice
          text={t('adjust.result', {
            amount: formatRupees(toPaise),
            outstanding: formatRupees(toPaise - paidPaise),
          })}
          testID="adjust-result"
        />
      )}
      <ErrorNotice error={adjust.error} />
      <Button label={t('adjust.action')} busy={adjust.isPending} onPress={save} testID="confirm" />
    </>
  );
}
