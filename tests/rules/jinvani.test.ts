import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import { testRules } from '../support/rules';

const { given, whoCan } = testRules();

describe.each(['texts/logassa', 'textSections/logassa_1', 'catalogues/jinvani'])('%s', (path) => {
  beforeEach(() => given({ [path]: { version: '1' } }));

  test('is read by everyone, signed in or not', async () => {
    expect(await whoCan((db) => getDoc(doc(db, path)))).toEqual([
      'owner',
      'stranger',
      'admin',
      'otherAdmin',
      'visitor',
      'deleted',
    ]);
  });

  test('is added, changed and removed by nobody but the operator', async () => {
    expect(await whoCan((db) => setDoc(doc(db, `${path}-new`), { version: '1' }))).toEqual([]);
    expect(await whoCan((db) => updateDoc(doc(db, path), { version: '2' }))).toEqual([]);
    expect(await whoCan((db) => deleteDoc(doc(db, path)))).toEqual([]);
  });
});
