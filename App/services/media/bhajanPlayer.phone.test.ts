import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { usePlayer } from '@/state/playerStore';

import { provideOutside } from '../outside';
import { closeBhajan, playBhajan, resumeBhajan } from './bhajanPlayer';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}));

const methods = [
  'play',
  'pause',
  'replace',
  'seekTo',
  'setActiveForLockScreen',
  'updateLockScreenMetadata',
  'addListener',
];
const native = Object.fromEntries(methods.map((name) => [name, jest.fn()]));
const report = (status) =>
  native.addListener.mock.calls[0][1]({ isLoaded: true, currentTime: 0, ...status });
const queue = ['One', 'Two'].map((title) => ({
  id: title,
  title,
  storageKey: `media/${title}.mp3`,
}));

beforeEach(() => {
  jest.useFakeTimers();
  createAudioPlayer.mockReturnValue(native);
  provideOutside({ openCloud: () => ({ functionsAddress: 'https://example.com' }) });
  playBhajan(queue[0], queue);
});

test('plays in the background, follows the lock screen, and goes on to the next bhajan', () => {
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  report({ playing: true });
  report({ playing: false, currentTime: 4 });
  expect(usePlayer.getState()).toMatchObject({ phase: 'paused', positionSec: 4 });

  report({ didJustFinish: true });
  expect(native.setActiveForLockScreen.mock.calls).toEqual([
    [true, { title: 'One' }, expect.anything()],
  ]);
  expect(native.updateLockScreenMetadata).toHaveBeenLastCalledWith({ title: 'Two' });
  closeBhajan();
  expect(native.setActiveForLockScreen).toHaveBeenLastCalledWith(false);

  // A video may have changed the mode meanwhile.
  playBhajan(queue[0], queue);
  expect(setAudioModeAsync).toHaveBeenCalledTimes(2);
});

test('a stall ends as a failure, and a retry goes on from the same place', () => {
  report({ playing: true, currentTime: 42 });
  report({ playing: false, isBuffering: true, currentTime: 42 });
  jest.advanceTimersByTime(30_000);
  expect(usePlayer.getState().phase).toBe('failed');

  resumeBhajan();
  report({ playing: true });
  expect(native.seekTo).toHaveBeenLastCalledWith(42);
});

test('a tap on play during a phone call fails without ending the app', () => {
  native.play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });
  resumeBhajan();
  expect(usePlayer.getState().phase).toBe('failed');
});
