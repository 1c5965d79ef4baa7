import { z } from 'zod';

import { defineCollection } from '@domain/core/collections';
import { defineQuery } from '@domain/core/queryShape';
import { HOUR, MINUTE } from '@domain/core/time';
import { publicFileUrl } from '@domain/storage/keys';

import { connectToStack } from '../../dev/connect';
import { requireTrustAdmin } from '../../functions/src/core/caller';
import { deleteRows, newId, setRows } from '../../functions/src/core/documents';
import { eachPage } from '../../functions/src/core/queries';
import { spend } from '../../functions/src/core/rateLimits';
import { upsertRows } from '../../operator/imports';
import { testBackend } from '../support/backend';
import { makeAdmin } from '../support/makers';
import { countOutcomes, outcome } from '../support/outcomes';

const { context, dump, reset } = testBackend();
const { db, clock } = context;
const things = defineCollection('things', z.object({ id: z.string(), rank: z.int() }));
const someThings = (length) =>
  Array.from({ length }, (_, index) => ({ id: `t${index}`, rank: index % 3 }));

beforeEach(reset);

test('a limit slides with the clock, and forgets the uses that have left it', async () => {
  const take = () => outcome(spend(context, [{ name: 'pair', max: 2, per: HOUR }, 'asha']));
  const outcomes = [];
  for (const minutes of [0, 40, 19, 1, 39, 1]) {
    clock.advance(minutes * MINUTE);
    outcomes.push((await take()) === 'ok');
  }
  expect(outcomes).toEqual([true, true, false, true, false, true]);
  expect(Object.values(await dump())[0].uses).toHaveLength(2);
});

test('a call that one limit refuses takes nothing from another', async () => {
  const tight = [{ name: 'tight', max: 1, per: HOUR }, 'asha'];
  const wide = [{ name: 'wide', max: 10, per: HOUR }, 'asha'];
  expect(await countOutcomes(8, () => spend(context, tight, wide))).toMatchObject({ ok: 1 });
  expect(await countOutcomes(12, () => spend(context, wide))).toMatchObject({ ok: 9 });
});

test('paging meets every row once, also among equals and while rows are deleted', async () => {
  await setRows(db, things, someThings(20));
  const seen = [];
  for await (const page of eachPage(
    db,
    defineQuery(things, { orderBy: [['rank', 'asc']] }),
    [],
    5,
  )) {
    seen.push(...page.map((row) => row.id));
    await deleteRows(db, things, seen.slice(-2));
  }
  expect(seen).toHaveLength(20);
  expect(new Set(seen).size).toBe(20);
});

test('an import writes only what differs, and nothing if a row is bad', async () => {
  expect(await upsertRows(db, things, someThings(3))).toEqual({
    added: 3,
    changed: 0,
    unchanged: 0,
  });
  const next = someThings(4).with(0, { id: 't0', rank: 9 });
  await expect(upsertRows(db, things, [...next, { id: 'bad', rank: 0.5 }])).rejects.toThrow();
  expect(await upsertRows(db, things, next)).toEqual({ added: 1, changed: 1, unchanged: 2 });
});

test("an admin's rights reach only their own trust and role, and end with their account", async () => {
  const editor = await makeAdmin(context, 'here', 'editor');
  const leaving = await makeAdmin(context, 'here', 'owner', { deleting: true });
  const attempt = (user, ...wanted) =>
    outcome(requireTrustAdmin(context, { uid: user?.id }, ...wanted));
  expect(await attempt(editor, 'here')).toBe('ok');
  expect(await attempt(editor, 'here', 'owner')).toBe('notAllowed');
  expect(await attempt(editor, 'elsewhere')).toBe('notAllowed');
  expect(await attempt(leaving, 'here')).toBe('signInNeeded');
  expect(await attempt(null, 'here')).toBe('signInNeeded');
});

test('the address of a public key leads to its file, and that of a private key is refused', async () => {
  const { media, settings } = connectToStack();
  const name = `${newId()}.txt`;
  const get = (key) => fetch(publicFileUrl(settings.functionsUrl, key));
  for (const folder of ['photos', 'receipts']) {
    await media.upload(
      { bytes: Buffer.from(folder), contentType: 'text/plain' },
      `${folder}/${name}`,
    );
  }
  expect(await (await get(`photos/${name}`)).text()).toBe('photos');
  for (const key of [`receipts/${name}`, `photos/../receipts/${name}`, '']) {
    expect((await get(key)).status).toBe(403);
  }
});
