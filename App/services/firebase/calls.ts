import { FunctionsError, httpsCallable } from 'firebase/functions';
import timeLimit, { TimeoutError } from 'p-timeout';
import type { z } from 'zod';

import type { Actions, Calls } from '@domain/core/calls';
import { Refusal, refusalDetailsSchema, refusalKindSchema } from '@domain/core/refusal';
import { SECOND } from '@domain/core/time';

import { useConnection } from '@/state/connectionStore';

import { unreachable } from '../failures';
import { cloud } from '../outside';

// The SDK reports a dropped connection as "internal", just as it does a crash.
const unanswered = new Set(['internal', 'deadline-exceeded', 'unavailable']);

function explain(error: unknown): unknown {
  if (error instanceof TimeoutError) return unreachable();
  if (!(error instanceof FunctionsError)) return error;
  const code = error.code.replace('functions/', '');
  const details = refusalDetailsSchema.safeParse(error.details).data;
  if (!details) return unanswered.has(code) ? unreachable() : error;
  const kind = refusalKindSchema.catch('unavailable').parse(code);
  return new Refusal(kind, details.reason, details.values);
}

export async function callServer<Defined extends Actions, Action extends keyof Defined & string>(
  calls: Calls<Defined>,
  action: Action,
  input: z.input<Defined[Action]['input']>,
  timeout = 30 * SECOND,
): Promise<z.output<Defined[Action]['output']>> {
  if (!useConnection.getState().hasNetwork) throw unreachable();
  try {
    const call = httpsCallable(cloud().functions, calls.name, { timeout });
    // The SDK's own limit starts only after it has refreshed the sign-in token.
    const { data } = await timeLimit(call({ action, input }), timeout);
    return calls.actions[action]?.output.parse(data) as z.output<Defined[Action]['output']>;
  } catch (error) {
    throw explain(error);
  }
}

export const functionAddress = (name: string): string => `${cloud().functionsAddress}/${name}`;
