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

import { testRules, TRUST } from '../support/rules';

const { given, whoCan } = testRules();
const pledge = { userId: 'owner', placeId: TRUST, amountPaise: 100_000, paidPaise: 0 };
const listing = (field, value) => (db) =>
  getDocs(query(collection(db, 'pledges'), where(field, '==', value)));

test('only its devotee reads a pledge: the trust would learn whether a number has an account', async () => {
  await given({ 'pledges/taken': pledge, 'pledges/awaited': { ...pledge, userId: null } });
  expect(await whoCan((db) => getDoc(doc(db, 'pledges/taken')))).toEqual(['owner']);
  expect(await whoCan(listing('userId', 'owner'))).toEqual(['owner']);
  expect(await whoCan(listing('placeId', TRUST))).toEqual([]);
  expect(await whoCan(listing('userId', null))).toEqual([]);
});

test('no client writes a pledge', async () => {
  await given({ 'pledges/taken': pledge });
  expect(await whoCan((db) => setDoc(doc(db, 'pledges/new'), pledge))).toEqual([]);
  expect(await whoCan((db) => updateDoc(doc(db, 'pledges/taken'), { paidPaise: 100_000 }))).toEqual(
    [],
  );
  expect(await whoCan((db) => deleteDoc(doc(db, 'pledges/taken')))).toEqual([]);
});

test.each(['pledgeDeliveries/one', 'exportFiles/one'])(
  '%s is for the server alone',
  async (path) => {
    await given({ [path]: pledge });
    expect(await whoCan((db) => getDoc(doc(db, path)))).toEqual([]);
    expect(await whoCan((db) => setDoc(doc(db, path), pledge))).toEqual([]);
  },
);
