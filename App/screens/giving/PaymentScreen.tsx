import { useTranslation } from 'react-i18next';

import { outcomeOf } from '@domain/payments/payment';

import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Loaded } from '@/components/ui/States';
import { usePaymentResult } from '@/hooks/giving/usePaymentResult';
import type { ScreenProps } from '@/navigation/routes';
import { isUnreachable } from '@/services/failures';

import { ReceiptedPayment } from './ReceiptedPayment';
import { SignedIn } from './SignedIn';
import { UnreceiptedPayment } from './UnreceiptedPayment';

function PaymentStanding({ paymentId }: { paymentId: string }) {
  const { t } = useTranslation('giving');
  const result = usePaymentResult(paymentId);

  if (!result.data) {
    return (
      <Page title={t('payment.title')}>
        {isUnreachable(result.error) && <Notice tone="caution" text={t('payment.unknown')} />}
        <Loaded query={result}>{() => null}</Loaded>
      </Page>
    );
  }
  const outcome = outcomeOf(result.data.payment);
  return outcome === 'paid' || outcome === 'refunded' ? (
    <ReceiptedPayment {...result.data} outcome={outcome} />
  ) : (
    <UnreceiptedPayment payment={result.data.payment} outcome={outcome} result={result} />
  );
}

export function PaymentScreen({ route }: ScreenProps<'Payment'>) {
  const { t } = useTranslation('giving');
  const { paymentId } = route.params;
  return (
    <SignedIn title={t('payment.title')}>
      {() => <PaymentStanding key={paymentId} paymentId={paymentId} />}
    </SignedIn>
  );
}
