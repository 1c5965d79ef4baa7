import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, waitFor } from '@testing-library/react-native';
import { Linking, View } from 'react-native';

import { paymentLinkOf } from '@domain/payments/payment';

import type { Routes } from '@/navigation/routes';
import { useAwaitedPayment } from '@/state/checkoutStore';

import { useInterruptedPayment } from './useInterruptedPayment';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const Stack = createNativeStackNavigator<Routes>();
const navigation = createNavigationContainerRef<Routes>();
const screens = () => navigation.getRootState().routes.map(({ name, params }) => params ?? name);
const Blank = () => <View />;

function BackgroundWork() {
  useInterruptedPayment();
  return null;
}

const Shell = ({ hasPainted }: { hasPainted: boolean }) => (
  <NavigationContainer
    ref={navigation}
    linking={{
      prefixes: ['parvadeep://'],
      config: {
        initialRouteName: 'Tabs',
        screens: { Tabs: '', Payment: 'payment/:paymentId', Receipt: 'receipt/:receiptId' },
      },
    }}
  >
    <Stack.Navigator>
      <Stack.Screen name="Tabs" component={Blank} />
      <Stack.Screen name="Payment" component={Blank} />
      <Stack.Screen name="Receipt" component={Blank} />
    </Stack.Navigator>
    {hasPainted && <BackgroundWork />}
  </NavigationContainer>
);

async function launchAfterKill(link: string | null) {
  useAwaitedPayment.setState({ paymentId: 'p1' });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  const app = render(<Shell hasPainted={false} />);
  await waitFor(() => expect(navigation.isReady()).toBe(true));
  app.rerender(<Shell hasPainted />);
}

test("a launch returns to the payment, and the gateway's link then opens no second screen", async () => {
  await launchAfterKill(null);
  expect(screens()).toEqual(['Tabs', { paymentId: 'p1' }]);

  act(() => jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: paymentLinkOf('p1') }));
  expect(navigation.getCurrentRoute()?.path).toBe('payment/p1');
  expect(screens()).toEqual(['Tabs', { paymentId: 'p1' }]);
});

test.each([
  [paymentLinkOf('p1'), { paymentId: 'p1' }],
  ['parvadeep://receipt/r1', { receiptId: 'r1' }],
])('a launch by %s shows that alone', async (link, params) => {
  await launchAfterKill(link);
  expect(screens()).toEqual(['Tabs', params]);
});
