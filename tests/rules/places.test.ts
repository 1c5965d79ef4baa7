import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { actors, testRules, TRUST } from '../support/rules';

const { given, whoCan } = testRules();

const whoCanGet = (path) => whoCan((db) => getDoc(doc(db, path)));
const whoCanList = (name, ...conditions) =>
  whoCan((db) => getDocs(query(collection(db, name), ...conditions.map((one) => where(...one)))));

describe('places', () => {
  test('only a list of approved trusts can be asked for', async () => {
    await given({ [`places/${TRUST}`]: { status: 'suspended', city: 'Jaipur' } });
    expect(await whoCanList('places', ['status', '==', 'approved'])).toEqual(actors);
    expect(await whoCanList('places', ['city', '==', 'Jaipur'])).toEqual([]);
    expect(await whoCanList('places', ['status', '==', 'pending'])).toEqual([]);
    expect(await whoCanList('places', ['status', 'in', ['approved', 'suspended']])).toEqual([]);
  });

  test.each([
    ['approved', actors],
    ['suspended', actors],
    ['pending', ['admin']],
  ])('the page of a trust that is %s opens for %j', async (status, readers) => {
    await given({ [`places/${TRUST}`]: { status } });
    expect(await whoCanGet(`places/${TRUST}`)).toEqual(readers);
  });

  test('no client reads a vendor id', async () => {
    await given({ [`placeSecrets/${TRUST}`]: { gatewayVendorId: 'vendor' } });
    expect(await whoCanGet(`placeSecrets/${TRUST}`)).toEqual([]);
  });
});

describe.each(['posts', 'photos'])('%s', (name) => {
  beforeEach(() =>
    given({
      [`${name}/shown`]: { placeId: TRUST, visible: true },
      [`${name}/hidden`]: { placeId: TRUST, visible: false },
    }),
  );

  test('of an approved trust are for everyone', async () => {
    expect(await whoCanGet(`${name}/shown`)).toEqual(actors);
    expect(await whoCanList(name, ['visible', '==', true])).toEqual(actors);
  });

  test('of a pending or suspended trust are for its admins, while they are linked', async () => {
    expect(await whoCanGet(`${name}/hidden`)).toEqual(['admin']);
    expect(await whoCanList(name, ['placeId', '==', TRUST])).toEqual(['admin']);
    expect(await whoCanList(name)).toEqual([]);
    await given({ [`trustAdmins/${TRUST}_admin`]: null });
    expect(await whoCanGet(`${name}/hidden`)).toEqual([]);
  });
});

test.each(['places', 'posts', 'photos'])(
  'anyone may learn that one of %s is gone',
  async (name) => {
    expect(await whoCanGet(`${name}/gone`)).toEqual(actors);
  },
);

test('a link to a trust is read only by its user, who can neither make nor raise one', async () => {
  const link = { placeId: TRUST, userId: 'owner', role: 'editor' };
  const path = `trustAdmins/${TRUST}_owner`;
  expect(await whoCan((db) => setDoc(doc(db, path), link))).toEqual([]);
  await given({ [path]: link });
  expect(await whoCanList('trustAdmins', ['userId', '==', 'owner'])).toEqual(['owner']);
  expect(await whoCanList('trustAdmins', ['placeId', '==', TRUST])).toEqual([]);
  expect(await whoCan((db) => updateDoc(doc(db, path), { role: 'owner' }))).toEqual([]);
});

test.each(['facilities', 'donationCategories'])('%s are public', async (name) => {
  await given({ [`${name}/one`]: { placeId: TRUST } });
  expect(await whoCanList(name, ['placeId', '==', TRUST])).toEqual(actors);
});

test.each(['places', 'placeSecrets', 'posts', 'photos', 'facilities', 'donationCategories'])(
  'no client writes %s, not even the admin',
  async (name) => {
    const fields = { placeId: TRUST, status: 'approved', visible: true };
    await given({ [`${name}/${TRUST}`]: fields });
    expect(await whoCan((db) => setDoc(doc(db, name, 'new'), fields))).toEqual([]);
    expect(await whoCan((db) => updateDoc(doc(db, name, TRUST), { is80G: true }))).toEqual([]);
    expect(await whoCan((db) => deleteDoc(doc(db, name, TRUST)))).toEqual([]);
  },
);
