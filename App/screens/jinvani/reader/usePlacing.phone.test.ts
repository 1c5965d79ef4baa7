import { act, renderHook } from '@testing-library/react-native';

import { usePlacing } from './usePlacing';

jest.useFakeTimers();

function passFrames(count) {
  for (let frame = 0; frame < count; frame++) act(() => jest.runOnlyPendingTimers());
}

function placing() {
  const list = {
    top: 1000,
    offset: 0,
    getAbsoluteLastScrollOffset: () => list.offset,
    getFirstItemOffset: () => 0,
    getLayout: () => ({ y: list.top }),
    scrollToOffset: ({ offset }) => (list.offset = offset),
  };
  const ref = { current: list };
  return { list, hook: renderHook(() => usePlacing(ref, 20)).result };
}

test('the verse is held while the rows above it are measured, however long that takes', () => {
  const { list, hook } = placing();
  for (const top of [1200, 1350, 1400, 1420, 1433.4]) {
    passFrames(10);
    list.top = top;
  }
  expect(hook.current.isPlaced).toBe(false);
  passFrames(20);
  expect([hook.current.isPlaced, list.offset]).toEqual([true, 1434]);
});

test.each([
  ['follows the verse while nobody has scrolled', 1000, 900],
  ['leaves alone a list that was scrolled', 1300, 1300],
])('a late change of heights %s', (_, before, after) => {
  const { list, hook } = placing();
  passFrames(20);
  Object.assign(list, { offset: before, top: 900 });
  act(() => hook.current.noteLayout());
  passFrames(20);
  expect([hook.current.isPlaced, list.offset]).toEqual([true, after]);
});

test('a finger takes the list over at once', () => {
  const { list, hook } = placing();
  passFrames(3);
  act(() => hook.current.letGo());
  list.offset = 1100;
  passFrames(20);
  expect([hook.current.isPlaced, list.offset]).toEqual([true, 1100]);
});
