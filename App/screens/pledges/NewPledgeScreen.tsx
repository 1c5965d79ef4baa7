import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { AmountField } from '@/components/common/AmountField';
import { CategoryField } from '@/components/common/CategoryField';
import { FooterNote } from '@/components/common/FooterNote';
import { LeaveGuard } from '@/components/common/LeaveGuard';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { usePledgeSaving } from '@/hooks/pledges/usePledgeSaving';
import { useProfile } from '@/hooks/useProfile';
import type { ScreenProps } from '@/navigation/routes';
import { flash } from '@/state/flashStore';
import { useUserId } from '@/state/sessionStore';

import { blankPledge, pledgeFormSchema } from './parts/pledgeForm';
import { PledgeFormGate, type OpenTrust } from './parts/PledgeFormGate';

const resolver = zodResolver(pledgeFormSchema);

function NewPledgeForm({ place, categories }: OpenTrust) {
  const { t } = useTranslation('pledges');
  const navigation = useNavigation();
  const isSignedIn = useUserId() !== null;
  const savedName = useProfile().data?.displayName;
  const { saving, typedBefore, problem, begin, onSettled } = usePledgeSaving('promise', place.id);
  const { control, handleSubmit, getValues, resetField, formState } = useForm({
    resolver,
    defaultValues: { ...blankPledge(categories), ...typedBefore },
  });
  const save = handleSubmit((pledge) =>
    saving.mutate({ ...pledge, ...begin(getValues()) }, { onSettled }),
  );
  const scroller = useRef<ScrollView>(null);

  useEffect(() => {
    if (savedName && !getValues('devoteeName'))
      resetField('devoteeName', { defaultValue: savedName });
  }, [savedName, getValues, resetField]);

  // After the render in which the guard has let go.
  const pledgeId = saving.data?.pledge.id;
  useEffect(() => {
    if (!pledgeId) return;
    flash(t('new.done'));
    navigation.dispatch(StackActions.replace('Pledge', { pledgeId }));
  }, [pledgeId, navigation, t]);

  return (
    <Page
      title={t('new.title')}
      subtitle={place.name}
      scrollRef={scroller}
      footer={
        <>
          <FooterNote text={problem} />
          <Button
            label={t(isSignedIn ? 'new.save' : 'new.signIn')}
            busy={saving.isPending}
            onPress={isSignedIn ? save : () => navigation.navigate('SignIn')}
            testID="save"
          />
        </>
      }
    >
      <CategoryField
        control={control}
        name="categoryId"
        label={t('category')}
        categories={categories}
        scrollRef={scroller}
      />
      <AmountField control={control} name="amountPaise" />
      <FormField
        control={control}
        name="devoteeName"
        label={t('new.name')}
        hint={t('new.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        testID="name"
      />
      <Notice text={t('new.note')} />
      <LeaveGuard hasUnsavedWork={formState.isDirty && !pledgeId} />
    </Page>
  );
}

export function NewPledgeScreen({ route }: ScreenProps<'NewPledge'>) {
  const { t } = useTranslation('pledges');
  return (
    <PledgeFormGate placeId={route.params.placeId} title={t('new.title')}>
      {(trust) => <NewPledgeForm {...trust} />}
    </PledgeFormGate>
  );
}
