import type { z } from 'zod';

export const REGION = 'asia-south1';

export type Actions = Record<string, { input: z.ZodType; output: z.ZodType }>;

/** One callable function. Its request is `{ action, input }`, and both ends check by these schemas. */
export interface Calls<Defined extends Actions = Actions> {
  name: string;
  actions: Defined;
}

export function defineCalls<Defined extends Actions>(
  name: string,
  actions: Defined,
): Calls<Defined> {
  return { name, actions };
}
