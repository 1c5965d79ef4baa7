import { beforeEach, describe, expect, test } from '@jest/globals';

import { adminCalls } from '@domain/admin/calls';
import { typedDetailsOf } from '@domain/admin/trustDetails';
import { DAY, HOUR } from '@domain/core/time';
import { donationCategories } from '@domain/places/donationCategory';
import { facilities, MAX_FACILITIES } from '@domain/places/facility';
import { photos } from '@domain/places/photo';
import { places } from '@domain/places/place';
import { posts } from '@domain/places/post';

import { getRow, setRow, setRows } from '../../functions/src/core/documents';
import { testBackend } from '../support/backend';
import { makeAdmin, makeTrust, makeUser } from '../support/makers';
import { operate } from '../support/operator';
import { outcome } from '../support/outcomes';

const { context, call, dump, reset } = testBackend();
const { db, clock } = context;
const notice = { kind: 'notice', title: 'Darshan', body: 'From 6.', startsAt: null, endsAt: null };

let place, owner, editor;
beforeEach(async () => {
  await reset();
  ({ place } = await makeTrust(context));
  [owner, editor] = await Promise.all([
    makeAdmin(context, place.id),
    makeAdmin(context, place.id, 'editor'),
  ]);
});

const change = (action, input, uid = editor.id) =>
  call(adminCalls, action, { placeId: place.id, ...input }, uid);
const editPage = (changes, uid) =>
  change('editPage', { details: { ...typedDetailsOf(place), ...changes } }, uid);
const content = async () =>
  Object.entries(await dump()).filter(([path]) => !path.startsWith('rateLimits/'));

const everyAction = () => ({
  editPage: { details: typedDetailsOf(place) },
  savePost: { id: 'row', draft: notice },
  removePost: { id: 'row' },
  addPhoto: { storageKey: `photos/${place.id}/a.jpg` },
  removePhoto: { id: 'row' },
  chooseHeaderPhoto: { id: 'row' },
  addFacility: { id: 'row', label: 'Parking' },
  removeFacility: { id: 'row' },
  saveCategory: { id: 'row', name: 'Jivdaya', active: true },
});

describe('access', () => {
  test('every action is refused to all but the admins, and at once to a removed one', async () => {
    expect(Object.keys(everyAction())).toEqual(Object.keys(adminCalls.actions));
    const devotee = await makeUser(context);
    const otherAdmin = await makeAdmin(context, (await makeTrust(context)).place.id);
    await change('savePost', { id: 'row', draft: notice });
    await operate(context, 'trusts', 'unlink', place.id, editor.authSubject);
    const before = await dump();

    for (const [action, input] of Object.entries(everyAction())) {
      expect(await outcome(change(action, input, null))).toBe('signInNeeded');
      for (const { id } of [devotee, otherAdmin, editor]) {
        expect(await outcome(change(action, input, id))).toBe('notAllowed');
      }
    }
    expect(await dump()).toEqual(before);
  });

  test("an admin cannot reach another trust's rows by their ids", async () => {
    const placeId = (await makeTrust(context)).place.id;
    const other = await makeAdmin(context, placeId);
    for (const action of ['savePost', 'addFacility', 'saveCategory']) {
      await change(action, { ...everyAction()[action], placeId }, other.id);
    }
    const picture = { storageKey: `photos/${placeId}/a.jpg`, width: 1, height: 1, blurhash: '' };
    await setRow(db, photos, { ...picture, id: 'row', placeId, createdAt: 0, visible: true });
    const before = await content();

    for (const [action, input] of Object.entries(everyAction()).filter(([, { id }]) => id)) {
      expect(await outcome(change(action, input))).toBe('notAllowed');
    }
    expect(await content()).toEqual(before);
  });

  test('a suspended trust can mend its hidden posts, but not the page that still opens', async () => {
    await operate(context, 'trusts', 'suspend', place.id);
    await change('savePost', { id: 'row', draft: notice });
    expect(await getRow(db, posts, 'row')).toMatchObject({ visible: false });
    for (const action of ['editPage', 'chooseHeaderPhoto', 'addFacility', 'saveCategory']) {
      expect(await outcome(change(action, everyAction()[action]))).toBe('suspended');
    }
  });
});

describe('the page', () => {
  test("an owner's new name and pin reach its posts, and the operator's fields stay", async () => {
    await change('savePost', { id: 'row', draft: notice });
    await editPage({ name: 'Naya Mandir', position: '34.2, 77.6' }, owner.id);
    const pin = { lat: 34.2, lon: 77.6 };
    expect(await getRow(db, places, place.id)).toEqual({ ...place, ...pin, name: 'Naya Mandir' });
    expect(await getRow(db, posts, 'row')).toMatchObject({ ...pin, placeName: 'Naya Mandir' });
  });

  test('an editor changes all but the name', async () => {
    await editPage({ description: 'Built in 1890.' });
    expect(await getRow(db, places, place.id)).toEqual({ ...place, description: 'Built in 1890.' });
    expect(await outcome(editPage({ name: 'Naya Mandir' }))).toBe('ownerRenames');
  });

  test("not even an owner sets what is the operator's", async () => {
    for (const field of ['status', 'acceptsDonations', 'is80G', 'reg80GText', 'gatewayVendorId']) {
      expect(await outcome(editPage({ [field]: true }, owner.id))).toBe('badRequest');
    }
  });
});

describe('a post', () => {
  const startsAt = Date.parse('2027-04-19T09:00+05:30');
  const event = { ...notice, kind: 'event', startsAt };
  const save = (draft) => change('savePost', { id: 'row', draft });

  test('keeps its first date through edits, and is removed', async () => {
    const publishedAt = clock.now();
    await save(event);
    const overAt = Date.parse('2027-04-20T00:00+05:30') - 1;
    expect(await getRow(db, posts, 'row')).toMatchObject({ ...event, overAt, visible: true });

    clock.advance(DAY);
    await save({ ...event, kind: 'news' });
    expect(await getRow(db, posts, 'row')).toMatchObject({
      publishedAt,
      startsAt: null,
      overAt: null,
    });

    await change('removePost', { id: 'row' });
    await change('removePost', { id: 'row' });
    expect(await getRow(db, posts, 'row')).toBeNull();
  });

  test('is refused with the cause', async () => {
    for (const [changes, reason] of [
      [{ title: ' ' }, 'title'],
      [{ body: 'क'.repeat(5001) }, 'body'],
      [{ startsAt: null }, 'eventStart'],
      [{ endsAt: startsAt - HOUR }, 'eventEnd'],
      [{ startsAt: 9e15 }, 'eventDate'],
    ]) {
      expect(await outcome(save({ ...event, ...changes }))).toBe(reason);
    }
  });
});

test('a category is added, renamed and closed, but not listed twice', async () => {
  const category = { id: 'row', name: 'Jivdaya', active: true };
  await change('saveCategory', category);
  await change('saveCategory', { ...category, name: ' Jiv  Daya', active: false });
  expect(await getRow(db, donationCategories, 'row')).toMatchObject({
    name: 'Jiv Daya',
    active: false,
  });
  const twin = change('saveCategory', { ...category, id: 'twin', name: 'bhojan' });
  expect(await outcome(twin)).toBe('alreadyListed');
});

test('facilities stop at what one page shows', async () => {
  const listed = Array.from({ length: MAX_FACILITIES }, (_, n) => ({
    id: `f${n}`,
    placeId: place.id,
    label: `Hall ${n}`,
  }));
  await setRows(db, facilities, listed);
  const add = () => outcome(change('addFacility', { id: 'row', label: 'Parking' }));
  expect(await add()).toBe('listFull');
  await change('removeFacility', { id: 'f0' });
  expect(await add()).toBe('ok');
});
