import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { AdminAction, AdminInput } from '@domain/admin/calls';

import { changeTrust } from '@/services/admin/trustAdmin';

import { useOwnKey } from './useOwnRows';

export function useTrustChange<Action extends AdminAction>(action: Action) {
  const client = useQueryClient();
  const ownKey = useOwnKey();
  return useMutation({
    mutationFn: (input: AdminInput<Action>) => changeTrust(action, input),
    // After a failure too, since a change may have been made and only its answer lost.
    onSettled() {
      void client.invalidateQueries({ queryKey: ownKey });
      void client.invalidateQueries({ queryKey: ['places'] });
    },
  });
}
