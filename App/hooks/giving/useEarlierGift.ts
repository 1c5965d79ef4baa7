import { useQuery } from '@tanstack/react-query';

import { readEarlierGift } from '@/services/giving/payments';
import { useUserId } from '@/state/sessionStore';

import { givingKeys } from './keys';

/** What fills a form again, or null without an id. It holds a full PAN, so it has no offline copy. */
export function useEarlierGift(paymentId: string | undefined) {
  return useQuery({
    queryKey: givingKeys.earlierGift(useUserId(), paymentId),
    queryFn: () => (paymentId ? readEarlierGift(paymentId) : null),
    initialData: paymentId ? undefined : null,
    staleTime: Infinity,
  });
}
