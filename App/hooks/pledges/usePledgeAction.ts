import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { Refusal } from '@domain/core/refusal';
import type { PledgeAction, PledgeInput } from '@domain/pledges/calls';

import { refreshTrust } from '@/hooks/giving/keys';
import { newId } from '@/services/ids';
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

/** It lasts until a pledge is known to be saved, so that not even an edited retry makes a second. */
export function useIdempotencyKey() {
  const [idempotencyKey, setKey] = useState(newId);
  function onSettled(_saved: unknown, error: unknown) {
    if (!error || (error instanceof Refusal && error.kind === 'already-exists')) setKey(newId());
  }
  return { idempotencyKey, onSettled };
}
