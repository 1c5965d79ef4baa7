import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { givingCalls, type Checked } from '@domain/payments/calls';
import { outcomeOf, RECHECK_EVERY, RECHECK_FOR, type Payment } from '@domain/payments/payment';

import { useOfflineCopy } from '@/hooks/useOfflineCopy';
import { isUnreachable } from '@/services/failures';
import { onReturnFromCheckout, openCheckout } from '@/services/giving/checkoutBrowser';
import { isUndecided, recheckPayment } from '@/services/giving/payments';
import { defineOfflineCopy } from '@/services/storage/offlineCopy';
import { useAwaitedPayment } from '@/state/checkoutStore';
import { useUserId } from '@/state/sessionStore';

import { givingKeys, refreshAfterResult } from './keys';
import { keepReceipt } from './useReceipt';

const copy = defineOfflineCopy({
  name: 'payments',
  scope: 'account',
  schema: givingCalls.actions.recheck.output,
  budget: 40_000,
});

function stopAwaiting(paymentId: string): void {
  if (useAwaitedPayment.getState().paymentId !== paymentId) return;
  useAwaitedPayment.setState({ paymentId: null });
}

/** A result, or leaving the screen, ends the wait. An app that is killed does neither. */
function useAwaiting(paymentId: string, isAwaited: boolean | undefined): void {
  useEffect(() => {
    if (isAwaited) useAwaitedPayment.setState({ paymentId });
    else if (isAwaited === false) stopAwaiting(paymentId);
  }, [paymentId, isAwaited]);
  useEffect(() => () => stopAwaiting(paymentId), [paymentId]);
}

/** Asks for a payment's result every 10 s for 2 minutes, and anew at each return from checkout. */
export function usePaymentResult(paymentId: string) {
  const userId = useUserId();
  const client = useQueryClient();
  const queryKey = givingKeys.payment(userId, paymentId);
  const [watch, setWatch] = useState(() => ({ since: Date.now(), isOver: false }));

  const { data, error, refetch, isFetching, dataUpdatedAt, errorUpdatedAt } = useQuery({
    queryKey,
    async queryFn() {
      const checked = await recheckPayment(paymentId);
      const before = client.getQueryData<Checked>(queryKey);
      if (!before || outcomeOf(before.payment) !== outcomeOf(checked.payment)) {
        refreshAfterResult(client, userId);
        checked.receipts.forEach(keepReceipt);
      }
      return checked;
    },
    enabled: useOfflineCopy(queryKey, copy),
    refetchOnWindowFocus: false,
    refetchInterval({ state }) {
      const isOpen = state.data ? isUndecided(state.data.payment) : isUnreachable(state.error);
      return isOpen && !watch.isOver && RECHECK_EVERY;
    },
  });

  useEffect(() => {
    if (watch.isOver) return;
    const timer = setTimeout(() => setWatch({ ...watch, isOver: true }), RECHECK_FOR);
    return () => clearTimeout(timer);
  }, [watch]);

  useEffect(
    () =>
      onReturnFromCheckout(() => {
        setWatch({ since: Date.now(), isOver: false });
        void refetch();
      }),
    [refetch],
  );

  useAwaiting(paymentId, data && isUndecided(data.payment));

  return {
    data,
    error,
    refetch,
    isFetching,
    isWatching: !watch.isOver,
    /** What is known dates from before the checkout, and would say "not paid" to one who just has. */
    isOutdated: isFetching && Math.max(dataUpdatedAt, errorUpdatedAt) < watch.since,
  };
}
export type PaymentResult = ReturnType<typeof usePaymentResult>;

/** The same order again, which the gateway lets nobody pay twice. */
export const useCheckoutReopening = (payment: Payment) =>
  useMutation({ mutationFn: () => openCheckout(payment) });
