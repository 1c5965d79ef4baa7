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

import { placeIdol } from '@domain/mandir/arrange';
import { emptyLayout } from '@domain/mandir/layout';

import { actors, testRules } from '../support/rules';

const { given, as, whoCan } = testRules();
const refused = { code: 'permission-denied' };

describe('a mandir layout', () => {
  const at = 'mandirLayouts/owner';
  const full = Array.from({ length: 24 }, (_, index) => `jina-${index + 1}`).reduce(
    placeIdol,
    emptyLayout,
  );
  const withLast = (changes) => ({
    ...full,
    idols: full.idols.with(23, { ...full.idols[23], ...changes }),
  });

  test('is read and written by its user alone, also with all 24 idols', async () => {
    expect(await whoCan((db) => setDoc(doc(db, at), full))).toEqual(['owner']);
    await given({ [at]: emptyLayout });
    expect(await whoCan((db) => setDoc(doc(db, at), full, { merge: true }))).toEqual(['owner']);
    expect(await whoCan((db) => getDoc(doc(db, at)))).toEqual(['owner']);
    expect(await whoCan((db) => deleteDoc(doc(db, at)))).toEqual([]);
  });

  test('holds nothing else', async () => {
    for (const layout of [
      { ...full, note: 'x' },
      { ...full, backgroundId: 7 },
      { ...full, idols: [...full.idols, full.idols[0]] },
      withLast({ idolId: 'x'.repeat(500) }),
      withLast({ x: 'left' }),
      withLast({ note: 'x' }),
    ]) {
      await expect(setDoc(doc(as('owner'), at), layout)).rejects.toMatchObject(refused);
    }
  });
});

describe('an ad', () => {
  const at = 'ads/a';
  const ad = {
    userId: 'owner',
    title: 'क'.repeat(60),
    body: '🙏'.repeat(250),
    category: 'food',
    city: 'Jaipur, Rajasthan',
    contact: 'asha@example.com',
    status: 'pending',
    submittedAt: 1,
  };
  const approved = { ...ad, status: 'approved', expiresAt: 2 };

  test('is created only under a permit, which no client writes', async () => {
    const post = (db) => setDoc(doc(db, at), ad);
    expect(await whoCan(post)).toEqual([]);
    await given({ 'adPermits/owner': { adId: 'another' } });
    expect(await whoCan(post)).toEqual([]);
    expect(await whoCan((db) => setDoc(doc(db, 'adPermits/owner'), { adId: 'a' }))).toEqual([]);
  });

  test('is posted only in its own name, and is private until approved', async () => {
    await given({ 'adPermits/owner': { adId: 'a' }, 'adPermits/stranger': { adId: 'a' } });
    expect(await whoCan((db) => setDoc(doc(db, at), ad))).toEqual(['owner']);
    await given({ [at]: ad });
    const list = (field, value) => (db) =>
      getDocs(query(collection(db, 'ads'), where(field, '==', value)));
    expect(await whoCan((db) => getDoc(doc(db, at)))).toEqual(['owner']);
    expect(await whoCan(list('userId', 'owner'))).toEqual(['owner']);
    expect(await whoCan(list('status', 'pending'))).toEqual([]);
    expect(await whoCan(list('status', 'approved'))).toEqual(actors);
  });

  test('is edited only by its poster, and then goes back for review', async () => {
    await given({ [at]: approved });
    const edit = { contact: 'https://example.com/shop' };
    expect(await whoCan((db) => updateDoc(doc(db, at), edit))).toEqual([]);
    expect(await whoCan((db) => updateDoc(doc(db, at), { ...edit, status: 'pending' }))).toEqual([
      'owner',
    ]);
    expect(await whoCan((db) => updateDoc(doc(db, at), { ...ad, userId: 'stranger' }))).toEqual([]);
    expect(await whoCan((db) => deleteDoc(doc(db, at)))).toEqual([]);
  });

  test('cannot be approved, extended or malformed, when new or when edited', async () => {
    await given({ [at]: approved, 'adPermits/owner': { adId: 'new' } });
    for (const change of [
      { status: 'approved', title: 'New' },
      { expiresAt: 9e12 },
      { reason: 'None' },
      { image: { storageKey: 'photos/trust/a.jpg' } },
      { title: 'x'.repeat(61) },
      { body: '' },
      { category: 'loans' },
      { city: 7 },
      { submittedAt: 'now' },
      { contact: '9876543210' },
      { contact: 'https://wa.me/919876543210' },
      { contact: 'http://example.com' },
    ]) {
      for (const path of [at, 'ads/new']) {
        const write = setDoc(doc(as('owner'), path), { ...ad, ...change }, { merge: true });
        await expect(write).rejects.toMatchObject(refused);
      }
    }
  });
});

test('media is public and reports are not, and no client writes either', async () => {
  await given({ 'mediaItems/m': { title: 'Dhun' }, 'adReports/r': { adId: 'a' } });
  expect(await whoCan((db) => getDoc(doc(db, 'mediaItems/m')))).toEqual(actors);
  expect(await whoCan((db) => getDoc(doc(db, 'adReports/r')))).toEqual([]);
  expect(await whoCan((db) => setDoc(doc(db, 'mediaItems/m'), {}))).toEqual([]);
  expect(await whoCan((db) => setDoc(doc(db, 'adReports/r'), {}))).toEqual([]);
});
