import { Option } from 'commander';

import { ticketsByStatus } from '@domain/account/queries';
import {
  MESSAGE_MAX,
  supportTickets,
  ticketStatuses,
  type SupportTicket,
  type TicketStatus,
} from '@domain/account/supportTicket';
import { users, type User } from '@domain/account/user';
import { formatUserCode } from '@domain/account/userCode';
import { INDIA_ZONE } from '@domain/core/time';

import type { Context } from '../../functions/src/core/context';
import { getRow, getRows, updateRow } from '../../functions/src/core/documents';
import { eachPage } from '../../functions/src/core/queries';
import type { Area } from '../area';
import { OperatorError } from '../operatorError';
import { printable } from '../table';

function describe(ticket: SupportTicket, user: User | undefined): string {
  const written = new Date(ticket.createdAt).toLocaleString('en-IN', {
    timeZone: INDIA_ZONE,
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  const from = user
    ? `${user.displayName} ${user.authSubject} ${formatUserCode(user.userCode)}`
    : `signed out, ${ticket.mobile ?? 'no number'}`;
  return [
    `${ticket.id}  ${written}  ${ticket.language}  ${printable(from)}`,
    `  ${printable(ticket.message)}`,
    ...ticket.answers.map(({ text }) => `  > ${printable(text)}`),
  ].join('\n');
}

async function findTicket({ db }: Context, id: string): Promise<SupportTicket> {
  const ticket = await getRow(db, supportTickets, id);
  if (!ticket) throw new OperatorError(`There is no ticket ${id}.`);
  return ticket;
}

export const supportArea: Area = {
  addCommands(program, { connect, print }) {
    const tickets = program.command('tickets').description('read and answer messages to support');

    tickets
      .command('list')
      .description('show tickets, oldest first')
      .addOption(new Option('--status <status>').choices(ticketStatuses).default('open'))
      .action(async ({ status }: { status: TicketStatus }) => {
        const { db } = await connect();
        let count = 0;
        for await (const page of eachPage(db, ticketsByStatus, [status])) {
          const writerIds = page.flatMap((ticket) => ticket.userId ?? []);
          const writers = await getRows(db, users, writerIds);
          for (const ticket of page) {
            const writer = writers.find((user) => user.id === ticket.userId);
            print(describe(ticket, writer));
          }
          count += page.length;
        }
        print(`${count} ${status}`);
      });

    tickets
      .command('answer <id> <text>')
      .description('add an answer, and tell the user')
      .action(async (id: string, typed: string) => {
        const text = typed.trim();
        if (!text || text.length > MESSAGE_MAX) {
          throw new OperatorError(`An answer has 1 to ${MESSAGE_MAX} characters.`);
        }
        const context = await connect();
        const ticket = await findTicket(context, id);
        const { answerTicket } = await import('../../functions/src/features/account/support');
        await answerTicket(context, ticket, text);
        const contact = ticket.mobile ? `Call ${ticket.mobile}.` : 'They left no number.';
        print(
          ticket.userId
            ? 'Answered.'
            : `Noted, but the writer was signed out and will not see it. ${contact}`,
        );
      });

    tickets
      .command('close <id>')
      .description('take a ticket off the list')
      .action(async (id: string) => {
        const context = await connect();
        const ticket = await findTicket(context, id);
        await updateRow(context.db, supportTickets, ticket.id, { status: 'closed' });
        print('Closed.');
      });
  },
};
