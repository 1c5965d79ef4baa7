import { readFileSync } from 'node:fs';

import { ads, statusAt } from '@domain/ads/ad';
import { adCalls } from '@domain/ads/calls';
import { adPermits } from '@domain/ads/permit';
import { DAY } from '@domain/core/time';

import { getRow, setRow, updateRow } from '../../functions/src/core/documents';
import { receivePicture } from '../../functions/src/features/uploads/receivePicture';
import { testBackend } from '../support/backend';
import { makeUser } from '../support/makers';
import { operate } from '../support/operator';

const { context, call, runJobs, reset } = testBackend();
const { db, clock } = context;
const adId = 'tiffin';
const stored = () => getRow(db, ads, adId);
const listed = async (...command) => (await operate(context, 'ads', ...command)).output;
const reference = async (command = 'list') => (await listed(command)).split('\n')[0];
const upload = async ({ id }) =>
  (
    await receivePicture(
      context,
      { uid: id, address: id },
      { of: 'ad' },
      readFileSync('assets/splash.png'),
    )
  ).storageKey;
let poster;

beforeEach(async () => {
  await reset();
  poster = await makeUser(context, { language: 'gu' });
  await setRow(db, ads, {
    id: adId,
    userId: poster.id,
    title: 'Tiffin',
    body: 'Before sunset',
    category: 'food',
    city: 'Jaipur, Rajasthan',
    contact: 'a@example.com',
    status: 'pending',
    submittedAt: clock.now(),
  });
});

test('an approval is pushed, and lasts 30 days whether or not the sweep has run', async () => {
  clock.advance(3 * DAY);
  await listed('approve', await reference());
  expect(await context.push.sent(poster.id)).toMatchObject([
    { title: 'તમારી જાહેરાત મંજૂર થઈ', link: 'my-ads' },
  ]);

  clock.advance(30 * DAY - 1);
  await runJobs();
  expect(statusAt(await stored(), clock.now())).toBe('approved');
  clock.advance(1);
  expect(statusAt(await stored(), clock.now())).toBe('expired');
  await runJobs();
  expect((await stored()).status).toBe('expired');
});

test('a user is permitted 30 submissions a day', async () => {
  const permit = (id) => call(adCalls, 'permit', { adId: id }, poster.id);
  for (let count = 1; count <= 30; count++) await permit(`ad-${count}`);
  await expect(permit('ad-31')).rejects.toMatchObject({ kind: 'resource-exhausted' });
  expect(await getRow(db, adPermits, poster.id)).toMatchObject({ adId: 'ad-30' });
  clock.advance(DAY);
  await permit('ad-31');
  expect(await getRow(db, adPermits, poster.id)).toMatchObject({ adId: 'ad-31' });
});

test('a verdict does not land on an edit that the operator has not seen', async () => {
  const seen = await reference();
  await updateRow(db, ads, adId, { body: 'Something else' });
  expect(await operate(context, 'ads', 'approve', seen)).toMatchObject({
    exitCode: 1,
    errors: expect.stringContaining('edited'),
  });
  expect((await stored()).status).toBe('pending');
});

test('a reader counts once, and dismissing a report gives the ad no more time', async () => {
  await listed('approve', await reference());
  const { expiresAt } = await stored();
  await call(adCalls, 'report', { adId, cause: 'offensive' });
  await call(adCalls, 'report', { adId, cause: 'misleading' });
  expect(await listed('reports')).toContain('Reported as misleading\n');

  clock.advance(DAY);
  await listed('approve', await reference('reports'));
  expect(await listed('reports')).toBe('0 reported.');
  expect((await stored()).expiresAt).toBe(expiresAt);
});

test('a new image sends the ad back for review, and leaves with it', async () => {
  await listed('approve', await reference());
  const imageKey = await upload(poster);
  await call(adCalls, 'setImage', { adId, imageKey }, poster.id);
  await call(adCalls, 'setImage', { adId, imageKey }, poster.id);
  expect(await stored()).toMatchObject({ status: 'pending', image: { storageKey: imageKey } });

  await call(adCalls, 'remove', { adId }, poster.id);
  expect(await stored()).toBeNull();
  expect(await context.media.keys()).toEqual([]);
});

test("nobody touches another's ad, or takes another's upload", async () => {
  const stranger = await makeUser(context);
  const imageKey = await upload(stranger);
  const denied = { kind: 'permission-denied' };
  await expect(call(adCalls, 'setImage', { adId, imageKey }, stranger.id)).rejects.toMatchObject(
    denied,
  );
  await expect(call(adCalls, 'remove', { adId }, stranger.id)).rejects.toMatchObject(denied);
  await expect(call(adCalls, 'setImage', { adId, imageKey }, poster.id)).rejects.toMatchObject({
    kind: 'not-found',
  });
  expect(await stored()).toMatchObject({ image: null });
});
