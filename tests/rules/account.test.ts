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

import { ADDRESS_MAX, NAME_MAX, pushTopics } from '@domain/account/user';
import { languages } from '@domain/core/languages';
import { sects } from '@domain/core/sects';

import { profileOf, testRules } from '../support/rules';

const { given, as, whoCan } = testRules();

const read = (path) => (db) => getDoc(doc(db, path));
const change = (path, changes) => (db) => updateDoc(doc(db, path), changes);
const search = (name, field, value) => (db) =>
  getDocs(query(collection(db, name), where(field, '==', value)));
const ownerMay = (changes) =>
  change(
    'users/owner',
    changes,
  )(as('owner')).then(
    () => true,
    () => false,
  );

describe('a profile, with its PAN and mobile number', () => {
  it('is read and changed by its owner alone', async () => {
    expect(await whoCan(read('users/owner'))).toEqual(['owner']);
    expect(await whoCan(change('users/owner', { displayName: 'Asha' }))).toEqual(['owner']);
  });

  it('cannot be searched for, created or deleted', async () => {
    expect(await whoCan(search('users', 'authSubject', profileOf('owner').authSubject))).toEqual(
      [],
    );
    expect(await whoCan((db) => deleteDoc(doc(db, 'users/owner')))).toEqual([]);
    await given({ 'users/owner': null });
    expect(await whoCan((db) => setDoc(doc(db, 'users/owner'), profileOf('owner')))).toEqual([]);
  });

  it('takes whatever the form allows', async () => {
    for (const changes of [
      { displayName: 'જ'.repeat(NAME_MAX), address: 'अ'.repeat(ADDRESS_MAX), pan: 'ABCDE1234F' },
      { displayName: '', address: null, pan: null },
      { mutedTopics: [...pushTopics] },
      ...languages.map((language) => ({ language })),
      ...sects.map((sect) => ({ sect })),
    ]) {
      expect([changes, await ownerMay(changes)]).toEqual([changes, true]);
    }
  });

  it("refuses the server's fields, unknown fields and bad values", async () => {
    for (const changes of [
      { authSubject: '+919000000009' },
      { userCode: 'P11111111' },
      { deleting: true },
      { createdAt: 1 },
      { role: 'owner' },
      { displayName: 'a'.repeat(NAME_MAX + 1) },
      { displayName: null },
      { address: 'a'.repeat(ADDRESS_MAX + 1) },
      { pan: 'ABCDE1234FG' },
      { pan: 7 },
      { language: 'fr' },
      { sect: 'all' },
      { mutedTopics: ['everything'] },
      { mutedTopics: Array(50).fill('ads') },
      { mutedTopics: 'ads' },
    ]) {
      expect([changes, await ownerMay(changes)]).toEqual([changes, false]);
    }
  });

  it('is shut once its deletion has begun', async () => {
    await given({ 'users/owner': { ...profileOf('owner'), deleting: true } });
    expect(await ownerMay({ deleting: false })).toBe(false);
    expect(await ownerMay({ displayName: 'Asha' })).toBe(false);
  });
});

test('a ticket is read by its writer alone, and written only by the server', async () => {
  const ticket = { userId: 'owner', message: 'Help', status: 'open' };
  await given({
    'supportTickets/mine': ticket,
    'supportTickets/unsigned': { ...ticket, userId: null },
  });
  expect(await whoCan(read('supportTickets/mine'))).toEqual(['owner']);
  expect(await whoCan(search('supportTickets', 'userId', 'owner'))).toEqual(['owner']);
  expect(await whoCan(search('supportTickets', 'userId', null))).toEqual([]);
  expect(await whoCan(change('supportTickets/mine', { status: 'answered' }))).toEqual([]);
  expect(await whoCan((db) => setDoc(doc(db, 'supportTickets/new'), ticket))).toEqual([]);
  expect(await whoCan((db) => deleteDoc(doc(db, 'supportTickets/mine')))).toEqual([]);
});

test.each(['deviceTokens', 'smsCodes', 'rateLimits', 'userClaims'])(
  'no client touches %s',
  async (name) => {
    const fields = { userId: 'owner' };
    await given({ [`${name}/owner`]: fields });
    expect(await whoCan(read(`${name}/owner`))).toEqual([]);
    expect(await whoCan(search(name, 'userId', 'owner'))).toEqual([]);
    expect(await whoCan(change(`${name}/owner`, { userId: 'stranger' }))).toEqual([]);
    expect(await whoCan((db) => setDoc(doc(db, name, 'new'), fields))).toEqual([]);
    expect(await whoCan((db) => deleteDoc(doc(db, name, 'owner')))).toEqual([]);
  },
);
