import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAwaitedPayment } from '@/state/checkoutStore';

/** At launch, returns to the payment that the app was waiting for when it was ended. */
export function useInterruptedPayment(): void {
  const navigation = useNavigation();
  useEffect(() => {
    const { paymentId } = useAwaitedPayment.getState();
    const wasOpenedByLink = navigation.getState()?.index !== 0;
    if (paymentId && !wasOpenedByLink) navigation.navigate('Payment', { paymentId });
  }, [navigation]);
}
