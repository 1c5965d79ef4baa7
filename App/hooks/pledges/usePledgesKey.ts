import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { ACCOUNT } from '@/services/queryClient';
import { useUserId } from '@/state/sessionStore';

export const pledgesKey = (userId: string | null) => [ACCOUNT, userId, 'pledges'];

/** The key of one kind of query, which is read again whenever its screen is returned to. */
export function usePledgesKey(kind: string): (string | null)[] {
  const userId = useUserId();
  const client = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const queryKey = [...pledgesKey(userId), kind];
      void client.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }, [client, userId, kind]),
  );
  return [...pledgesKey(userId), kind];
}
