import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatRupees } from '@domain/money/amount';
import type { TrustPledge } from '@domain/pledges/books';
import { pledgeCalls } from '@domain/pledges/calls';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { usePledgeAction } from '@/hooks/pledges/usePledgeAction';
import { newId } from '@/services/ids';

import { DevoteeFields } from './DevoteeFields';

export interface StepProps {
  pledge: TrustPledge;
  onSuccess: (answer: { pledge: TrustPledge }) => void;
}

const resolver = zodResolver(
  pledgeCalls.actions.correct.input.pick({ contact: true, devoteeName: true }),
);

export function CorrectStep({
  pledge: { id: pledgeId, placeId, devoteeName },
  onSuccess,
}: StepProps) {
  const { t } = useTranslation();
  const correct = usePledgeAction('correct');
  const [idempotencyKey] = useState(newId);
  const form = useForm({
    resolver,
    defaultValues: { contact: '', devoteeName: devoteeName ?? '' },
  });
  const save = form.handleSubmit((devotee) =>
    correct.mutate({ ...devotee, placeId, pledgeId, idempotencyKey }, { onSuccess }),
  );
  return (
    <FormProvider {...form}>
      <DevoteeFields onFinish={save} />
      <ErrorNotice error={correct.error} />
      <Button label={t('save')} busy={correct.isPending} onPress={save} testID="confirm" />
    </FormProvider>
  );
}

export function CancelStep({
  pledge: { id: pledgeId, placeId, amountPaise },
  onSuccess,
}: StepProps) {
  const { t } = useTranslation('pledges');
  const cancel = usePledgeAction('cancel');
  return (
    <>
      <AppText>{t('cancel.text', { amount: formatRupees(amountPaise) })}</AppText>
      <ErrorNotice error={cancel.error} />
      <Button
        kind="danger"
        label={t('cancel.action')}
        busy={cancel.isPending}
        onPress={() => cancel.mutate({ placeId, pledgeId }, { onSuccess })}
        testID="confirm"
      />
    </>
  );
}
