import type { TicketRequest } from '@domain/account/calls';
import { ticketsByMobile, ticketsOfUser } from '@domain/account/queries';
import { supportTickets, type SupportTicket } from '@domain/account/supportTicket';
import type { User } from '@domain/account/user';
import { DAY, HOUR } from '@domain/core/time';

import { liveUser, type Caller } from '../../core/caller';
import type { Context } from '../../core/context';
import { deleteRows, docRef, fieldsOf, isConflict, updateRow } from '../../core/documents';
import { notify } from '../../core/notify';
import { allRows } from '../../core/queries';
import { spend, type RateLimit } from '../../core/rateLimits';
import { supportAnswered } from './pushWords';

const ticketsPerUser: RateLimit = { name: 'ticketsPerUser', max: 10, per: DAY };
const ticketsPerAddress: RateLimit = { name: 'ticketsPerAddress', max: 10, per: HOUR };

export async function openTicket(context: Context, request: TicketRequest, caller: Caller) {
  const user = await liveUser(context, caller.uid);
  const spent = await spend(
    context,
    user ? [ticketsPerUser, user.id] : [ticketsPerAddress, caller.address],
  );
  const ticket: SupportTicket = {
    id: request.ticketId,
    userId: user?.id ?? null,
    mobile: user ? null : request.mobile,
    language: request.language,
    message: request.message,
    status: 'open',
    answers: [],
    createdAt: context.clock.now(),
  };
  try {
    await docRef(context.db, supportTickets, ticket.id).create(fieldsOf(supportTickets, ticket));
  } catch (error) {
    await spent.refund();
    const isRepeat = isConflict(error);
    if (!isRepeat) throw error;
  }
}

export async function answerTicket(context: Context, ticket: SupportTicket, text: string) {
  const answers = [...ticket.answers, { text, answeredAt: context.clock.now() }];
  await updateRow(context.db, supportTickets, ticket.id, { status: 'answered', answers });
  await notify(context, ticket.userId, 'support', supportAnswered, 'support/messages');
}

/** Also those that the user wrote while signed out, and left their number on. */
export async function eraseTickets({ db }: Context, user: User): Promise<void> {
  const found = await Promise.all([
    allRows(db, ticketsOfUser, [user.id]),
    allRows(db, ticketsByMobile, [user.authSubject]),
  ]);
  const ids = found.flat().map((ticket) => ticket.id);
  await deleteRows(db, supportTickets, ids);
}
