import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAwaitedPayment } from '@/state/checkoutStore';

/** At launch, returns to the payment that the app was waiting for when it was ended. */
export function useInterruptedPayment(): void {
  const navigation = useNavigation();
  useEffect(() => {
    const { paymentId } = useAwaitedPayment.getState();
    // The root has no state until a link or a tap gives it one.
    const wasOpenedByLink = (navigation.getState()?.routes.length ?? 1) > 1;
    if (paymentId && !wasOpenedByLink) navigation.navigate('Payment', { paymentId });
  }, [navigation]);
}
