import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';
import { languageSchema } from '../core/languages';
import { instantSchema } from '../core/time';

export const MESSAGE_MAX = 2000;

export const ticketStatuses = ['open', 'answered', 'closed'] as const;
export type TicketStatus = (typeof ticketStatuses)[number];

export const supportTicketSchema = z.object({
  id: idSchema,
  userId: idSchema.nullable(),
  /** Where someone who wrote while signed out can be reached. */
  mobile: z.string().nullable(),
  language: languageSchema,
  message: z.string(),
  status: z.enum(ticketStatuses),
  answers: z.array(z.object({ text: z.string(), answeredAt: instantSchema })),
  createdAt: instantSchema,
});
export type SupportTicket = z.infer<typeof supportTicketSchema>;
export const supportTickets = defineCollection('supportTickets', supportTicketSchema);
