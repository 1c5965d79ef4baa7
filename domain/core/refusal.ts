import { z } from 'zod';

/** The key of a translated message, such as `giving:error.amountTooLarge`. */
export type MessageKey = `${string}:error.${string}`;

export const isMessageKey = (text: unknown): text is MessageKey =>
  typeof text === 'string' && /^\w+:error\.[\w.]+$/.test(text);

/** What travels with a refusal from the server to the app, which words it in the user's language. */
export const refusalDetailsSchema = z.object({
  reason: z.custom<MessageKey>(isMessageKey),
  values: z.record(z.string(), z.union([z.string(), z.number()])).default({}),
});
export type RefusalDetails = z.infer<typeof refusalDetailsSchema>;

/** These are the callable protocol's own status names. */
export const refusalKindSchema = z.enum([
  'invalid-argument',
  'unauthenticated',
  'permission-denied',
  'not-found',
  'already-exists',
  'failed-precondition',
  'resource-exhausted',
  'unimplemented',
  'unavailable',
]);
export type RefusalKind = z.infer<typeof refusalKindSchema>;

/** An expected "no", with a cause that a devotee can be told. */
export class Refusal extends Error {
  readonly kind: RefusalKind;
  readonly reason: MessageKey;
  readonly values: RefusalDetails['values'];

  constructor(kind: RefusalKind, reason: MessageKey, values: RefusalDetails['values'] = {}) {
    super(reason);
    this.name = 'Refusal';
    this.kind = kind;
    this.reason = reason;
    this.values = values;
  }
}
