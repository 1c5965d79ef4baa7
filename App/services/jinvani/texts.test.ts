import { versesOf } from '@domain/jinvani/text';

import { editionOf } from '../../../operator/jinvani/edition';
import { sampleText, sampleVerses } from '../../../tests/support/sampleTexts';

const mockPhone = { rows: new Map(), writesLeft: Infinity };
const mockServer = { documents: new Map(), reads: [], readsLeft: Infinity };

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockPhone.rows.get(key) ?? null,
  getAllKeys: async () => [...mockPhone.rows.keys()],
  multiGet: async (keys) => keys.map((key) => [key, mockPhone.rows.get(key)]),
  removeItem: async (key) => mockPhone.rows.delete(key),
  multiRemove: async (keys) => keys.forEach((key) => mockPhone.rows.delete(key)),
  async setItem(key, value) {
    if (mockPhone.writesLeft-- <= 0) throw new Error('database or disk is full');
    mockPhone.rows.set(key, value);
  },
}));

jest.mock('../firebase/documents', () => ({
  async readDocument(_from, id) {
    if (mockServer.readsLeft-- <= 0) throw jest.requireActual('../failures').unreachable();
    mockServer.reads.push(id);
    return mockServer.documents.get(id) ?? null;
  },
}));

function publish(id, ...sections) {
  const edition = editionOf(
    sampleText(id, [], { sections: sections.map((verses) => ({ verses })) }),
  );
  for (const row of [edition.head, ...edition.sections]) mockServer.documents.set(row.id, row);
  const { version } = edition.head;
  mockServer.documents.set('jinvani', { pageVersions: [version] });
  mockServer.documents.set('jinvani-0', {
    id: 'jinvani-0',
    version,
    bytes: 0,
    entries: [edition.head],
  });
}

function launch() {
  jest.resetModules();
  const { openText, setSaved } = jest.requireActual('./texts');
  const { useLibraryStore } = jest.requireActual('@/state/libraryStore');
  const { refreshCatalogue, refreshCopies } = jest.requireActual('./catalogue');
  return {
    // Each screen that is open asks for the corrections.
    refresh: () =>
      refreshCatalogue().then(() => Promise.all([refreshCopies('other'), refreshCopies('other')])),
    read: async (id) => versesOf(await openText(id)).map((verse) => verse.text),
    async keep(id, isSaved = true) {
      await setSaved(id, isSaved);
      return useLibraryStore.getState().transfers[id]?.error.reason ?? 'done';
    },
  };
}

let app;
beforeEach(async () => {
  Object.assign(mockPhone, { rows: new Map(), writesLeft: Infinity });
  Object.assign(mockServer, { documents: new Map(), readsLeft: Infinity });
  app = launch();
  publish('text', ['एक'], ['दो'], ['तीन']);
  await app.keep('text');
  mockServer.reads = [];
});

test('a correction downloads only the section that changed, and leaves nothing of the old one', async () => {
  publish('text', ['एक'], ['द्वि'], ['तीन']);
  await app.refresh();
  expect(await launch().read('text')).toEqual(['एक', 'द्वि', 'तीन']);
  expect(mockServer.reads.splice(0)).toEqual([
    'jinvani',
    'jinvani-0',
    'text',
    expect.stringMatching(/^text_/),
  ]);
  expect([...mockPhone.rows.keys()].filter((key) => key.includes('/sections/'))).toHaveLength(3);

  await launch().refresh();
  expect(mockServer.reads).toEqual(['jinvani']);
});

test.each([
  ...[0, 1, 2].map((readsLeft) => ['common:error.unreachable', { readsLeft }, mockServer]),
  ...[0, 1, 2, 3].map((writesLeft) => ['jinvani:error.noRoom', { writesLeft }, mockPhone]),
])('%s with %j leaves the old copy whole', async (reason, failure, failing) => {
  const before = new Map(mockPhone.rows);
  publish('text', ['एक'], ['द्वि'], ['त्रि']);
  Object.assign(failing, failure);
  expect(await app.keep('text')).toBe(reason);
  expect(mockPhone.rows).toEqual(before);
  expect(await launch().read('text')).toEqual(['एक', 'दो', 'तीन']);
});

test("saved texts stay within their share of Android's store, and removing one makes room", async () => {
  for (const id of ['a', 'b', 'c']) publish(id, sampleVerses(6000));
  publish('huge', sampleVerses(20_000));
  const outcomes = await Promise.all(['a', 'b', 'c', 'huge'].map((id) => app.keep(id)));
  expect(outcomes).toEqual(['done', 'done', 'jinvani:error.noRoom', 'jinvani:error.tooLong']);
  expect(Buffer.byteLength([...mockPhone.rows.values()].join(''))).toBeLessThan(3.5 * 2 ** 20);
  expect([await app.keep('a', false), await app.keep('c')]).toEqual(['done', 'done']);
  expect(await app.read('huge')).toHaveLength(20_000);
});

test('a damaged copy is never shown in part, and is mended from the server', async () => {
  const before = new Map(mockPhone.rows);
  mockPhone.rows.set([...before.keys()][1], '{"state":');
  mockServer.readsLeft = 0;
  await expect(launch().read('text')).rejects.toThrow('common:error.unreachable');

  mockServer.readsLeft = Infinity;
  expect(await launch().read('text')).toEqual(['एक', 'दो', 'तीन']);
  await new Promise(setImmediate);
  expect(mockPhone.rows).toEqual(before);
});

test("the operator's edition of a shelf text replaces it once it is on the phone", async () => {
  publish('logassa', ['लोगस्स']);
  expect(await app.read('logassa')).toHaveLength(7);
  expect(mockServer.reads).toEqual([]);
  await app.keep('logassa');
  expect(await launch().read('logassa')).toEqual(['लोगस्स']);
});
