import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import type { TicketRequest } from '@domain/account/calls';

import { readTickets, sendTicket } from '@/services/account/support';
import { newId } from '@/services/ids';
import { ACCOUNT } from '@/services/queryClient';
import { useUserId } from '@/state/sessionStore';
import { useLanguage } from '@/state/settingsStore';

import { usePagedRows } from '../usePagedRows';

const ticketsKey = (userId: string | null) => [ACCOUNT, userId, 'tickets'];

/** Has no offline copy, because people write their PAN into messages. */
export function useTickets() {
  const userId = useUserId();
  return usePagedRows({
    queryKey: ticketsKey(userId),
    readPage: (after) => readTickets(userId, after),
    enabled: userId !== null,
  });
}

export function useTicketSending() {
  const userId = useUserId();
  const language = useLanguage();
  const client = useQueryClient();
  // The same words keep their id, so sending again after a lost answer makes no second ticket.
  const last = useRef<{ content: string; ticketId: string }>(undefined);

  return useMutation({
    mutationFn(written: Pick<TicketRequest, 'message' | 'mobile'>) {
      const content = JSON.stringify([userId, written]);
      if (last.current?.content !== content) last.current = { content, ticketId: newId() };
      return sendTicket({ ...written, language, ticketId: last.current.ticketId });
    },
    onSuccess: () => void client.invalidateQueries({ queryKey: ticketsKey(userId) }),
  });
}
