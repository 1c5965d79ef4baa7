import type { z } from 'zod';

import type { Actions, Calls } from '@domain/core/calls';
import { Refusal, refusalDetailsSchema, refusalKindSchema } from '@domain/core/refusal';

import { currentStack } from '../../dev/stack';
import type { Context } from '../../functions/src/core/context';

export const functionUrl = (name: string): string => `${currentStack().functionsUrl}/${name}`;

async function postJson(url: string, body: unknown, idToken?: string) {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify(body),
  });
  return JSON.parse(await response.text());
}

/** Signs in to the Auth emulator as the app does, and gives the ID token. */
export async function exchangeToken(customToken: string): Promise<string> {
  const emulator = `http://${currentStack().env.FIREBASE_AUTH_EMULATOR_HOST}`;
  const url = `${emulator}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=any`;
  return (await postJson(url, { token: customToken, returnSecureToken: true })).idToken;
}

export const idTokenOf = async ({ auth }: Context, uid: string): Promise<string> =>
  exchangeToken(await auth.createCustomToken(uid));

/** Calls the running stack's function. A "no" rejects with its Refusal. */
export async function callOverHttp<Defined extends Actions, Action extends keyof Defined>(
  contract: Calls<Defined>,
  action: Action,
  input: z.input<Defined[Action]['input']>,
  idToken?: string,
): Promise<z.output<Defined[Action]['output']>> {
  const data = { action, input };
  const { result, error } = await postJson(functionUrl(contract.name), { data }, idToken);
  if (!error) return result;
  if (!error.details) throw new Error(`${contract.name} failed: ${JSON.stringify(error)}`);
  const kind = refusalKindSchema.parse(error.status.toLowerCase().replace('_', '-'));
  const { reason, values } = refusalDetailsSchema.parse(error.details);
  throw new Refusal(kind, reason, values);
}
