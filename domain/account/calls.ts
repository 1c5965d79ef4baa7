import { z } from 'zod';

import { defineCalls } from '../core/calls';
import { idSchema } from '../core/collections';
import { languageSchema } from '../core/languages';
import { deviceTokenSchema } from './deviceToken';
import { mobileSchema } from './mobile';
import { MESSAGE_MAX } from './supportTicket';

const { token, platform } = deviceTokenSchema.shape;
const nothing = z.object({});

export const ticketRequestSchema = z.strictObject({
  /** Chosen by the form, so that a repeated request makes one ticket. */
  ticketId: idSchema,
  message: z
    .string()
    .trim()
    .min(1, 'account:error.messageEmpty')
    .max(MESSAGE_MAX, 'account:error.messageTooLong'),
  mobile: mobileSchema.nullable(),
  language: languageSchema,
});
export type TicketRequest = z.output<typeof ticketRequestSchema>;

export const accountCalls = defineCalls('account', {
  contactSupport: { input: ticketRequestSchema, output: nothing },
  registerDevice: { input: z.strictObject({ token, platform }), output: nothing },
  /** Holding the token is proof enough, so a phone that signed out offline can do this later. */
  releaseDevice: { input: z.strictObject({ token }), output: nothing },
  deleteAccount: { input: z.strictObject({}), output: nothing },
});
