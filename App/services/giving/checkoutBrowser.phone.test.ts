import { dismissBrowser, openBrowserAsync, WebBrowserResultType } from 'expo-web-browser';
import { AppState, Linking, Platform } from 'react-native';

import { onReturnFromCheckout, openCheckout } from './checkoutBrowser';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(),
  dismissBrowser: jest.fn(),
}));

const order = { id: 'p1', checkoutUrl: 'https://gateway.example/order' };
const listenForLinks = jest.mocked(Linking.addEventListener);
const followLink = (url: string) => listenForLinks.mock.lastCall?.[1]({ url });

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  test("the payment's own link closes the page, which counts as the return", async () => {
    const returned = jest.fn();
    const stop = onReturnFromCheckout(returned);
    const dismissed = { type: WebBrowserResultType.DISMISS } as const;
    jest.mocked(openBrowserAsync).mockReturnValue(
      new Promise((close) => {
        jest.mocked(dismissBrowser).mockImplementation(async () => {
          close(dismissed);
          return dismissed;
        });
      }),
    );

    const checkout = openCheckout(order);
    followLink('parvadeep://calendar');
    expect(dismissBrowser).not.toHaveBeenCalled();
    followLink('parvadeep://payment/p1?order_id=7');
    await checkout;

    expect(returned).toHaveBeenCalledTimes(1);
    expect(listenForLinks.mock.results[0]?.value.remove).toHaveBeenCalled();
    stop();
  });
} else {
  test('opening answers at once, so only waking counts as the return', async () => {
    const returned = jest.fn();
    const stop = onReturnFromCheckout(returned);
    const changeState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
    jest.mocked(openBrowserAsync).mockResolvedValue({ type: WebBrowserResultType.OPENED });

    await openCheckout(order);
    changeState?.('background');
    expect(returned).not.toHaveBeenCalled();
    changeState?.('active');

    expect(returned).toHaveBeenCalledTimes(1);
    stop();
  });
}

test('a phone without a browser is told so', async () => {
  jest.mocked(openBrowserAsync).mockRejectedValue(new Error('No matching browser activity found'));
  await expect(openCheckout(order)).rejects.toMatchObject({ reason: 'giving:error.noBrowser' });
});
