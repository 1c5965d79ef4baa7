import { setTimeout } from 'node:timers/promises';

import { beforeEach, describe, expect, test } from '@jest/globals';

import { formatUserCode } from '@domain/account/userCode';
import { adminCalls } from '@domain/admin/calls';
import { linksOfPlace, ownPhotos, ownPosts } from '@domain/admin/queries';
import { photos } from '@domain/places/photo';
import { places } from '@domain/places/place';
import { copiedFromPlace, posts } from '@domain/places/post';

import { knownTrusts } from '../../dev/seed/knownTrusts';
import { seedRegistrations } from '../../dev/seed/registrations';
import { getRow, setRow, setRows, updateRow } from '../../functions/src/core/documents';
import { allRows } from '../../functions/src/core/queries';
import { findUserByMobile } from '../../functions/src/features/account/users';
import { eraseAdminLinks } from '../../functions/src/features/admin/erase';
import { savePost } from '../../functions/src/features/admin/posts';
import { withTrust } from '../../functions/src/features/admin/withTrust';
import { testBackend } from '../support/backend';
import { makeAdmin, makeTrust, makeUser } from '../support/makers';
import { operate } from '../support/operator';

const { context, call, dump, reset } = testBackend();
const { db } = context;
const pending = knownTrusts.pending.place;
const APPLICANT = '+919000000005';

const trusts = (...args) => operate(context, 'trusts', ...args);
const stored = ({ id }) => getRow(db, places, id);

let place, owner;
beforeEach(async () => {
  await reset();
  ({ place } = await makeTrust(context));
  [owner] = await Promise.all([
    makeAdmin(context, place.id),
    setRow(db, places, pending),
    seedRegistrations(context),
  ]);
});

describe('a pending trust', () => {
  test('is listed first, and shown with its applicant and its neighbours', async () => {
    await setRow(db, places, knownTrusts.mandir80G.place);
    const listed = (await trusts('list', '--limit', '1')).output.split('\n');
    expect(listed.slice(1)).toEqual([
      expect.stringContaining(pending.id),
      expect.stringContaining('more'),
    ]);
    expect((await trusts('list', '--status', 'approved')).output).not.toContain(pending.id);
    expect((await trusts('list', '--pincode', '194 101')).output.split('\n')).toHaveLength(2);

    const { output } = await trusts('show', pending.id);
    expect(output).toContain('Nemichand Jain, +91 90000 00005');
    expect(output).toContain(knownTrusts.mandir80G.place.name);
  });

  test('on approval gets as its owner an applicant who never signed in', async () => {
    expect((await trusts('approve', pending.id)).output).toContain('off until it has a vendor id');
    const applicant = await findUserByMobile(context, APPLICANT);
    expect(applicant).toMatchObject({ displayName: 'Nemichand Jain', language: 'hi' });
    expect(await allRows(db, linksOfPlace, [pending.id])).toMatchObject([
      { userId: applicant.id, role: 'owner' },
    ]);
    expect(await stored(pending)).toEqual({ ...pending, status: 'approved' });
    expect(await dump()).not.toHaveProperty([`registrations/${pending.id}`]);
  });

  test("on approval keeps the applicant's own account, and starts donations if it can", async () => {
    const applicant = await makeUser(context, { authSubject: APPLICANT });
    await trusts('vendor', pending.id, 'acc_7');
    expect((await trusts('approve', pending.id)).output).toContain('Donations are on.');
    expect(await findUserByMobile(context, APPLICANT)).toEqual(applicant);
    expect(await allRows(db, linksOfPlace, [pending.id])).toMatchObject([{ userId: applicant.id }]);
  });

  test('on rejection leaves nothing behind', async () => {
    expect((await trusts('reject', pending.id)).output).toContain('+91 90000 00005');
    expect(JSON.stringify(await dump())).not.toMatch(/pratiksha|9000000005/i);
  });
});

test('a command that does not fit names the cause and changes nothing', async () => {
  const devotee = await makeUser(context);
  const before = await dump();
  for (const [cause, ...args] of [
    ['No trust has the id', 'approve', 'no/such'],
    ['Only a pending trust is approved', 'approve', place.id],
    ['Only a pending trust is rejected', 'reject', place.id],
    ['Approve or reject it', 'restore', pending.id],
    ['Approve or reject it', 'suspend', pending.id],
    ['Approve it first', 'link', pending.id, devotee.authSubject, '--role', 'owner'],
    ['has no account', 'link', place.id, '9876500000', '--role', 'owner'],
    ['neither a mobile number nor a user code', 'link', place.id, 'Asha', '--role', 'owner'],
    ['is not an admin', 'unlink', place.id, devotee.authSubject],
    ['Give either the vendor id or --none', 'vendor', place.id],
    ['no spaces', 'vendor', place.id, 'acc 7'],
    ['too many arguments', '80g', place.id, 'Exempt', 'under', '80G'],
  ]) {
    expect(await trusts(...args)).toMatchObject({
      exitCode: 1,
      errors: expect.stringContaining(cause),
    });
  }
  expect(await dump()).toEqual(before);
});

test('donations need a vendor id, which the place does not hold, and an owner', async () => {
  const accepts = async () => (await stored(place)).acceptsDonations;
  await trusts('vendor', place.id, '--none');
  expect(await accepts()).toBe(false);
  await trusts('vendor', place.id, 'acc_7');
  expect(await accepts()).toBe(true);
  expect(JSON.stringify((await dump())[`places/${place.id}`])).not.toContain('acc_7');

  const next = await makeAdmin(context, place.id, 'editor');
  expect((await trusts('unlink', place.id, owner.authSubject)).output).toContain(
    'until it has an owner',
  );
  expect(await accepts()).toBe(false);
  await trusts('link', place.id, formatUserCode(next.userCode), '--role', 'owner');
  expect(await accepts()).toBe(true);
});

test('80G is set with its text, and cleared', async () => {
  await trusts('80g', place.id, '--none');
  expect(await stored(place)).toMatchObject({ is80G: false, reg80GText: null });
  await trusts('80G', place.id, 'Exempt under 80G, URN X1.');
  expect(await stored(place)).toMatchObject({
    is80G: true,
    reg80GText: 'Exempt under 80G, URN X1.',
  });
});

test("erasing a user removes their links and registrations, and the last owner's ends donations", async () => {
  const second = await makeAdmin(context, place.id, 'owner', { authSubject: APPLICANT });
  await eraseAdminLinks(context, owner.id);
  expect(await stored(place)).toEqual(place);
  await eraseAdminLinks(context, second.id);
  await eraseAdminLinks(context, second.id);
  expect(await stored(place)).toEqual({ ...place, acceptsDonations: false });
  expect(Object.keys(await dump()).join()).not.toMatch(/trustAdmins|pratiksha/);
});

describe('the visible flags', () => {
  const draft = { kind: 'news', title: 'News', body: 'Text', startsAt: null, endsAt: null };
  const write = (id) => call(adminCalls, 'savePost', { placeId: place.id, id, draft }, owner.id);
  async function flags() {
    const rows = await Promise.all(
      [ownPosts, ownPhotos].map((query) => allRows(db, query, [place.id])),
    );
    return [...new Set(rows.flat().map((row) => row.visible))];
  }

  test('follow the status on every page of posts and photos', async () => {
    const placeId = place.id;
    const post = { ...draft, ...copiedFromPlace(place), placeId, publishedAt: 0, overAt: null };
    await setRows(
      db,
      posts,
      Array.from({ length: 210 }, (_, n) => ({ ...post, id: `p${n}` })),
    );
    const picture = { storageKey: 'photos/a/b.jpg', width: 1, height: 1, blurhash: '' };
    await setRow(db, photos, { ...picture, id: 'photo', placeId, createdAt: 0, visible: true });

    await trusts('suspend', place.id);
    expect(await flags()).toEqual([false]);
    await trusts('restore', place.id);
    expect(await flags()).toEqual([true]);
    expect(await stored(place)).toEqual(place);
  });

  test('are finished by a second run, if the first stopped half-way', async () => {
    await write('post');
    await updateRow(db, places, place.id, { status: 'suspended' });
    await trusts('suspend', place.id);
    expect(await flags()).toEqual([false]);
  });

  test.each([
    ['suspend', 'approved', false],
    ['restore', 'suspended', true],
  ])(
    'hold for a post that had read the trust just before a %s',
    async (command, status, visible) => {
      await updateRow(db, places, place.id, { status });
      let changing;
      await withTrust(context, place.id, async (trust) => {
        changing ??= trusts(command, place.id);
        await Promise.race([changing, setTimeout(500)]);
        await savePost(trust, 'post', draft, 0);
      });
      await changing;
      expect(await flags()).toEqual([visible]);
    },
  );
});
