import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { useSession } from '@/state/sessionStore';

import { defineOfflineCopy } from './offlineCopy';
import { createStoredState, loadStoredState, resetAccountState } from './storedState';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storeOf = (name, scope) =>
  createStoredState({
    name,
    scope,
    schema: z.object({ size: z.number(), night: z.boolean() }),
    initial: { size: 1, night: false },
  });
const copyOf = (scope) =>
  defineOfflineCopy({ name: 'words', scope, schema: z.string(), budget: 200 });

beforeEach(() => AsyncStorage.clear());

test('a store is written with its format version, and opens field by field', async () => {
  await AsyncStorage.setItem(
    'parvadeep/device/a',
    '{"state":{"size":"big","night":true},"version":1}',
  );
  await loadStoredState();
  const store = storeOf('a', 'device');
  expect(store.getState()).toEqual({ size: 1, night: true });

  store.setState({ size: 3 });
  expect(await AsyncStorage.getItem('parvadeep/device/a')).toBe(
    '{"state":{"size":3,"night":true},"version":1}',
  );
});

test('sign-out also resets an account store that is first used afterwards', async () => {
  await AsyncStorage.setItem('parvadeep/account/b', '{"state":{"size":9},"version":1}');
  await loadStoredState();
  resetAccountState();
  expect(storeOf('b', 'account').getState().size).toBe(1);
});

test('the oldest copies make room, and an oversized one costs none of the others', async () => {
  const copy = copyOf('device');
  for (const key of ['a', 'b', 'c']) void copy.write(key, { savedAt: 1, data: key.repeat(50) });
  void copy.write('huge', { savedAt: 1, data: 'x'.repeat(500) });
  const kept = await Promise.all(['a', 'b', 'c', 'huge'].map(copy.read));
  expect(kept.map((saved) => saved?.data[0])).toEqual([undefined, 'b', 'c', undefined]);
});

test('an answer that arrives as its user signs out is not kept', async () => {
  const copy = copyOf('account');
  useSession.setState({ userId: 'asha' });
  const writing = copy.write('history', { savedAt: 1, data: 'gifts' });
  resetAccountState();
  await writing;
  expect(await copy.read('history')).toBeUndefined();
});
