import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NAME_MAX } from '@domain/account/user';
import { formatRupees } from '@domain/money/amount';
import { outcomeOf, purposeOf } from '@domain/payments/payment';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { Checkout, SameGift } from '@/hooks/giving/useCheckout';
import { useDates } from '@/hooks/useDates';
import { useErrorText } from '@/hooks/useErrorText';
import { isUnreachable } from '@/services/failures';
import { useIsOnline } from '@/state/connectionStore';
import { useUserId } from '@/state/sessionStore';

import { FooterNote } from './FooterNote';
import { LeaveGuard } from './LeaveGuard';

function SameGiftSheet({ payment, amountPaise, show, giveAgain, dismiss }: SameGift) {
  const { t } = useTranslation('giving');
  const outcome = outcomeOf(payment);
  const standing = outcome === 'unpaid' || outcome === 'paid' ? outcome : 'processing';
  const amount = formatRupees(payment.amountPaise);
  const when = useDates().dateTime(payment.createdAt);
  return (
    <Sheet title={t('same.title')} onClose={dismiss} testID="same-gift">
      <AppText>{`${t('same.started', { amount, when })} ${t(`same.${standing}`)}`}</AppText>
      <AppText variant="strong">{`${purposeOf(payment)} · ${payment.donorName}`}</AppText>
      <Button label={t('same.show')} onPress={show} />
      <Button
        kind="outline"
        label={t('same.giveAgain', { amount: formatRupees(amountPaise) })}
        onPress={giveAgain}
      />
    </Sheet>
  );
}

interface PayFooterProps {
  checkout: Checkout;
  /** Undefined while what is typed is no amount. */
  amountPaise: number | undefined;
  /** Said again here, since its field is below the fold and a family shares the phone. */
  donorName: string;
  receiptCount?: number;
  disabled?: boolean;
  hasUnsavedWork: boolean;
  onPay: () => void;
}

/** The foot of a form that ends in a payment, with the questions that paying or leaving may raise. */
export function PayFooter(props: PayFooterProps) {
  const {
    checkout,
    amountPaise,
    donorName,
    receiptCount = 1,
    disabled,
    hasUnsavedWork,
    onPay,
  } = props;
  const { t } = useTranslation('giving');
  const navigation = useNavigation();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const isSignedIn = useUserId() !== null;
  const { error } = checkout;
  const failure = isUnreachable(error) ? t('pay.notStarted') : error ? errorText(error) : undefined;
  const obstacle = isOnline ? failure : t('pay.offline');
  const name = donorName.trim().slice(0, NAME_MAX);
  const label = amountPaise
    ? t('pay.amount', { amount: formatRupees(amountPaise) })
    : t('pay.plain');

  return (
    <>
      <FooterNote text={obstacle} color={isOnline ? 'bad' : 'inkSoft'} testID="pay-note" />
      {name && !obstacle && !disabled ? (
        <FooterNote color="inkSoft" text={t('pay.receiptFor', { name, count: receiptCount })} />
      ) : null}
      <Button
        icon={isSignedIn ? 'lock-closed' : undefined}
        label={isSignedIn ? label : t('pay.signIn')}
        busy={checkout.isStarting || checkout.isLeaving}
        disabled={disabled || !isOnline}
        onPress={isSignedIn ? onPay : () => navigation.navigate('SignIn')}
        testID="pay"
      />
      {checkout.sameGift && <SameGiftSheet {...checkout.sameGift} />}
      <LeaveGuard hasUnsavedWork={hasUnsavedWork && !checkout.isLeaving} />
    </>
  );
}
