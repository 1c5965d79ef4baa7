import { useTranslation } from 'react-i18next';

import { formatRupees } from '@domain/money/amount';
import type { Payment, PaymentOutcome } from '@domain/payments/payment';

import { PushOffer } from '@/components/common/PushOffer';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Fact } from '@/components/ui/Fact';
import { IconDisc } from '@/components/ui/Icon';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Stack } from '@/components/ui/Stack';
import { Loading } from '@/components/ui/States';
import { useCheckoutReopening, type PaymentResult } from '@/hooks/giving/usePaymentResult';
import { useDates } from '@/hooks/useDates';
import { useIsOnline } from '@/state/connectionStore';

import { outcomeLooks } from './outcomeLooks';
import { useWaysOn } from './useWaysOn';

interface UnreceiptedProps {
  payment: Payment;
  outcome: Exclude<PaymentOutcome, 'paid' | 'refunded'>;
  result: PaymentResult;
}

function GiftCard({ payment }: { payment: Payment }) {
  const { t } = useTranslation('giving');
  const { placeName, lines, amountPaise, donorName, createdAt } = payment;
  return (
    <Card>
      <Stack gap="none">
        <AppText variant="strong">{placeName}</AppText>
        <AppText variant="caption" color="inkSoft">
          {useDates().dateTime(createdAt)}
        </AppText>
      </Stack>
      <Divider />
      {lines.map((line) => (
        <Fact
          key={line.categoryId}
          label={line.categoryName}
          value={formatRupees(line.amountPaise)}
        />
      ))}
      {lines.length > 1 && <Fact label={t('total')} value={formatRupees(amountPaise)} />}
      {donorName ? <Fact label={t('receipt.donor')} value={donorName} /> : null}
    </Card>
  );
}

function Progress({ payment, outcome, result }: UnreceiptedProps) {
  const { t } = useTranslation('giving');
  const isProcessing = outcome === 'processing';
  const isHeld = payment.status === 'held';
  if (!result.error && !isProcessing) return null;
  if (!result.error && !isHeld && result.isWatching) {
    return <Notice icon="sync-outline" text={t('payment.watching')} />;
  }
  const cause = result.error ? 'unknown' : isHeld ? 'held' : 'slow';
  return (
    <Notice
      tone={result.error ? 'caution' : 'info'}
      text={t(`payment.${cause}`)}
      testID={`payment-${cause}`}
    >
      <Button
        kind="outline"
        compact
        label={t('payment.checkNow')}
        busy={result.isFetching}
        onPress={result.refetch}
      />
    </Notice>
  );
}

/** A payment that is yet to be made, is with the bank, or came to nothing. */
export function UnreceiptedPayment(props: UnreceiptedProps) {
  const { payment, outcome, result } = props;
  const { t } = useTranslation(['giving', 'common']);
  const { toHistory, toPayment, backToForm } = useWaysOn(payment);
  const laterId = outcome === 'processing' ? null : payment.replacedBy;
  const reopening = useCheckoutReopening(payment);
  const disabled = !useIsOnline();
  const { icon, tone } = outcomeLooks[outcome];

  if (result.isOutdated && outcome !== 'processing') {
    return (
      <Page title={t('payment.checking')} testID="payment-checking">
        <Loading />
        <GiftCard payment={payment} />
      </Page>
    );
  }

  const tryAgain = laterId
    ? { label: t('same.show'), onPress: () => toPayment(laterId), testID: 'later-try' }
    : { label: t('common:retry'), onPress: backToForm, disabled, testID: 'try-again' };
  const mainStep = {
    unpaid: { label: t('payment.resume'), onPress: reopening.mutate, disabled, testID: 'resume' },
    processing: { label: t('payment.toHistory'), onPress: toHistory, kind: 'outline' as const },
    failed: tryAgain,
    expired: tryAgain,
  }[outcome];

  return (
    <Page
      footer={<Button {...mainStep} />}
      onRefresh={result.refetch}
      testID={`payment-${outcome}`}
    >
      <Stack align="center" gap="xs" aria-live="polite">
        <IconDisc name={icon} tone={tone} size={72} />
        <AppText variant="title" role="heading" align="center">
          {t(`outcome.${outcome}.title`)}
        </AppText>
        <AppText color="inkSoft" align="center">
          {t(laterId ? 'payment.replaced' : `outcome.${outcome}.text`)}
        </AppText>
      </Stack>
      <ErrorNotice error={reopening.error} />
      <Progress {...props} />
      <GiftCard payment={payment} />
      {outcome === 'processing' && <PushOffer />}
      {outcome === 'unpaid' && (
        <Button kind="ghost" label={t('payment.change')} disabled={disabled} onPress={backToForm} />
      )}
    </Page>
  );
}
