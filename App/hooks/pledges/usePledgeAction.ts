import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { PledgeAction, PledgeInput } from '@domain/pledges/calls';

import { refreshTrust } from '@/hooks/giving/keys';
import { callPledges } from '@/services/pledges/actions';
import { useUserId } from '@/state/sessionStore';

import { pledgesKey } from './usePledgesKey';

/** The lists are read again after a failure too: it may mean that they are out of date. */
export function usePledgeAction<Action extends PledgeAction>(action: Action) {
  const client = useQueryClient();
  const queryKey = pledgesKey(useUserId());
  // Pledges are recorded by the hundred, so the book behind that form waits until it is shown.
  const refetchType = action === 'record' ? 'none' : 'active';
  return useMutation({
    mutationFn: (input: PledgeInput<Action>) => callPledges(action, input),
    onError(_error, input) {
      if ('placeId' in input) refreshTrust(client, input.placeId);
    },
    onSettled: () => void client.invalidateQueries({ queryKey, refetchType }),
  });
}
