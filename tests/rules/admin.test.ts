import { expect, test } from '@jest/globals';
import { collection, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';

import { testRules, TRUST } from '../support/rules';

const { given, whoCan } = testRules();

test.each(['posts', 'photos'])(
  "a trust's hidden %s are listed to its admins, and only while they are linked",
  async (name) => {
    await given({ [`${name}/hidden`]: { placeId: TRUST, visible: false } });
    const listOwn = (db) => getDocs(query(collection(db, name), where('placeId', '==', TRUST)));
    expect(await whoCan(listOwn)).toEqual(['admin']);

    await given({ [`trustAdmins/${TRUST}_admin`]: null });
    expect(await whoCan(listOwn)).toEqual([]);
  },
);

test.each(['registrations', 'loosePictures'])('no client reads or writes %s', async (name) => {
  const fields = { placeId: TRUST, userId: 'owner' };
  await given({ [`${name}/${TRUST}`]: fields });
  expect(await whoCan((db) => getDoc(doc(db, name, TRUST)))).toEqual([]);
  expect(await whoCan((db) => setDoc(doc(db, name, 'new'), fields))).toEqual([]);
});
