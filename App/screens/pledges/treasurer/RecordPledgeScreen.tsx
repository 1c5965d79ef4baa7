import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView, TextInput } from 'react-native';

import { formatRupees } from '@domain/money/amount';
import { sumPaise } from '@domain/money/tally';
import type { TrustPledge } from '@domain/pledges/books';
import { contactSchema } from '@domain/pledges/fields';

import { AdminsOnly } from '@/components/common/AdminsOnly';
import { AmountField } from '@/components/common/AmountField';
import { CategoryField } from '@/components/common/CategoryField';
import { FooterNote } from '@/components/common/FooterNote';
import { LeaveGuard } from '@/components/common/LeaveGuard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { usePledgeSaving } from '@/hooks/pledges/usePledgeSaving';
import type { ScreenProps } from '@/navigation/routes';

import { blankPledge, pledgeFormSchema } from '../parts/pledgeForm';
import { PledgeFormGate, type OpenTrust } from '../parts/PledgeFormGate';
import { PledgeEntry } from './BookEntries';
import { DevoteeFields, movesOn } from './DevoteeFields';
import { PledgeSheet } from './PledgeSheet';

const LATEST_SHOWN = 5;
const resolver = zodResolver(pledgeFormSchema.extend({ contact: contactSchema }));

function RecordPledgeForm({ place, categories, isOwner }: OpenTrust & { isOwner: boolean }) {
  const { t } = useTranslation('pledges');
  const { saving, typedBefore, problem, begin, onSettled } = usePledgeSaving('record', place.id);
  const [recorded, setRecorded] = useState<TrustPledge[]>([]);
  const [opened, setOpened] = useState<TrustPledge>();
  const blank = { ...blankPledge(categories), contact: '' };
  const form = useForm({ resolver, defaultValues: { ...blank, ...typedBefore } });
  const { control } = form;
  const scroller = useRef<ScrollView>(null);
  const contactRef = useRef<TextInput>(null);
  const amountRef = useRef<TextInput>(null);
  const { dirtyFields } = form.formState;

  function onSuccess({ pledge }: { pledge: TrustPledge }) {
    setRecorded((earlier) => [pledge, ...earlier.filter(({ id }) => id !== pledge.id)]);
    form.reset({ ...blank, categoryId: form.getValues('categoryId') });
  }
  const save = form.handleSubmit((pledge) =>
    saving.mutate({ ...pledge, ...begin(form.getValues()) }, { onSuccess, onSettled }),
  );

  useEffect(() => {
    if (recorded.length > 0) contactRef.current?.focus();
  }, [recorded.length]);

  const [last] = recorded;
  return (
    <Page
      title={t('record.title')}
      scrollRef={scroller}
      footer={
        <>
          <FooterNote text={problem} />
          {!problem && last?.status === 'open' && (
            <FooterNote
              color="good"
              text={t('record.saved', {
                name: last.devoteeName,
                amount: formatRupees(last.amountPaise),
              })}
            />
          )}
          <Button
            label={t('record.saveAndNext')}
            busy={saving.isPending}
            onPress={save}
            testID="save-and-next"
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
        scroll
        onChosen={() => form.getValues('contact') || contactRef.current?.focus()}
      />
      <FormProvider {...form}>
        <DevoteeFields contactRef={contactRef} onFinish={() => amountRef.current?.focus()} />
      </FormProvider>
      <AmountField
        control={control}
        name="amountPaise"
        inputRef={amountRef}
        // The next devotee's number, typed before the answer comes, must not lengthen this amount.
        tidy={(typed) => (saving.isPending ? form.getValues('amountPaise') : typed)}
        {...movesOn}
        enterKeyHint="done"
        onSubmitEditing={() => void save()}
      />
      {last && (
        <Section title={t('record.justNow')}>
          <AppText color="inkSoft" testID="recorded-total">
            {`${t('pledgeCount', { count: recorded.length })} · ${formatRupees(sumPaise(recorded.filter(({ status }) => status !== 'cancelled')))}`}
          </AppText>
          {recorded.slice(0, LATEST_SHOWN).map((pledge) => (
            <PledgeEntry key={pledge.id} pledge={pledge} onPress={() => setOpened(pledge)} />
          ))}
        </Section>
      )}
      {opened && (
        <PledgeSheet
          pledge={opened}
          isOwner={isOwner}
          onChanged={(pledge) =>
            setRecorded(recorded.map((each) => (each.id === pledge.id ? pledge : each)))
          }
          onClose={() => setOpened(undefined)}
        />
      )}
      <LeaveGuard
        hasUnsavedWork={Boolean(
          dirtyFields.contact || dirtyFields.devoteeName || dirtyFields.amountPaise,
        )}
      />
    </Page>
  );
}

export function RecordPledgeScreen({ route }: ScreenProps<'RecordPledge'>) {
  const { t } = useTranslation('pledges');
  const page = { placeId: route.params.placeId, title: t('record.title') };
  return (
    <AdminsOnly {...page}>
      {(_, role) => (
        <PledgeFormGate {...page}>
          {(trust) => <RecordPledgeForm {...trust} isOwner={role === 'owner'} />}
        </PledgeFormGate>
      )}
    </AdminsOnly>
  );
}
