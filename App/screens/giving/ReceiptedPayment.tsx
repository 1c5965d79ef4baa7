import { useTranslation } from 'react-i18next';

import { formatRupees } from '@domain/money/amount';
import type { Checked } from '@domain/payments/calls';
import type { Receipt } from '@domain/receipts/receipt';

import { PushOffer } from '@/components/common/PushOffer';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Fact } from '@/components/ui/Fact';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Inline, Stack } from '@/components/ui/Stack';
import { useLargeText } from '@/hooks/useTextScale';

import { GiftHeading } from './GiftHeading';
import { outcomeLooks } from './outcomeLooks';
import { ReceiptPage } from './ReceiptPage';
import { useWaysOn } from './useWaysOn';

function ReceiptStub({ receipt, onPress }: { receipt: Receipt; onPress: () => void }) {
  const { t } = useTranslation('giving');
  const { categoryName, amountPaise, number, pledge } = receipt;
  const isVoid = receipt.status === 'void';
  return (
    <Card gap="xs" onPress={onPress} testID="receipt">
      <GiftHeading purpose={categoryName} amountPaise={amountPaise} isStruck={isVoid} />
      <Fact label={t('receipt.number')} value={number} />
      {isVoid && <Badge tone="bad" label={t('receipt.void')} />}
      {!isVoid && pledge && (
        <Fact label={t('receipt.outstanding')} value={formatRupees(pledge.outstandingPaise)} />
      )}
      <Divider />
      <Inline justify="space-between">
        <AppText variant="strong" color="brand">
          {t('receipt.open')}
        </AppText>
        <Icon name="chevron-forward" size={18} />
      </Inline>
    </Card>
  );
}

/** One receipt is shown whole. Several are listed, and each opens. */
export function ReceiptedPayment(props: Checked & { outcome: 'paid' | 'refunded' }) {
  const { payment, receipts, outcome } = props;
  const { t } = useTranslation(['giving', 'common']);
  const { finish, toReceipt } = useWaysOn(payment);
  const isLargeText = useLargeText();
  const { icon, tone } = outcomeLooks[outcome];
  const done = { label: t('common:done'), onPress: finish, testID: 'payment-done' };
  const testID = `payment-${outcome}`;

  const news = (
    <>
      <Inline gap="md" aria-live="polite">
        {!isLargeText && <IconDisc name={icon} tone={tone} size={60} />}
        <Stack gap="none" fill>
          <AppText variant="title" role="heading">
            {t(`outcome.${outcome}.title`)}
          </AppText>
          <AppText color="inkSoft">{t(`outcome.${outcome}.text`)}</AppText>
        </Stack>
      </Inline>
      {outcome === 'paid' && payment.excessPaise > 0 && (
        <Notice
          text={t('payment.excess', { amount: formatRupees(payment.excessPaise) })}
          testID="payment-excess"
        />
      )}
    </>
  );

  const offer = outcome === 'paid' && <PushOffer />;

  const [first] = receipts;
  if (first && receipts.length === 1) {
    return (
      <ReceiptPage
        receipt={first}
        actions={<Button kind="outline" compact {...done} />}
        testID={testID}
        above={news}
        below={offer}
      />
    );
  }
  return (
    <Page footer={<Button {...done} />} testID={testID}>
      {news}
      <AppText variant="strong">{payment.placeName}</AppText>
      <Stack gap="sm">
        {receipts.map((receipt) => (
          <ReceiptStub key={receipt.id} receipt={receipt} onPress={() => toReceipt(receipt.id)} />
        ))}
      </Stack>
      {offer}
    </Page>
  );
}
