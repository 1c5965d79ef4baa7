import { z } from 'zod';

import { product } from '../../functions/src/backend';
import { wordRefusal } from '../../operator/refusalWords';
import { testBackend } from '../support/backend';
import { callOverHttp } from '../support/http';
import { makeUser } from '../support/makers';

const { context, call, dump } = testBackend();

const oversized = {
  string: ['a'.repeat(100_000), '1'.repeat(100_000)],
  number: [1e18, -1e18],
  integer: [1e18, -1e18],
  array: [Array(2000).fill('a')],
};

/** Each bad value that can stand at, or anywhere within, this part of an input's JSON Schema. */
function* badValues(shape, path = []) {
  const branches = shape.anyOf ?? shape.oneOf;
  if (branches) {
    for (const branch of branches) yield* badValues(branch, path);
    return;
  }
  const [type] = [shape.type].flat();
  if (type === 'null') return;
  yield { path, fault: 'mistyped', value: type === 'object' ? 'text' : { a: 1 } };
  for (const value of oversized[type] ?? []) yield { path, fault: 'oversized', value };
  if (shape.items) {
    for (const bad of badValues(shape.items, [...path, 0])) yield { ...bad, value: [bad.value] };
  }
  if (!shape.properties) return;

  const fields = Object.entries(shape.properties);
  const tags = Object.fromEntries(
    fields.map(([name, field]) => [name, field.const ?? field.enum?.[0]]),
  );
  if (path.length === 0) yield { path, fault: 'unknown field', value: { ...tags, surplus: 1 } };
  for (const [name, field] of fields) {
    const missing = shape.required?.includes(name)
      ? [{ path: [...path, name], fault: 'missing' }]
      : [];
    for (const bad of [...missing, ...badValues(field, [...path, name])]) {
      yield { ...bad, value: { ...tags, [name]: bad.value } };
    }
  }
}

const actions = product.calls.flatMap(({ contract }) =>
  Object.keys(contract.actions).map((action) => [contract.name, action, contract]),
);

let user;
beforeAll(async () => {
  user = await makeUser(context);
});

test.each(actions)(
  '%s.%s refuses each bad field in plain words, and writes nothing',
  async (_, action, contract) => {
    const { input } = contract.actions[action];
    const before = await dump();
    const overlooked = [];

    for (const { path, fault, value } of badValues(
      z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' }),
    )) {
      // The other fields are missing too, so a refusal alone would not show that this one was seen.
      const field = path.join('.');
      const isSeen = input
        .safeParse(value)
        .error?.issues.some((issue) =>
          issue.code === 'invalid_union'
            ? field.startsWith(issue.path.join('.'))
            : field === issue.path.join('.'),
        );
      if (!isSeen) overlooked.push(`${field}: ${fault}`);

      const refusal = await call(contract, action, value, user.id).catch((error) => error);
      const isWorded =
        refusal.kind === 'invalid-argument' && !/:error\.|{{/.test(await wordRefusal(refusal));
      if (!isWorded) overlooked.push(`${field}: ${fault} gave ${refusal}`);
    }

    expect(overlooked).toEqual([]);
    expect(await dump()).toEqual(before);
    expect([...context.media.keys(), ...context.sms.inbox(), ...context.gateway.orders()]).toEqual(
      [],
    );
  },
);

test.each(product.calls.map(({ contract }) => [contract.name, contract]))(
  'the deployed %s refuses an action that it does not have',
  async (_, contract) => {
    await expect(callOverHttp(contract, 'constructor', {})).rejects.toMatchObject({
      kind: 'invalid-argument',
      values: { field: 'action' },
    });
  },
);
