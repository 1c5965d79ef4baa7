import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { AppState, Linking, Platform } from 'react-native';

import { Refusal } from '@domain/core/refusal';
import { paymentLinkOf, type Payment } from '@domain/payments/payment';

type Order = Pick<Payment, 'id' | 'checkoutUrl'>;

const returnListeners = new Set<() => void>();

const openBrowser = (url: string) =>
  openBrowserAsync(url, {
    // On Android this keeps the page alive while the donor is in a UPI app or reads the bank's SMS.
    useProxyActivity: true,
    dismissButtonStyle: 'close',
    // A browser blocks a new window that opens long after the tap, as it does on a slow network.
    windowName: '_self',
  }).catch(() => {
    throw new Refusal('unavailable', 'giving:error.noBrowser');
  });

/** Not an auth session, which on iOS would first ask whether the app may "sign in" to the gateway. */
export async function openCheckout({ id, checkoutUrl }: Order): Promise<void> {
  if (Platform.OS !== 'ios') return void (await openBrowser(checkoutUrl));

  // iOS shows the page inside the app, which stays active, and no link closes it.
  const link = Linking.addEventListener('url', ({ url }) => {
    // This rejects if the donor has just closed it.
    if (url.startsWith(paymentLinkOf(id))) dismissBrowser().catch(() => undefined);
  });
  await openBrowser(checkoutUrl).finally(() => link.remove());
  returnListeners.forEach((listener) => listener());
}

/** Reports each time the donor is back from the browser. Returns the way to stop listening. */
export function onReturnFromCheckout(listener: () => void): () => void {
  const activity = AppState.addEventListener('change', (state) => state === 'active' && listener());
  returnListeners.add(listener);
  return () => {
    activity.remove();
    returnListeners.delete(listener);
  };
}
