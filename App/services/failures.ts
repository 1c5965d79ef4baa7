import { Refusal } from '@domain/core/refusal';

const UNREACHABLE = 'common:error.unreachable';

export const unreachable = (): Refusal => new Refusal('unavailable', UNREACHABLE);

/** True when no answer came, so the request may or may not have reached the server. */
export const isUnreachable = (error: unknown): boolean =>
  error instanceof Refusal && error.reason === UNREACHABLE;

/** Firebase and Expo both name a failure in its `code`. */
export const codeOf = (error: unknown): unknown =>
  error instanceof Error && 'code' in error ? error.code : undefined;
