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
const fields = { userId: 'owner', placeId: TRUST, amountPaise: 50_100, status: 'created' };
const listing = (name, field, value) => (db) =>
  getDocs(query(collection(db, name), where(field, '==', value)));

describe.each([
  ['payments', ['owner']],
  ['paymentDonors', ['owner']],
  ['donations', ['owner']],
  ['pledgeAllocations', ['owner']],
  ['givingSummaries', ['owner']],
  ['receipts', ['owner', 'admin']],
  ['trustTotals', ['admin']],
  ['receiptCounters', []],
  ['paymentNotices', []],
  ['statementFiles', []],
])('%s', (name, readers) => {
  const path = `${name}/owner`;
  beforeEach(() => given({ [path]: fields }));

  it(`is read by ${readers.join(' and ') || 'no client'}`, async () => {
    expect(await whoCan((db) => getDoc(doc(db, path)))).toEqual(readers);
    expect(await whoCan((db) => getDocs(collection(db, name)))).toEqual([]);
  });

  it('is written by no client', async () => {
    expect(await whoCan((db) => setDoc(doc(db, name, 'new'), fields))).toEqual([]);
    expect(await whoCan((db) => updateDoc(doc(db, path), { status: 'paid' }))).toEqual([]);
    expect(await whoCan((db) => deleteDoc(doc(db, path)))).toEqual([]);
  });
});

it.each([
  ['payments', 'userId', 'owner', ['owner']],
  ['payments', 'placeId', TRUST, []],
  ['donations', 'placeId', TRUST, []],
  ['receipts', 'placeId', TRUST, ['admin']],
  ['trustTotals', 'placeId', TRUST, ['admin']],
])('%s by %s %s is listed by %j', async (name, field, value, readers) => {
  expect(await whoCan(listing(name, field, value))).toEqual(readers);
});

it('shows an anonymised receipt to its trust only', async () => {
  await given({ 'receipts/r': { ...fields, userId: null } });
  expect(await whoCan((db) => getDoc(doc(db, 'receipts/r')))).toEqual(['admin']);
});

it('keeps a suspended trust’s receipts viewable', async () => {
  await given({ 'receipts/r': fields, [`places/${TRUST}`]: { status: 'suspended' } });
  expect(await whoCan((db) => getDoc(doc(db, 'receipts/r')))).toEqual(['owner', 'admin']);
});

it('lets totals be asked for before the first receipt', async () => {
  expect(await whoCan((db) => getDoc(doc(db, 'givingSummaries/owner')))).toEqual(['owner']);
  expect(await whoCan((db) => getDoc(doc(db, `trustTotals/${TRUST}_2026-27`)))).toContain('admin');
});
