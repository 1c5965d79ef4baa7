import { accountCalls, type TicketRequest } from '@domain/account/calls';
import { ticketsOfUser } from '@domain/account/queries';
import type { SupportTicket } from '@domain/account/supportTicket';

import { callServer } from '../firebase/calls';
import type { Cursor, RowPage } from '../firebase/pages';
import { readPage } from '../firebase/queries';

const PAGE_SIZE = 20;

export const readTickets = (
  userId: string | null,
  after: Cursor | null,
): Promise<RowPage<SupportTicket>> => readPage(ticketsOfUser, [userId], PAGE_SIZE, after);

export async function sendTicket(request: TicketRequest): Promise<void> {
  await callServer(accountCalls, 'contactSupport', request);
}
