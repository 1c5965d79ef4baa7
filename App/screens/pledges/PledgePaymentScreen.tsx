import { useMemo } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Place } from '@domain/places/place';
import type { Pledge } from '@domain/pledges/pledge';

import { AmountField } from '@/components/common/AmountField';
import { DonorFields } from '@/components/common/DonorFields';
import { FooterNote } from '@/components/common/FooterNote';
import { PayFooter } from '@/components/common/PayFooter';
import { SignInPrompt } from '@/components/common/SignInPrompt';
import { Page } from '@/components/ui/Page';
import { EmptyState, Loaded } from '@/components/ui/States';
import { useCheckout } from '@/hooks/giving/useCheckout';
import { useEarlierGift } from '@/hooks/giving/useEarlierGift';
import { usePlace } from '@/hooks/places/usePlace';
import { useDuePledges } from '@/hooks/pledges/useOwnPledges';
import { useWhyClosed } from '@/hooks/pledges/useWhyClosed';
import { useErrorText } from '@/hooks/useErrorText';
import type { ScreenProps } from '@/navigation/routes';
import type { EarlierGift } from '@/services/giving/payments';
import { useUserId } from '@/state/sessionStore';

import { SplitTable } from './payment/SplitTable';
import { usePaymentForm } from './payment/usePaymentForm';

interface FormProps {
  place: Place;
  pledges: Pledge[];
  firstIds: string[];
  earlier: EarlierGift | null;
}

function PledgePaymentForm({ place, pledges, firstIds, earlier }: FormProps) {
  const { t } = useTranslation('pledges');
  const errorText = useErrorText();
  const checkout = useCheckout(earlier?.payment.id);
  const payment = usePaymentForm(pledges, firstIds, earlier);
  const { form, draft } = payment;
  const { amountPaise, amountFault, shares, fault } = draft;
  const { isDirty } = form.formState;
  const donorName = useWatch({ control: form.control, name: 'donor.name' });
  const pay = form.handleSubmit(({ donor, remark, remember }) =>
    checkout.pay({ placeId: place.id, amountPaise, shares, donor, remark, remember }),
  );

  return (
    <Page
      title={t('payment.title')}
      subtitle={place.name}
      footer={
        <>
          {fault && !amountFault && <FooterNote text={errorText(fault)} />}
          <PayFooter
            checkout={checkout}
            amountPaise={fault ? undefined : amountPaise}
            disabled={fault !== null}
            donorName={donorName}
            receiptCount={draft.receiptCount}
            hasUnsavedWork={isDirty || payment.hasOwnShares}
            onPay={pay}
          />
        </>
      }
    >
      <AmountField
        control={form.control}
        name="amount"
        label={t('payment.amount')}
        error={amountFault ? errorText(amountFault) : undefined}
        selectTextOnFocus
      />
      <SplitTable pledges={pledges} payment={payment} />
      <FormProvider {...form}>
        <DonorFields is80G={place.is80G} />
      </FormProvider>
    </Page>
  );
}

export function PledgePaymentScreen({ route }: ScreenProps<'PledgePayment'>) {
  const { placeId, pledgeIds = [], retryPaymentId } = route.params;
  const { t } = useTranslation('pledges');
  const isSignedIn = useUserId() !== null;
  const place = usePlace(placeId);
  const due = useDuePledges();
  const earlier = useEarlierGift(retryPaymentId);
  const whyClosed = useWhyClosed(placeId);
  const pledges = useMemo(
    () => due.data?.filter((pledge) => pledge.placeId === placeId),
    [due.data, placeId],
  );

  if (place.data && !whyClosed && pledges?.length && earlier.data !== undefined) {
    return (
      <PledgePaymentForm
        place={place.data}
        pledges={pledges}
        firstIds={pledgeIds}
        earlier={earlier.data}
      />
    );
  }
  const awaited = [place, earlier].find(({ data }) => data === undefined) ?? due;
  const nothingToPay = () =>
    whyClosed ? (
      <EmptyState
        icon="lock-closed-outline"
        title={t('payment.closed')}
        text={whyClosed}
        testID="trust-closed"
      />
    ) : (
      <EmptyState
        icon="checkmark-done"
        tone="good"
        title={t('payment.nothingDue')}
        testID="nothing-due"
      />
    );
  return (
    <Page title={t('payment.title')} subtitle={place.data?.name}>
      {isSignedIn ? <Loaded<unknown> query={awaited}>{nothingToPay}</Loaded> : <SignInPrompt />}
    </Page>
  );
}
