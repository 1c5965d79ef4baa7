import type { z } from 'zod';

import { isMessageKey, Refusal, type MessageKey } from '@domain/core/refusal';

export const badRequest = (field: string, reason: MessageKey = 'common:error.badRequest') =>
  new Refusal('invalid-argument', reason, { field });

export const signInNeeded = () => new Refusal('unauthenticated', 'common:error.signInNeeded');

export const notAllowed = () => new Refusal('permission-denied', 'common:error.notAllowed');

/** Checks what a client sent, or refuses it naming the first bad field. */
export function parseInput<Value>(schema: z.ZodType<Value>, sent: unknown): Value {
  const parsed = schema.safeParse(sent);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const field = issue?.path.join('.') || 'input';
  throw isMessageKey(issue?.message) ? badRequest(field, issue.message) : badRequest(field);
}
