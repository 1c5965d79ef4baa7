import { beforeEach, expect, test } from '@jest/globals';

import { adminCalls } from '@domain/admin/calls';
import { places } from '@domain/places/place';

import { getRow } from '../../functions/src/core/documents';
import { testBackend } from '../support/backend';
import { makeAdmin } from '../support/makers';
import { operate, tempFile } from '../support/operator';

const { context, call, dump, reset } = testBackend();
const file = [
  'id,name,type,sect,address,city,pincode,lat,lon,description',
  'mandir,Shantinath Mandir,mandir,digambar,4 Namuna Marg,Jaipur,302001,26.9205,75.8082,Built in 1890.',
  ',Yatri Bhavan,dharmshala,,Taleti Road,Palitana,364270,,,',
].join('\n');

const importFiles = (...texts) =>
  operate(context, 'import', 'places', ...texts.map((text) => tempFile('places.csv', text)));
const mandir = () => getRow(context.db, places, 'mandir');

beforeEach(async () => {
  await reset();
  expect((await importFiles(file)).output).toBe('places: 2 added, 0 changed, 0 unchanged');
});

test('imported places are listed at once, take no donations, and are not added twice', async () => {
  expect(await mandir()).toMatchObject({
    status: 'approved',
    acceptsDonations: false,
    is80G: false,
  });
  expect((await importFiles(file)).output).toBe('places: 0 added, 0 changed, 2 unchanged');
});

test("a corrected file changes the details, and not the operator's settings", async () => {
  await operate(context, 'trusts', '80g', 'mandir', 'Exempt under 80G.');
  await operate(context, 'trusts', 'suspend', 'mandir');
  const before = await mandir();
  const { output } = await importFiles(
    file.replace('4 Namuna', '40 Namuna').replace('Taleti', 'Station'),
  );
  expect(output).toBe('places: 0 added, 2 changed, 0 unchanged');
  expect(await mandir()).toEqual({ ...before, addressText: '40 Namuna Marg' });
});

test('a file without pins and descriptions leaves the stored ones', async () => {
  const before = await mandir();
  await importFiles(file.replace(/(,[^,\n]*){3}$/gm, ''));
  expect(await mandir()).toEqual(before);
});

test('a page that admins keep is left alone, and the operator is told', async () => {
  await makeAdmin(context, 'mandir');
  const { output } = await importFiles(file.replace('4 Namuna', '40 Namuna'));
  expect(output).toContain('mandir (Shantinath Mandir) was left as its admins keep it.');
  expect(await mandir()).toMatchObject({ addressText: '4 Namuna Marg' });
});

test('a new name reaches the posts that a former admin wrote', async () => {
  const admin = await makeAdmin(context, 'mandir');
  const draft = { kind: 'news', title: 'News', body: 'Text', startsAt: null, endsAt: null };
  await call(adminCalls, 'savePost', { placeId: 'mandir', id: 'post', draft }, admin.id);
  await operate(context, 'trusts', 'unlink', 'mandir', admin.userCode);
  await importFiles(file.replace('Shantinath', 'Naya'));
  expect((await dump())['posts/post']).toMatchObject({ placeName: 'Naya Mandir' });
});

test('one bad row, a place in two files or a reused id writes nothing', async () => {
  const before = await dump();
  const grown = `${file}\n,Gau Seva,gaushala,,Main Road,Jaipur,302001,,,`;
  expect((await importFiles(grown.replace('364270', '0'))).errors).toContain('line 3: pincode');
  expect((await importFiles(grown, file)).errors).toContain('comes twice');
  const reused = grown.replace(/^mandir,/m, 'other,').replace(',Yatri', 'mandir,Yatri');
  expect((await importFiles(reused)).errors).toContain('which is that of "Shantinath Mandir"');
  expect(await dump()).toEqual(before);
});
