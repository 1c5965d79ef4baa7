import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { z } from 'zod';

import { ticketRequestSchema } from '@domain/account/calls';
import { MESSAGE_MAX } from '@domain/account/supportTicket';

import { LeaveGuard } from '@/components/common/LeaveGuard';
import { PushOffer } from '@/components/common/PushOffer';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { ErrorNotice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { EmptyState } from '@/components/ui/States';
import { useTicketSending } from '@/hooks/account/useSupport';
import type { ScreenProps } from '@/navigation/routes';
import { useUserId } from '@/state/sessionStore';

const { message, mobile } = ticketRequestSchema.shape;
const resolver = zodResolver(
  z.object({ message, mobile: z.preprocess((typed: string) => typed.trim() || null, mobile) }),
);

export function SupportScreen({ navigation, route }: ScreenProps<'Support'>) {
  const { t } = useTranslation(['account', 'profile', 'common']);
  const isSignedIn = useUserId() !== null;
  const sending = useTicketSending();
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver,
    defaultValues: { message: route.params?.message ?? '', mobile: '' },
  });
  const typed = useWatch({ control, name: 'message' });
  const scroller = useRef<ScrollView>(null);
  const send = handleSubmit((written) => sending.mutate(written));

  // Its field is gone after sign-in, where a half-typed number would block the form unseen.
  useEffect(() => setValue('mobile', ''), [isSignedIn, setValue]);
  useEffect(() => {
    if (sending.error) scroller.current?.scrollTo({ y: 0 });
  }, [sending.error]);

  if (sending.isSuccess) {
    const reply = isSignedIn ? 'inApp' : sending.variables.mobile ? 'byPhone' : 'none';
    return (
      <Page footer={<Button label={t('common:done')} onPress={navigation.goBack} testID="done" />}>
        <EmptyState
          icon="checkmark-circle-outline"
          tone="good"
          title={t('support.sent')}
          text={t(`support.reply.${reply}`)}
          testID="support-sent"
        />
        <PushOffer />
      </Page>
    );
  }

  return (
    <Page
      title={t('profile:support')}
      subtitle={t('support.why')}
      scrollRef={scroller}
      footer={
        <Button label={t('support.send')} busy={sending.isPending} onPress={send} testID="send" />
      }
    >
      <ErrorNotice error={sending.error} />
      <FormField
        control={control}
        name="message"
        label={t('support.message')}
        hint={t('support.messageHint')}
        counter={`${typed.length} / ${MESSAGE_MAX}`}
        multiline
        style={{ minHeight: 150 }}
        testID="message"
      />
      {isSignedIn ? (
        <RowGroup>
          <Row
            icon="chatbubbles-outline"
            title={t('messages.title')}
            detail={t('messages.why')}
            onPress={() => navigation.navigate('SupportMessages')}
            testID="my-messages"
          />
        </RowGroup>
      ) : (
        <>
          <FormField
            control={control}
            name="mobile"
            label={t('support.mobile')}
            hint={t('support.mobileHint')}
            keyboardType="phone-pad"
            autoComplete="tel"
            testID="reply-mobile"
          />
          <Button
            kind="outline"
            label={t('common:signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      )}
      <LeaveGuard hasUnsavedWork={formState.isDirty} />
    </Page>
  );
}
