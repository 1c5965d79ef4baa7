import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  limit,
  query,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { testRules } from '../support/rules';

const { given, whoCan } = testRules();

const everyone = ['owner', 'stranger', 'admin', 'otherAdmin', 'visitor', 'deleted'];

it.each(['calendarDays', 'observances', 'almanacYears', 'thoughts'])(
  'anyone reads %s, and no app writes them',
  async (name) => {
    await given({ [`${name}/row`]: { date: '2027-01-07', userId: 'owner' } });
    const change = { date: '2027-01-08', userId: 'owner' };
    expect(await whoCan((db) => getDocs(query(collection(db, name), limit(3))))).toEqual(everyone);
    expect(await whoCan((db) => setDoc(doc(db, name, 'new'), change))).toEqual([]);
    expect(await whoCan((db) => updateDoc(doc(db, name, 'row'), change))).toEqual([]);
    expect(await whoCan((db) => deleteDoc(doc(db, name, 'row')))).toEqual([]);
  },
);
