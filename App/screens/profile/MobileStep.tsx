import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { mobileSchema } from '@domain/account/mobile';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useCodeSending } from '@/hooks/useSignIn';

const resolver = zodResolver(z.object({ mobile: mobileSchema }));

interface MobileStepProps {
  typed: string;
  onType: (typed: string) => void;
  onSent: (mobile: string) => void;
}

export function MobileStep({ typed, onType, onSent }: MobileStepProps) {
  const { t } = useTranslation(['profile', 'common']);
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { mobile: typed } });
  const sending = useCodeSending();
  const send = handleSubmit(({ mobile }) => {
    if (!sending.isPending) sending.mutate(mobile, { onSuccess: () => onSent(mobile) });
  });

  return (
    <Page
      title={t('common:signIn')}
      subtitle={t('common:signInHow')}
      footer={
        <Button
          label={t('signIn.send')}
          busy={sending.isPending}
          onPress={send}
          testID="send-code"
        />
      }
    >
      <FormField
        control={control}
        name="mobile"
        label={t('signIn.mobile')}
        onChangeText={onType}
        onSubmitEditing={() => send()}
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        large
        testID="mobile"
      />
      <ErrorNotice error={sending.error} />
      <Notice tone="brand" icon="lock-closed-outline" text={t('signIn.why')} />
    </Page>
  );
}
