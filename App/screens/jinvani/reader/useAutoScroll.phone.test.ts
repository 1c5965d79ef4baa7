import { renderHook } from '@testing-library/react-native';

import { useAutoScroll } from './useAutoScroll';

jest.useFakeTimers();

/** A list that rounds its offset to whole pixels, as Android's does. */
function scrollingAt(speed) {
  const onEnd = jest.fn();
  const list = {
    offset: 0,
    scrollToOffset({ offset }) {
      list.offset = Math.floor(offset);
      hook.result.current.noteScroll({
        contentOffset: { y: list.offset },
        contentSize: { height: 1000 },
        layoutMeasurement: { height: 500 },
      });
    },
  };
  const ref = { current: list };
  const hook = renderHook(() => useAutoScroll(ref, speed, onEnd));
  return { list, onEnd, ...hook.result.current, unmount: hook.unmount };
}

test('a pace of less than a pixel a frame still moves, until the reader is left', () => {
  const { list, unmount } = scrollingAt(7);
  jest.advanceTimersByTime(10_100);
  expect(list.offset).toBe(70);
  unmount();
  jest.advanceTimersByTime(10_000);
  expect(list.offset).toBe(70);
});

test('it rests under a finger, goes on from where that left it, and stops at the end', () => {
  const { list, hold, release, onEnd } = scrollingAt(20);
  hold();
  list.scrollToOffset({ offset: 300 });
  jest.advanceTimersByTime(5000);
  expect(list.offset).toBe(300);
  release();
  jest.advanceTimersByTime(1020);
  expect(list.offset).toBe(320);
  jest.advanceTimersByTime(60_000);
  expect(onEnd).toHaveBeenCalledTimes(1);
});
