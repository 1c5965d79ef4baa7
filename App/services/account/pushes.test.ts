import { DAY } from '@domain/core/time';

import { useSession } from '@/state/sessionStore';

import { callServer } from '../firebase/calls';
import { provideOutside } from '../outside';
import { loadStoredState, resetAccountState } from '../storage/storedState';
import { sharePushToken } from './pushes';

jest.mock('../firebase/calls', () => ({ callServer: jest.fn() }));
jest.mock('../storage/entries', () => ({
  entryKey: (scope, name) => `${scope}/${name}`,
  readEntries: async () => new Map(),
  writeEntry: async () => undefined,
}));

let token;
provideOutside({
  device: { notifier: { pushToken: async () => token && { token, platform: 'ios' } } },
});

function become(userId) {
  resetAccountState();
  useSession.setState({ userId });
}

async function callsOfRound() {
  callServer.mockClear();
  await sharePushToken({ id: 'updates', name: 'Updates' }).catch(() => undefined);
  return callServer.mock.calls.map(([, action, input]) => `${action} ${input.token}`);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await loadStoredState();
  token = 'first';
  become('asha');
  expect(await callsOfRound()).toEqual(['registerDevice first']);
});

test('a launch makes no call until the token is two weeks old', async () => {
  expect(await callsOfRound()).toEqual([]);
  jest.advanceTimersByTime(14 * DAY);
  expect(await callsOfRound()).toEqual(['registerDevice first']);
});

test('a new token replaces the old one, and is offered until the server has it', async () => {
  token = 'second';
  callServer.mockResolvedValueOnce({}).mockRejectedValueOnce(new Error('No answer.'));
  expect(await callsOfRound()).toEqual(['releaseDevice first', 'registerDevice second']);
  expect(await callsOfRound()).toEqual(['registerDevice second']);
});

test.each([
  ['sign-out', () => become(null)],
  ['a withdrawn permission', () => (token = null)],
])('%s releases the token once', async (_, change) => {
  change();
  expect(await callsOfRound()).toEqual(['releaseDevice first']);
  expect(await callsOfRound()).toEqual([]);
});

test('the next user of the phone takes the token over', async () => {
  become('bhavna');
  expect(await callsOfRound()).toEqual(['registerDevice first']);
});
