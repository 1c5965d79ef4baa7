import { useNavigation } from '@react-navigation/native';

import { PLEDGES_PER_PAYMENT_MAX } from '@domain/payments/calls';
import type { Pledge } from '@domain/pledges/pledge';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useIsOnline } from '@/state/connectionStore';

interface PayButtonProps extends Omit<ButtonProps, 'onPress'> {
  /** Of one trust, oldest first. */
  pledges: readonly Pledge[];
  onLeave?: () => void;
}

export function PayButton({ pledges, onLeave, disabled, ...button }: PayButtonProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const placeId = pledges[0]?.placeId;

  function openPayment() {
    if (!placeId) return;
    const pledgeIds = pledges.slice(0, PLEDGES_PER_PAYMENT_MAX).map(({ id }) => id);
    navigation.navigate('PledgePayment', { placeId, pledgeIds });
    onLeave?.();
  }

  return <Button {...button} disabled={disabled || !isOnline || !placeId} onPress={openPayment} />;
}
