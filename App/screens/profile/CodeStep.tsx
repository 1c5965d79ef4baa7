import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatMobile } from '@domain/account/mobile';
import { SECOND } from '@domain/core/time';
import { CODE_VALID_MINUTES, codeSchema } from '@domain/signIn/calls';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { ErrorNotice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Stack } from '@/components/ui/Stack';
import { useCodeCheck, useCodeSending } from '@/hooks/useSignIn';
import { flash } from '@/state/flashStore';

// A new code ends the old one, which on a weak network may still be on its way.
const RESEND_WAIT_SECONDS = 30;

const resolver = zodResolver(z.object({ code: codeSchema }));

interface CodeStepProps {
  mobile: string;
  onChangeNumber: () => void;
  onSignedIn: () => void;
}

export function CodeStep({ mobile, onChangeNumber, onSignedIn }: CodeStepProps) {
  const { t } = useTranslation(['profile', 'common']);
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { code: '' } });
  const check = useCodeCheck(mobile);
  const resending = useCodeSending();
  const [seconds, setSeconds] = useState(RESEND_WAIT_SECONDS);

  useEffect(() => {
    if (seconds === 0) return;
    const timer = setTimeout(() => setSeconds(seconds - 1), SECOND);
    return () => clearTimeout(timer);
  }, [seconds]);

  const submit = handleSubmit(({ code }) => {
    resending.reset();
    if (!check.isPending) check.mutate(code, { onSuccess: onSignedIn });
  });

  function startOver() {
    reset();
    check.reset();
    setSeconds(RESEND_WAIT_SECONDS);
    flash(t('signIn.resent'));
  }

  return (
    <Page
      title={t('signIn.codeTitle')}
      subtitle={t('signIn.sentTo', { mobile: formatMobile(mobile) })}
      onBack={onChangeNumber}
      footer={
        <Button
          label={t('common:signIn')}
          busy={check.isPending}
          onPress={submit}
          testID="check-code"
        />
      }
    >
      <FormField
        control={control}
        name="code"
        label={t('signIn.code')}
        hint={t('signIn.validFor', { minutes: CODE_VALID_MINUTES })}
        onSubmitEditing={() => submit()}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        large
        style={{ letterSpacing: 6 }}
        testID="code"
      />
      <ErrorNotice error={resending.error ?? check.error} />
      <Stack gap="xs">
        <Button
          kind="outline"
          label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
          disabled={seconds > 0}
          busy={resending.isPending}
          onPress={() => resending.mutate(mobile, { onSuccess: startOver })}
        />
        <Button kind="ghost" label={t('signIn.changeNumber')} onPress={onChangeNumber} />
      </Stack>
    </Page>
  );
}
