import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { outcomeOf, purposeOf, type Payment } from '@domain/payments/payment';
import { issuedReceiptIdsOf } from '@domain/receipts/receipt';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { useDates } from '@/hooks/useDates';
import { gaps } from '@/theme/metrics';

import { GiftHeading } from '../GiftHeading';
import { outcomeLooks } from '../outcomeLooks';

interface PaymentRowProps {
  payment: Payment;
  /** The donor's pledges on which something is outstanding. */
  owedPledgeIds: ReadonlySet<string>;
}

function NextGift({ payment, owedPledgeIds }: PaymentRowProps) {
  const { t } = useTranslation('giving');
  const navigation = useNavigation();
  const { id, kind, placeId, shares } = payment;
  const pledgeIds = shares.map(({ pledgeId }) => pledgeId).filter((one) => owedPledgeIds.has(one));
  const isPledge = kind === 'pledge';
  if (isPledge && pledgeIds.length === 0) return null;
  return (
    <>
      <Divider />
      <Button
        kind="ghost"
        compact
        icon={isPledge ? 'wallet-outline' : 'repeat'}
        label={t(isPledge ? 'history.payRest' : 'history.again')}
        onPress={() =>
          isPledge
            ? navigation.navigate('PledgePayment', { placeId, pledgeIds })
            : navigation.navigate('Donate', { placeId, repeatPaymentId: id })
        }
        style={styles.next}
        testID={isPledge ? 'pay-the-rest' : 'donate-again'}
      />
    </>
  );
}

export function PaymentRow(props: PaymentRowProps) {
  const { payment } = props;
  const { t } = useTranslation('giving');
  const navigation = useNavigation();
  const outcome = outcomeOf(payment);
  const [receiptId, ...moreReceipts] = issuedReceiptIdsOf(payment);
  const open = () =>
    receiptId && moreReceipts.length === 0
      ? navigation.navigate('Receipt', { receiptId })
      : navigation.navigate('Payment', { paymentId: payment.id });

  return (
    <Card gap="none" style={styles.card} testID="payment-row">
      <Tappable onPress={open} style={styles.details} testID={`open-${outcome}`}>
        <GiftHeading
          purpose={purposeOf(payment)}
          amountPaise={payment.amountPaise}
          isStruck={['failed', 'expired', 'refunded'].includes(outcome)}
        />
        <AppText size={14}>{payment.placeName}</AppText>
        <AppText variant="caption" color="inkSoft">
          {payment.donorName}
        </AppText>
        <Inline wrap gap="none" justify="space-between" style={styles.lastLine}>
          <AppText variant="caption" color="inkSoft">
            {useDates().date(payment.datedAt)}
            {payment.kind === 'pledge' ? ` · ${t('history.pledge')}` : ''}
          </AppText>
          {outcome === 'paid' ? (
            <Inline gap="none">
              <AppText variant="label" color="brand">
                {t('history.receipt', { count: payment.lines.length })}
              </AppText>
              <Icon name="chevron-forward" size={16} />
            </Inline>
          ) : (
            <Badge label={t(`outcome.${outcome}.badge`)} {...outcomeLooks[outcome]} />
          )}
        </Inline>
      </Tappable>
      {outcome === 'paid' && <NextGift {...props} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  details: { paddingHorizontal: gaps.lg, paddingVertical: gaps.md },
  lastLine: { columnGap: gaps.sm, paddingTop: gaps.xs },
  next: { borderRadius: 0 },
});
