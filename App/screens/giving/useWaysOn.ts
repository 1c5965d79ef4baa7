import { useNavigation } from '@react-navigation/native';

import type { Payment } from '@domain/payments/payment';

import type { ScreenProps } from '@/navigation/routes';

/** Where a payment's screen leads. */
export function useWaysOn({ id: retryPaymentId, kind, placeId, shares }: Payment) {
  const navigation = useNavigation<ScreenProps<'Payment'>['navigation']>();
  const pledgeIds = shares.map(({ pledgeId }) => pledgeId);
  const toDaan = (segment: 'donations' | 'pledges') =>
    navigation.popTo('Tabs', { screen: 'Daan', params: { segment } });
  return {
    toHistory: () => toDaan('donations'),
    finish: () => toDaan(kind === 'pledge' ? 'pledges' : 'donations'),
    toReceipt: (receiptId: string) => navigation.navigate('Receipt', { receiptId }),
    toPayment: (paymentId: string) => navigation.setParams({ paymentId }),
    backToForm: () =>
      kind === 'pledge'
        ? navigation.replace('PledgePayment', { placeId, pledgeIds, retryPaymentId })
        : navigation.replace('Donate', { placeId, retryPaymentId }),
  };
}
