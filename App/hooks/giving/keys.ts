import type { QueryClient } from '@tanstack/react-query';

import { ACCOUNT } from '@/services/queryClient';

type UserId = string | null;

export const givingKeys = {
  payment: (userId: UserId, paymentId: string) => [ACCOUNT, userId, 'payment', paymentId],
  earlierGift: (userId: UserId, paymentId?: string) => [ACCOUNT, userId, 'earlierGift', paymentId],
  receipt: (userId: UserId, receiptId: string) => [ACCOUNT, userId, 'receipt', receiptId],
  history: (userId: UserId) => [ACCOUNT, userId, 'history'],
  summary: (userId: UserId) => [ACCOUNT, userId, 'givingSummary'],
  statements: (userId: UserId, year: string) => [ACCOUNT, userId, 'statements', year],
};

/** A payment's result changes the history, the totals, the statements and the pledges. */
export function refreshAfterResult(client: QueryClient, userId: UserId): void {
  void client.invalidateQueries({
    queryKey: [ACCOUNT, userId],
    predicate: ({ queryKey }) => queryKey[2] !== 'payment' && queryKey[2] !== 'receipt',
  });
}

/** A refusal may mean that the trust was suspended, or a category closed, since it was read. */
export function refreshTrust(client: QueryClient, placeId: string): void {
  void client.invalidateQueries({
    queryKey: ['places'],
    predicate: ({ queryKey }) => queryKey.includes(placeId),
  });
}
