import { z } from 'zod';

import type { Actions, Calls } from '@domain/core/calls';

import type { Caller } from './caller';
import type { Context } from './context';
import type { Resources } from './feature';
import { badRequest, parseInput } from './refusals';

export type OutputOf<Contract extends Calls, Action extends keyof Contract['actions']> = z.input<
  Contract['actions'][Action]['output']
>;

type Handler<Input, Output> = (context: Context, input: Input, caller: Caller) => Promise<Output>;

export type Handlers<Defined extends Actions> = {
  [Action in keyof Defined]: Handler<
    z.output<Defined[Action]['input']>,
    z.input<Defined[Action]['output']>
  >;
};

export interface ServedCalls {
  contract: Calls;
  resources?: Resources;
  answer: Handler<unknown, unknown>;
}

const requestSchema = z.strictObject({ action: z.string(), input: z.unknown() });

/** A handler sees only checked input, and nothing leaves it that the contract does not name. */
export function serveCalls<Defined extends Actions>(
  contract: Calls<Defined>,
  handlers: NoInfer<Handlers<Defined>>,
  resources?: Resources,
): ServedCalls {
  const actions = new Map(Object.entries(contract.actions));
  return {
    contract,
    resources,
    async answer(context, request, caller) {
      const { action, input } = parseInput(requestSchema, request);
      const schemas = actions.get(action);
      if (!schemas) throw badRequest('action');
      const handle = handlers[action] as Handler<unknown, unknown>;
      return schemas.output.parse(await handle(context, parseInput(schemas.input, input), caller));
    },
  };
}
