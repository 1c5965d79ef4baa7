import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { StartDonation, StartPledgePayment } from '@domain/payments/calls';
import type { Payment } from '@domain/payments/payment';

import { pledgesKey } from '@/hooks/pledges/usePledgesKey';
import { useProfileChange } from '@/hooks/useProfile';
import { openCheckout } from '@/services/giving/checkoutBrowser';
import { startPayment } from '@/services/giving/payments';
import { newId } from '@/services/ids';
import { useUserId } from '@/state/sessionStore';

import { givingKeys, refreshTrust } from './keys';

// iOS cannot present the browser over a sheet that is still closing.
const SCREEN_CHANGE_MS = 350;

type Bookkeeping = 'idempotencyKey' | 'retryOf' | 'evenIfPending';
type Gift = Omit<StartDonation, Bookkeeping> | Omit<StartPledgePayment, Bookkeeping>;

export interface SameGift {
  payment: Payment;
  /** Of the new gift, which for a pledge need not be the earlier one's. */
  amountPaise: number;
  show: () => void;
  giveAgain: () => void;
  dismiss: () => void;
}

export interface Checkout {
  /** With `remember`, the donor is also saved in the profile. */
  pay: (gift: Gift & { remember: boolean }) => void;
  isStarting: boolean;
  /** The form has done its work, and is about to be replaced. */
  isLeaving: boolean;
  error: unknown;
  /** Set while the donor has to be asked, because this very gift is already under way. */
  sameGift: SameGift | undefined;
}

/** Payment takes the form's place, so that going back never lands on a form that can be paid again. */
export function useCheckout(retryOf: string | null = null): Checkout {
  const navigation = useNavigation();
  const client = useQueryClient();
  const userId = useUserId();
  const profileChange = useProfileChange();
  const [keyOfContent] = useState(() => new Map<string, string>());
  const [leavingFor, setLeavingFor] = useState<{ payment: Payment; opensBrowser: boolean }>();

  const start = useMutation({
    mutationFn({ gift, evenIfPending }: { gift: Gift; evenIfPending: boolean }) {
      // The same content keeps its key, so a second tap or a lost answer makes no second order.
      const content = JSON.stringify(gift);
      const idempotencyKey = keyOfContent.get(content) ?? newId();
      keyOfContent.set(content, idempotencyKey);
      return startPayment({ ...gift, idempotencyKey, retryOf, evenIfPending });
    },
    onSuccess({ next, payment }) {
      void client.invalidateQueries({ queryKey: givingKeys.history(payment.userId) });
      if (next === 'checkout') {
        const key = givingKeys.payment(payment.userId, payment.id);
        client.setQueryData(key, { payment, receipts: [] });
      }
      if (next !== 'confirm') setLeavingFor({ payment, opensBrowser: next === 'checkout' });
    },
    onError(_error, { gift }) {
      refreshTrust(client, gift.placeId);
      void client.invalidateQueries({ queryKey: pledgesKey(userId) });
    },
  });

  useEffect(() => {
    if (!leavingFor) return;
    const { payment, opensBrowser } = leavingFor;
    navigation.dispatch(StackActions.replace('Payment', { paymentId: payment.id }));
    // If it does not open, Payment's own button tries again and says why.
    if (opensBrowser) setTimeout(() => openCheckout(payment).catch(console.warn), SCREEN_CHANGE_MS);
  }, [leavingFor, navigation]);

  const isAsking = start.isSuccess && start.data.next === 'confirm' && !leavingFor;
  return {
    pay({ remember, ...gift }) {
      const { name: displayName, pan, address } = gift.donor;
      if (remember) profileChange.mutate({ displayName, pan, address });
      start.mutate({ gift, evenIfPending: false });
    },
    isStarting: start.isPending,
    isLeaving: leavingFor !== undefined,
    error: start.error,
    sameGift: isAsking
      ? {
          payment: start.data.payment,
          amountPaise: start.variables.gift.amountPaise,
          show: () => setLeavingFor({ payment: start.data.payment, opensBrowser: false }),
          giveAgain: () => start.mutate({ gift: start.variables.gift, evenIfPending: true }),
          dismiss: start.reset,
        }
      : undefined,
  };
}
