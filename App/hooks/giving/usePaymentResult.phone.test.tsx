import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppState } from 'react-native';

import { MINUTE, SECOND } from '@domain/core/time';
import type { Payment, PaymentStatus } from '@domain/payments/payment';

import { unreachable } from '@/services/failures';
import { callServer } from '@/services/firebase/calls';
import { queryClient } from '@/services/queryClient';
import { useAwaitedPayment } from '@/state/checkoutStore';
import { useSession } from '@/state/sessionStore';

import { givingKeys } from './keys';
import { usePaymentResult } from './usePaymentResult';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@/services/firebase/calls', () => ({ callServer: jest.fn() }));
jest.mock('@/services/firebase/documents', () => ({}));

const server = jest.mocked(callServer);
const wrapper = ({ children }: { children: ReactNode }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

function serverSays(status: PaymentStatus, delay = 0) {
  const payment = { status, settlement: status === 'paid' ? 'done' : null } as Payment;
  server.mockImplementation(
    () => new Promise((answer) => setTimeout(() => answer({ payment, receipts: [] }), delay)),
  );
}

async function pass(time: number) {
  for (let left = time; left > 0; left -= SECOND) {
    await act(() => jest.advanceTimersByTimeAsync(SECOND));
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  queryClient.clear();
  useSession.setState({ userId: 'asha' });
});

test('a pending payment is re-checked every 10 seconds, for 2 minutes', async () => {
  serverSays('pending');
  const { result, unmount } = renderHook(() => usePaymentResult('p1'), { wrapper });
  await pass(35 * SECOND);
  expect(server).toHaveBeenCalledTimes(4);

  await pass(4 * MINUTE);
  expect(server).toHaveBeenCalledTimes(12);
  expect(result.current.isWatching).toBe(false);
  expect(useAwaitedPayment.getState().paymentId).toBe('p1');
  unmount();
  expect(useAwaitedPayment.getState().paymentId).toBeNull();
});

test('after a long checkout the donor sees no stale "not paid", and the account is refreshed', async () => {
  serverSays('created');
  const { result } = renderHook(() => usePaymentResult('p2'), { wrapper });
  await pass(3 * MINUTE);
  queryClient.setQueryData(givingKeys.summary('asha'), {});

  serverSays('paid', 3 * SECOND);
  server.mockClear();
  act(() => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active'));
  await pass(SECOND);
  expect(result.current.isOutdated).toBe(true);

  await pass(MINUTE);
  expect(result.current.data?.payment.status).toBe('paid');
  expect(server).toHaveBeenCalledTimes(1);
  expect(queryClient.getQueryState(givingKeys.summary('asha'))?.isInvalidated).toBe(true);
  expect(useAwaitedPayment.getState().paymentId).toBeNull();
});

test('a first answer that is lost is asked for again', async () => {
  serverSays('failed');
  server.mockRejectedValueOnce(unreachable());
  const { result } = renderHook(() => usePaymentResult('p3'), { wrapper });
  await pass(MINUTE);
  expect(result.current.data?.payment.status).toBe('failed');
  expect(server).toHaveBeenCalledTimes(2);
});
