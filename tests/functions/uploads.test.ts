import { afterAll, beforeEach, describe, expect, test } from '@jest/globals';
import { decode } from 'blurhash';
import sharp from 'sharp';

import { adminCalls } from '@domain/admin/calls';
import { DAY, HOUR } from '@domain/core/time';
import { places } from '@domain/places/place';
import { MAX_UPLOAD_MEGABYTES } from '@domain/storage/uploads';

import { connectToStack } from '../../dev/connect';
import { getRow } from '../../functions/src/core/documents';
import { pictureId } from '../../functions/src/features/uploads/loosePictures';
import { receivePicture } from '../../functions/src/features/uploads/receivePicture';
import { notSetUp } from '../../functions/src/providers/notSetUp';
import { testBackend } from '../support/backend';
import { functionUrl, idTokenOf } from '../support/http';
import { makeAdmin, makeTrust, makeUser } from '../support/makers';
import { blankPicture, phonePhoto } from '../support/pictures';

jest.mock('firebase-functions/logger');

const { context, call, dump, reset, runJobs } = testBackend();
const small = () => blankPicture(40, 30).png().toBuffer();

let placeId, admin;
beforeEach(async () => {
  await reset();
  placeId = (await makeTrust(context)).place.id;
  admin = await makeAdmin(context, placeId, 'editor');
});

const upload = async (bytes, uid = admin.id, target = { of: 'trust', placeId }) =>
  receivePicture(context, { uid, address: '' }, target, await bytes);
const change = (action, input) => call(adminCalls, action, { placeId, ...input }, admin.id);
const header = async () => (await getRow(context.db, places, placeId)).headerPhoto;

async function addPhoto() {
  const picture = await upload(small());
  context.clock.advance(1);
  await change('addPhoto', { storageKey: picture.storageKey });
  return { picture, id: pictureId(picture.storageKey) };
}

describe('an upload', () => {
  test('is stored upright and shrunk, without its location, and with a blurhash of its colour', async () => {
    const sent = await phonePhoto();
    expect(sent.includes('Asha Jain')).toBe(true);
    const picture = await upload(sent);

    expect(picture.storageKey).toMatch(new RegExp(`^photos/${placeId}/[\\w-]+\\.jpg$`));
    const stored = await sharp(context.media.read(picture.storageKey)).metadata();
    expect(stored).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
    expect(picture).toMatchObject({ width: 1200, height: 1600 });
    expect([stored.exif, stored.xmp, stored.iptc, stored.orientation].filter(Boolean)).toEqual([]);
    const [red, green, blue] = decode(picture.blurhash, 3, 3).slice(16);
    expect(Math.hypot(red - 0xc8, green - 0x64, blue - 0x1e)).toBeLessThan(20);
  });

  test('turns what is transparent white', async () => {
    const { storageKey } = await upload(blankPicture(8, 8, '#00000000').webp().toBuffer());
    const pixels = await sharp(context.media.read(storageKey)).raw().toBuffer();
    expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
  });

  test.each([
    ['nothing', () => Buffer.alloc(0), 'notAPicture'],
    ['a PDF', () => Buffer.from('%PDF-1.7\n1 0 obj'), 'notAPicture'],
    [
      'an SVG',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      'notAPicture',
    ],
    ['half a JPEG', async () => (await phonePhoto()).subarray(0, 9000), 'notAPicture'],
    ['too many bytes', () => Buffer.alloc(MAX_UPLOAD_MEGABYTES * 2 ** 20 + 1), 'pictureTooLarge'],
    ['too many pixels', () => blankPicture(4000, 3300).jpeg().toBuffer(), 'pictureTooLarge'],
    [
      'a large progressive JPEG',
      () => blankPicture(2600, 2000).jpeg({ progressive: true }).toBuffer(),
      'pictureTooLarge',
    ],
    ['an endless strip', () => blankPicture(50_000, 2).png().toBuffer(), 'pictureTooLarge'],
  ])('of %s is refused, and leaves nothing', async (_, bytes, reason) => {
    await expect(upload(bytes())).rejects.toMatchObject({ reason: `admin:error.${reason}` });
    expect(context.media.keys()).toEqual([]);
  });

  test("is taken only from a signed-in user, and for a trust only from that trust's admin", async () => {
    const other = await makeAdmin(context, (await makeTrust(context)).place.id);
    const leaving = await makeAdmin(context, placeId, 'owner', { deleting: true });
    await expect(upload(small(), other.id)).rejects.toMatchObject({ kind: 'permission-denied' });
    await expect(upload(small(), leaving.id)).rejects.toMatchObject({ kind: 'unauthenticated' });
    await expect(upload(small(), null, { of: 'ad' })).rejects.toMatchObject({
      kind: 'unauthenticated',
    });
  });

  test('for an ad is limited to 30 a day', async () => {
    for (let count = 0; count < 30; count++) await upload(small(), admin.id, { of: 'ad' });
    await expect(upload(small(), admin.id, { of: 'ad' })).rejects.toMatchObject({
      reason: 'admin:error.tooManyPictures',
    });
  });

  test('says "not set up" without a media store, and leaves the sweep nothing to fail on', async () => {
    const bare = { ...context, media: notSetUp() };
    const sending = receivePicture(bare, { uid: admin.id }, { of: 'ad' }, await small());
    await expect(sending).rejects.toMatchObject({ reason: 'common:error.notSetUp' });
    expect(Object.keys(await dump()).join()).not.toContain('loosePictures');
  });

  test('that nothing claims is gone after a day, and a claimed one stays', async () => {
    const orphan = await upload(small());
    const { picture } = await addPhoto();
    await runJobs();
    expect(context.media.keys()).toHaveLength(2);

    context.clock.advance(DAY + 2 * HOUR);
    await expect(change('addPhoto', { storageKey: orphan.storageKey })).rejects.toMatchObject({
      reason: 'admin:error.pictureGone',
    });
    await runJobs();
    expect(context.media.keys()).toEqual([picture.storageKey]);
    expect(Object.keys(await dump()).join()).not.toContain('loosePictures');
  });
});

describe("a trust's photo", () => {
  test("cannot be a file outside the trust's folder", async () => {
    const otherId = (await makeTrust(context)).place.id;
    const other = await makeAdmin(context, otherId);
    const theirs = await upload(small(), other.id, { of: 'trust', placeId: otherId });
    const ownAd = await upload(small(), admin.id, { of: 'ad' });
    const before = await dump();

    for (const [storageKey, kind] of [
      [theirs.storageKey, 'not-found'],
      [ownAd.storageKey, 'not-found'],
      ['receipts/1.pdf', 'not-found'],
      [`photos/${placeId}/../../${theirs.storageKey}`, 'invalid-argument'],
    ]) {
      await expect(change('addPhoto', { storageKey })).rejects.toMatchObject({ kind });
    }
    expect(await dump()).toEqual(before);
  });

  test('is added once, however often the call is sent', async () => {
    const { picture } = await addPhoto();
    const before = await dump();
    await change('addPhoto', { storageKey: picture.storageKey });
    expect(await dump()).toEqual(before);
  });

  test('heads the page if it is the first or is chosen, and gives way when it is removed', async () => {
    const [first, second] = [await addPhoto(), await addPhoto()];
    expect(await header()).toEqual(first.picture);
    await change('chooseHeaderPhoto', { id: second.id });
    expect(await header()).toEqual(second.picture);
    await change('removePhoto', { id: second.id });
    expect(await header()).toEqual(first.picture);
    await change('removePhoto', { id: first.id });
    expect(await header()).toBeNull();
    expect(context.media.keys()).toEqual([]);
  });

  test('loses its file to the sweep if the store was down at its removal', async () => {
    const { id } = await addPhoto();
    jest.spyOn(context.media, 'remove').mockRejectedValueOnce(new Error('The store is down.'));
    await change('removePhoto', { id });
    expect(context.media.keys()).toHaveLength(1);
    await runJobs();
    expect(context.media.keys()).toEqual([]);
  });
});

describe('over HTTP', () => {
  const server = connectToStack();
  afterAll(() => server.db.terminate());

  test('the token decides the folder, and the caller cannot name a key', async () => {
    const user = await makeUser(server);
    const token = await idTokenOf(server, user.id);
    async function post(query, body, bearer = token) {
      const headers = { Authorization: `Bearer ${bearer}`, 'Content-Type': 'image/png' };
      const response = await fetch(`${functionUrl('upload')}?${query}`, {
        method: 'POST',
        headers,
        body,
      });
      return { status: response.status, ...(await response.json()) };
    }

    const picture = await small();
    expect((await post('of=ad', picture)).storageKey).toContain(`ads/${user.id}/`);
    expect((await post('of=ad', picture, 'expired')).status).toBe(401);
    expect((await post('of=ad&key=media/a.jpg', picture)).status).toBe(400);
    expect((await post('of=trust&placeId=..%2Fmedia', picture)).status).toBe(400);
    expect((await post('of=ad', 'words')).error.details.reason).toBe('admin:error.notAPicture');
    expect((await post('of=ad', Buffer.alloc(9e6))).error.details).toEqual({
      reason: 'admin:error.pictureTooLarge',
      values: { megabytes: 8, megapixels: 13 },
    });
  });
});
